import { screen } from "@testing-library/react-native";
import { press, settle, showApp, type } from "../support/screens";
import { noteTaker } from "./support";

const savedNotes = (phone) => phone.services.records.notes.all().filter((note) => !note.deletedAt);
const positionOf = (phone, talk) => Math.floor(phone.services.playback.player.positionOf(talk));

async function writingAt(positionSec) {
  const { phone, talk } = await noteTaker();
  await showApp(phone);
  await settle(() => phone.services.playback.player.play(talk, positionSec));
  await press("Open the player: On patience");
  await press("Add note");
  return { phone, talk };
}

async function openMyNotes(phone) {
  await showApp(phone);
  await press("Me", "tab");
  await press("My notes");
}

async function chooseFromMenu(action) {
  await press("Options for the note at 05:10");
  await press(action);
}

test("acceptance check 4: a note added at 05:10 is saved at 05:10, and tapping it later seeks there", async () => {
  const { phone, talk } = await writingAt(310);
  await settle(undefined, 20);
  await type("Your note", "impermanence");
  await press("Save");
  expect(savedNotes(phone)).toMatchObject([{ positionSec: 310, text: "impermanence" }]);
  expect(positionOf(phone, talk)).toBe(330);

  await press("My notes 1", "tab");
  await press("Play from 05:10: impermanence");
  expect(Math.floor(phone.audio.positionSec)).toBe(310);
});

test("the talk can be paused from the editor", async () => {
  const { phone } = await writingAt(310);
  await press("Pause On patience");
  expect(phone.audio.isPlaying).toBe(false);
});

test("an empty or overlong note is refused beside the field", async () => {
  const { phone } = await writingAt(310);
  await press("Save");
  expect(screen.getByText("Please fill this in.")).toBeOnTheScreen();
  await type("Your note", "ක".repeat(2001));
  await press("Save");
  expect(screen.getByText("Please keep this within 2000 characters.")).toBeOnTheScreen();
  expect(savedNotes(phone)).toEqual([]);
});

test("going back throws typed text away only after a question", async () => {
  const { phone } = await writingAt(310);
  await type("Your note", "half a thought");
  await press("Back");
  await press("Keep writing");
  expect(screen.getByDisplayValue("half a thought")).toBeOnTheScreen();
  await press("Back");
  await press("Discard");
  expect(screen.queryByLabelText("Your note")).toBeNull();
  expect(phone.services.notes.drafts.all()).toEqual([]);
});

test("text typed before a kill comes back with its position", async () => {
  const { phone } = await writingAt(310);
  await type("Your note", "half a thought");
  phone.kill();
  screen.unmount();
  await phone.restart();
  await openMyNotes(phone);
  await press("Finish that note");
  await press("Save");
  expect(savedNotes(phone)).toMatchObject([{ positionSec: 310, text: "half a thought" }]);
});

test("the editor closes when its account is signed out, and leaves the guest nothing", async () => {
  const { phone } = await writingAt(310);
  await type("Your note", "half a thought");
  await settle(() => phone.services.account.signOut(), 1);
  expect(screen.queryByLabelText("Your note")).toBeNull();
  expect(phone.services.notes.drafts.all()).toEqual([]);
});

test("a note in My Notes plays a talk that this phone has never played, from exactly its second", async () => {
  const { phone, write } = await noteTaker();
  write(3500, "near the end");
  await openMyNotes(phone);
  await press("Play from 58:20: near the end");
  expect(phone.audio).toMatchObject({ isPlaying: true, track: { startSec: 3500 } });
});

test("notes on an unpublished talk stay under its title, and say that it can't be played", async () => {
  const { phone, talk, write } = await noteTaker();
  write(310, "impermanence");
  phone.server.unpublish(talk.id);
  await openMyNotes(phone);
  expect(await screen.findByText(/This talk has left the library/)).toBeOnTheScreen();
  await press("Play from 05:10: impermanence");
  expect(screen.getByRole("heading", { name: "On patience" })).toBeOnTheScreen();
  expect(phone.audio.isPlaying).toBe(false);
});

test("offline, a note can be edited and then shared as text", async () => {
  const { phone, write } = await noteTaker();
  write(310, "impermanence");
  phone.setNetwork("none");
  await openMyNotes(phone);
  await chooseFromMenu("Edit");
  await type("Your note", "all things pass");
  await press("Save");
  await chooseFromMenu("Share as text");
  expect(phone.sharedTexts).toEqual(["On patience\n\n05:10\nall things pass"]);
});

test("the menu deletes a note only once that is confirmed", async () => {
  const { phone, write } = await noteTaker();
  write(310, "impermanence");
  await openMyNotes(phone);
  await chooseFromMenu("Delete");
  await press("Cancel");
  expect(savedNotes(phone)).toHaveLength(1);
  await chooseFromMenu("Delete");
  await press("Delete");
  expect(screen.getByText("No notes yet")).toBeOnTheScreen();
});

test("a note opens as a reflection with its words and its moment", async () => {
  const { phone, write } = await noteTaker();
  write(310, "all things pass");
  await openMyNotes(phone);
  await chooseFromMenu("Share a reflection");
  expect(await screen.findByDisplayValue("all things pass")).toBeOnTheScreen();
  expect(screen.getByText(/05:10/)).toBeOnTheScreen();
});
