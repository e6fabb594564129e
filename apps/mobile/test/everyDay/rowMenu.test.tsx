import { screen } from "@testing-library/react-native";
import { savedSec, savePlace } from "../support/listening";
import { press, settle, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";
import { queuedTitles } from "./support";

async function withMenuOpen() {
  const phone = await startPhone();
  const talk = phone.server.addItem({ titleEn: "Patience" });
  phone.setNetwork("mobileData");
  await showApp(phone);
  await press("More options: Patience");
  return { phone, talk };
}

test("a row's menu adds its talk to Up next", async () => {
  const { phone } = await withMenuOpen();
  await press("Add to Up next");
  expect(queuedTitles(phone)).toEqual(["Patience"]);
});

test("a row's menu shares a link to its talk", async () => {
  const { phone, talk } = await withMenuOpen();
  await press("Share");
  expect(phone.sharedTexts).toEqual([expect.stringContaining(`/talk/${talk.id}`)]);
});

test("a talk that was only begun can be marked as unheard", async () => {
  const { phone, talk } = await withMenuOpen();
  await settle(() => savePlace(phone, talk, 40));
  await press("Mark as unheard");
  expect(savedSec(phone, talk)).toBe(0);
});

test("a download from a row's menu offers mobile data when it must wait for Wi-Fi", async () => {
  await withMenuOpen();
  await press(/^Download \(/);
  expect(await screen.findByRole("button", { name: /^Use mobile data/ })).toBeVisible();
});
