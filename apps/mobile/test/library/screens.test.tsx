import { screen } from "@testing-library/react-native";
import { playingAt } from "../support/listening";
import { press, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

async function openLibrary(...items) {
  const phone = await startPhone();
  items.forEach((item) => phone.server.addItem(item));
  await showApp(phone);
  await press("Library", "tab");
  return phone;
}

test('acceptance check 1: with an empty library, Talks shows "Nothing published yet"', async () => {
  await openLibrary();
  await press("Talks", "tab");
  expect(await screen.findByText("Nothing published yet")).toBeOnTheScreen();
});

test("acceptance check 2: a talk killed at 12:30 starts again at 12:27", async () => {
  const { phone } = await playingAt(740, { titleEn: "On patience" });
  await pass(10);
  await phone.restart();
  await showApp(phone);
  await press("Open the player: On patience");
  await press("Play");
  expect(phone.audio.track.startSec).toBe(12 * 60 + 27);
});

test("each tab lists its own kind", async () => {
  await openLibrary({ titleEn: "A long one" }, { titleEn: "A short one", kind: "short_talk" });
  await press("Short Talks", "tab");
  expect(await screen.findByText("A short one")).toBeOnTheScreen();
  expect(screen.queryByText("A long one")).toBeNull();
});

test("a finished talk's row has the completed mark", async () => {
  const { phone } = await playingAt(3500);
  await showApp(phone);
  await press("Library", "tab");
  expect(await screen.findByLabelText("Finished")).toBeOnTheScreen();
});

test("Home draws its talks from the phone while the server has not answered", async () => {
  const phone = await openLibrary({ titleEn: "On patience" });
  screen.unmount();
  phone.wire = () => new Promise(() => undefined);
  await phone.restart();
  await showApp(phone);
  expect(screen.getByText("On patience")).toBeOnTheScreen();
});

test("the language changes at once, in the middle of a talk", async () => {
  const { phone } = await playingAt(100, { titleEn: "On patience", titleSi: "ඉවසීම" });
  await showApp(phone);
  await press("Me", "tab");
  await press("Settings");
  await press("සිංහල", "radio");
  expect(screen.getByRole("heading", { name: "සැකසුම්" })).toBeOnTheScreen();
  expect(phone.audio).toMatchObject({ isPlaying: true, track: { title: "ඉවසීම" } });
});
