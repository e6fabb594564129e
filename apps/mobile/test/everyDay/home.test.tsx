import { screen } from "@testing-library/react-native";
import { savePlace, stoppedAt } from "../support/listening";
import { press, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";
import { addParts, playingId } from "./support";

test("the talk under way resumes with one tap from a cold start", async () => {
  const { phone } = await stoppedAt(750, { titleEn: "Patience" });
  await phone.restart();
  await showApp(phone);
  await press("Play Patience");
  expect(phone.audio.track.startSec).toBe(747);
});

test("a favourite plays with one tap from a cold start", async () => {
  const phone = await startPhone();
  const chant = phone.server.addItem({ kind: "short_talk", titleEn: "Morning chanting" });
  phone.services.favourites.set(chant.id, true);
  await phone.restart();
  await showApp(phone);
  await press("Play Morning chanting");
  expect(playingId(phone)).toBe(chant.id);
});

test("Home leads with a series' next part once a part is over", async () => {
  const phone = await startPhone();
  const [first, second] = addParts(phone, 2, { kind: "short_talk" });
  savePlace(phone, first, first.durationSec);
  await phone.restart();
  await showApp(phone);
  expect(await screen.findByRole("button", { name: /Next in your series/ })).toHaveTextContent(
    RegExp(second.titleEn),
  );
});

test("Home offline with no downloads does not say that it shows them", async () => {
  const phone = await startPhone();
  phone.setNetwork("none");
  await showApp(phone);
  expect(screen.getByText("Nothing downloaded here")).toBeVisible();
  expect(screen.queryByText("Showing what you have downloaded.")).toBeNull();
});
