import { fireEvent, screen } from "@testing-library/react-native";
import { press, settle, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";
import { awards, beginSitting, logListening, sessions } from "./support";

const POPUP = "A milestone on your path";

async function appAfterListening(daysAgo) {
  const phone = await startPhone();
  logListening(phone, daysAgo);
  await showApp(phone);
  return phone;
}

async function reopen(phone) {
  screen.unmount();
  await phone.restart();
  await showApp(phone);
}

test("acceptance check 7: a 5-minute sitting makes a streak of 2 into 3, and awards the milestone once", async () => {
  const phone = await appAfterListening([2, 1]);
  expect(screen.getByText("2-day streak")).toBeOnTheScreen();
  await press("Meditate", "tab");
  await press("Shorter");
  await press("Begin");
  await settle(undefined, 300);
  expect(screen.getByText("5 minutes")).toBeOnTheScreen();
  expect(screen.getByText("3-day streak")).toBeOnTheScreen();
  expect(screen.queryByText(POPUP)).toBeNull();

  await press("Done");
  expect(screen.getByText("You have practised on 3 days in a row.")).toBeOnTheScreen();
  await press("Sadhu");
  await press("Begin");
  await settle(undefined, 300);
  await reopen(phone);
  expect(screen.queryByText(POPUP)).toBeNull();
  expect(awards(phone).earned).toEqual(["streak_3"]);
  expect(phone.lightTaps).toBe(1);
});

test("the timer can be set with a screen reader, and remembers the choice", async () => {
  const phone = await appAfterListening([]);
  await press("Meditate", "tab");
  await press("Longer");
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  await press("A bell every 5 minutes", "radio");
  await press("Start bell", "switch");

  await reopen(phone);
  await press("Meditate", "tab");
  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: "16 minutes" });
  expect(screen.getByRole("radio", { name: "A bell every 5 minutes" })).toBeChecked();
  expect(screen.getByRole("switch", { name: "Start bell" })).not.toBeChecked();
});

test("an app opened during a sitting shows its countdown", async () => {
  const phone = await startPhone();
  await beginSitting(phone, 20, { intervalMinutes: 5 });
  await showApp(phone);
  await settle(undefined, 444);
  expect(screen.getByText("12:36")).toBeOnTheScreen();
  expect(screen.getByText("Next bell in 02:36")).toBeOnTheScreen();
});

test("the display is kept on only while a sitting runs", async () => {
  const phone = await startPhone();
  await beginSitting(phone, 20, { intervalMinutes: 5 });
  await showApp(phone);
  await settle(undefined, 444);
  expect(phone.isDisplayKeptOn).toBe(true);
  await press("Pause");
  expect(phone.isDisplayKeptOn).toBe(false);
});

test("after Android's back button, the sitting can go on", async () => {
  const phone = await appAfterListening([]);
  await press("Meditate", "tab");
  await press("Begin");
  await settle(() => phone.pressBack());
  await press("Keep sitting");
  expect(phone.audio.isPlaying).toBe(true);
});

test("after Android's back button, the sitting can be ended", async () => {
  const phone = await appAfterListening([]);
  await press("Meditate", "tab");
  await press("Begin");
  await settle(() => phone.pressBack());
  await press("Keep sitting");
  await settle(() => phone.pressBack());
  await press("End the sitting");
  expect(screen.getByRole("button", { name: "Begin" })).toBeOnTheScreen();
  expect(sessions(phone)).toEqual([]);
});

test("a question about ending that nobody answered is gone when the time is up", async () => {
  const phone = await startPhone();
  await beginSitting(phone, 1);
  await showApp(phone);
  await settle(() => phone.pressBack());
  expect(screen.getByText("End this sitting?")).toBeOnTheScreen();
  await settle(undefined, 60);
  expect(screen.queryByText("End this sitting?")).toBeNull();
});

test("a milestone reached during a guided meditation waits for its end", async () => {
  const phone = await appAfterListening([2, 1]);
  const guided = phone.server.addItem({ kind: "meditation", durationSec: 360 });
  await settle(() => phone.services.playback.player.play(guided), 350);
  expect(screen.queryByText(POPUP)).toBeNull();
  await settle(undefined, 11);
  expect(screen.getByText(POPUP)).toBeOnTheScreen();
});

test("a streak last kept on Monday shows on Tuesday at 23:00, and is only the best by Wednesday", async () => {
  jest.setSystemTime(new Date(2027, 0, 4, 5));
  await appAfterListening([1, 0]);
  await settle(() => jest.setSystemTime(new Date(2027, 0, 5, 23)), 30);
  await press("2-day streak");
  await settle(() => jest.setSystemTime(new Date(2027, 0, 6)), 30);
  expect(screen.getByText("A fresh beginning")).toBeOnTheScreen();
  expect(screen.getByText("Best: 2 days")).toBeOnTheScreen();
});

test("the chart says each day in words", async () => {
  await appAfterListening([8, 0]);
  await press("Me", "tab");
  expect(screen.getByLabelText(/^Thursday: listening 6 minutes, meditation 0/)).toBeOnTheScreen();
});

test("the chart goes back as far as the first practice", async () => {
  await appAfterListening([8, 0]);
  await press("Me", "tab");
  await press("Earlier week");
  expect(screen.getByText("25 December – 31 December")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Wednesday: listening 6 minutes/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Earlier week" })).toBeDisabled();
});

test("an earned milestone shows its date", async () => {
  await appAfterListening([2, 1, 0]);
  await press("Sadhu");
  await press("Me", "tab");
  await press("Milestones: see all");
  expect(screen.getByText("Reached on 7 January 2027")).toBeOnTheScreen();
});

test("each locked milestone shows its target and progress", async () => {
  await appAfterListening([2, 1, 0]);
  await press("Sadhu");
  await press("Me", "tab");
  await press("Milestones: see all");
  expect(screen.getAllByText(/^\d+ of [\d,]+$/).map(({ props }) => props.children)).toEqual([
    ...["3 of 7", "3 of 30", "3 of 100", "3 of 365"],
    ...["20 of 60", "20 of 600", "20 of 3,000", "0 of 10", "0 of 50"],
  ]);
});
