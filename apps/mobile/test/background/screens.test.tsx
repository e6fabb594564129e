import { APP_LINKS } from "@savana/core";
import { screen } from "@testing-library/react-native";
import { openTab, press, settle, showApp } from "../support/screens";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";

async function openSettings(phone) {
  await openTab(phone, "Me");
  await press("Settings");
}

test("a reply's notification opens the inbox", async () => {
  const phone = await startPhone();
  await signIn(phone);
  phone.server.reply("GET /inbox", { items: [], nextCursor: null });
  await showApp(phone);
  await settle(() => phone.openLink(APP_LINKS.inbox));
  expect(
    screen.getByRole("heading", { name: phone.services.i18n.t("community.inbox") }),
  ).toBeOnTheScreen();
});

test("a kind switched on without permission says that the phone cannot show it", async () => {
  const phone = await startPhone();
  phone.newsNotices.willAllow = false;
  await openSettings(phone);
  await press("New talks", "switch");
  expect(screen.getByText("This phone cannot notify you yet")).toBeOnTheScreen();
});

test("where the reminder may ring late, switching it on offers the alarm settings", async () => {
  const phone = await startPhone();
  phone.reminders.openAlarmSettings = jest.fn();
  await openSettings(phone);
  await press(/Daily reminder/, "switch");
  await press(/Ring on time/);
  expect(phone.reminders.openAlarmSettings).toHaveBeenCalled();
});
