import { screen } from "@testing-library/react-native";
import { secondPhoneOf } from "../account/support";
import { aPage } from "../community/builders";
import { openTab, press, settle, showApp, type } from "../support/screens";
import { pass } from "../support/time";
import { noteTaker } from "./support";

const BARS = /^Listeners said Sadhu most often/;

const markedSecs = ({ services }) =>
  services.records.sadhuMarks.all().flatMap((mark) => (mark.isMarked ? mark.positionSec : []));

/** The Player at 05:10 of a talk that others have marked. */
async function showPlayer({ phone, talk }) {
  phone.server.reply("GET /content/:id/sadhu", { counts: [{ fromSec: 600, count: 3 }] });
  await showApp(phone);
  await settle(() => phone.openLink(`savana://talk/${talk.id}`));
  await settle(() => phone.services.playback.player.play(talk, 310));
}

async function showMarkInMyNotes() {
  const { phone, talk } = await noteTaker();
  phone.services.notes.sadhuMarks.add(talk, 310);
  await openTab(phone, "Me");
  await press("My notes");
  return phone;
}

test("a half minute of a talk takes one mark", async () => {
  const { phone, talk } = await noteTaker();
  for (const positionSec of [300, 329, 330]) phone.services.notes.sadhuMarks.add(talk, positionSec);
  expect(markedSecs(phone)).toEqual([300, 330]);
});

test("a mark made offline reaches the other phone", async () => {
  const { phone, talk } = await noteTaker();
  phone.setNetwork("none");
  phone.services.notes.sadhuMarks.add(talk, 310);
  phone.setNetwork("wifi");
  await pass();
  expect(markedSecs(await secondPhoneOf(phone))).toEqual([310]);
});

test("one tap in the Player marks the moment without a pause", async () => {
  const listener = await noteTaker();
  await showPlayer(listener);
  await press("Say Sadhu at this moment");
  expect(markedSecs(listener.phone)).toEqual([310]);
  expect(listener.phone.audio.isPlaying).toBe(true);
});

test.each([
  { kind: "talk", showOthers: true, count: 1 },
  { kind: "talk", showOthers: false, count: 0 },
  { kind: "meditation", showOthers: true, count: 0 },
])(
  "a $kind has $count row of bars when the setting is $showOthers",
  async ({ kind, showOthers, count }) => {
    const listener = await noteTaker({ kind });
    listener.phone.services.settings.setState({ showOthers });
    await showPlayer(listener);
    expect(screen.queryAllByLabelText(BARS)).toHaveLength(count);
  },
);

test("a reflection shows for the minute after its moment", async () => {
  const listener = await noteTaker();
  const { phone, talk } = listener;
  const link = { linkedItemId: talk.id, linkedPositionSec: 320 };
  phone.server.addPost(phone.server.addMember(), { title: "The raft", ...link });
  await showPlayer(listener);

  const shown = [];
  for (const positionSec of [319, 320, 379, 380]) {
    await settle(() => phone.services.playback.player.seek(talk, positionSec));
    shown.push(screen.queryByLabelText("A reflection on 05:20: The raft") !== null);
  }
  expect(shown).toEqual([false, true, true, false]);
});

test.each([
  [320, 1],
  [null, 0],
])(
  "a reflection on moment %s keeps %i frames between passages",
  async (linkedPositionSec, count) => {
    const listener = await noteTaker();
    const { server } = listener.phone;
    server.addPost(server.addMember(), { linkedItemId: listener.talk.id, linkedPositionSec });
    await showPlayer(listener);
    expect(screen.queryAllByText("No reflection on this passage yet")).toHaveLength(count);
  },
);

test("a talk's reflections can be ordered by moment", async () => {
  const listener = await noteTaker();
  const { server } = listener.phone;
  const [early, late] = ["Said early", "Said late"].map((title) =>
    server.addPost(server.addMember(), { title }),
  );
  server.reply("GET /posts", ({ query }) =>
    query.order === "moment" ? aPage(early, late) : aPage(late, early),
  );
  await showPlayer(listener);
  await press(/^Reflections/, "tab");
  await press("By moment", "radio");
  expect(screen.getAllByText(/^Said/)[0]).toHaveTextContent("Said early");
});

test("a mark in My notes plays from its second", async () => {
  const phone = await showMarkInMyNotes();
  await press("Play from 05:10: Sadhu");
  expect(phone.audio.track.startSec).toBe(310);
});

test("a mark can be removed from My notes", async () => {
  await showMarkInMyNotes();
  await press("Options for the Sadhu at 05:10");
  await press("Remove this Sadhu");
  expect(screen.getByText("No notes yet")).toBeOnTheScreen();
});

test("a mark that is turned into a note gives way to it", async () => {
  const phone = await showMarkInMyNotes();
  await press("Options for the Sadhu at 05:10");
  await press("Turn into a note");
  await type("Your note", "the simile of the raft");
  await press("Save");
  expect(phone.services.records.notes.all()).toMatchObject([{ positionSec: 310 }]);
  expect(markedSecs(phone)).toEqual([]);
});
