import { APP_LINKS } from "@savana/core";
import { screen } from "@testing-library/react-native";
import { press, settle, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";

async function onHome(quotes = { "2027-01-07": "Be kind." }) {
  const phone = await startPhone();
  for (const [showOn, textEn] of Object.entries(quotes)) phone.server.addQuote({ showOn, textEn });
  await showApp(phone);
  return phone;
}

async function inSettings() {
  const phone = await onHome();
  await press(/^Me(,|$)/, "tab");
  await press("Settings");
  return phone;
}

test("acceptance check 12: the quote widget's link lands on Home, at today's quote", async () => {
  const phone = await inSettings();
  expect(screen.queryByText("Be kind.")).toBeNull();
  await settle(() => phone.openLink(APP_LINKS.home));
  expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  expect(screen.getByText("Be kind.")).toBeOnTheScreen();
});

test("a day with no quote shows the latest past one", async () => {
  await onHome({ "2026-12-01": "Old", "2027-01-02": "Recent", "2027-01-08": "Coming" });
  expect(await screen.findByText("Recent")).toBeOnTheScreen();
});

test("the quote changes at midnight with no network", async () => {
  jest.setSystemTime(new Date(2027, 0, 7, 23, 59, 45));
  const phone = await onHome({ "2027-01-07": "Be kind.", "2027-01-08": "Be patient." });
  await screen.findByText("Be kind.");
  await settle(() => phone.setNetwork("none"), 45);
  expect(screen.getByText("Be patient.")).toBeOnTheScreen();
});

test("the quote is shared as a picture", async () => {
  const phone = await onHome();
  await press("Share this teaching");
  await press("Share the picture");
  expect(phone.pictures.shared).toHaveLength(1);
});

test("the quote is shared as words, with its source", async () => {
  const phone = await onHome();
  await press("Share this teaching");
  await press("Share the words only");
  expect(phone.sharedTexts).toEqual(["Be kind.\n— The Abbot"]);
});

test("the reminder is set to the time chosen in the picker", async () => {
  const phone = await inSettings();
  phone.reminders.willPick = new Date(2027, 0, 7, 19, 30);
  await press(/Daily reminder/, "switch");
  await press(/6:00 am/);
  expect(screen.getByText("7:30 pm")).toBeOnTheScreen();
  expect(phone.reminders.scheduled.time).toBe("19:30");
});

test("refused permission shows a hint that opens the system's settings", async () => {
  const phone = await inSettings();
  phone.reminders.willAllow = false;
  await press(/Daily reminder/, "switch");
  await press("Open phone settings");
  expect(phone.reminders.timesSettingsOpened).toBe(1);
});
