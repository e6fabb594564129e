import { randomUUID } from "node:crypto";
import {
  emptyRecordLists,
  MOST_RECORDS_IN_A_LIST,
  MOST_SEEN_TEXTS,
  PUSH_BATCH_SIZE,
  textsSeenIn,
} from "@savana/core";
import { beforeEach, describe, expect, test } from "vitest";
import {
  aFavourite,
  aLog,
  aNote,
  aPosition,
  aReadingPlace,
  aReturnPoint,
  aSadhuMark,
  aSitting,
  at,
} from "../../apps/server/test/support/records";
import { startBackends } from "./backends";
import { syncingPhone } from "./syncingPhone";

const { backends } = await startBackends();

describe.each(backends)("$name", ({ member, addItem, unpublish }) => {
  let account, phone, secondPhone, talkId;
  beforeEach(async () => {
    account = await member();
    [phone, secondPhone] = [syncingPhone(account), syncingPhone(account)];
    talkId = (await addItem()).id;
  });

  describe("pulling", () => {
    test("a record of every kind reaches the second phone whole", async () => {
      const records = {
        notes: [aNote(talkId, { text: "අනිත්‍ය", seenTexts: ["0123abcd"], isConflictCopy: true })],
        listeningLogs: [aLog(talkId)],
        meditationSessions: [aSitting({ isManual: true })],
        playbackStates: [aPosition(talkId, { completedChangedAt: at(0) })],
        returnPoints: [aReturnPoint(talkId)],
        readingPositions: [aReadingPlace(talkId)],
        favourites: [aFavourite(talkId)],
        sadhuMarks: [aSadhuMark(talkId)],
      };
      await phone.push(records);
      expect(await secondPhone.pull()).toMatchObject(records);
    });

    test("notes and marks come with their talk's title, and positions with its kind", async () => {
      await phone.push({
        notes: [aNote(talkId)],
        sadhuMarks: [aSadhuMark(talkId)],
        playbackStates: [aPosition(talkId)],
      });
      const titles = { itemTitleSi: null, itemTitleEn: "A talk" };
      expect(await secondPhone.pull()).toMatchObject({
        notes: [titles],
        sadhuMarks: [titles],
        playbackStates: [{ kind: "talk" }],
      });
    });

    test("a note written offline last week reaches a phone that pulled yesterday", async () => {
      await phone.push({ notes: [aNote(talkId, { updatedAt: at(10_000) })] });
      await secondPhone.pull();
      const oldNote = aNote(talkId, { updatedAt: at(0) });
      await phone.push({ notes: [oldNote] });
      expect((await secondPhone.pull()).notes).toMatchObject([oldNote]);
    });

    test("pages bring each record once, across kinds", async () => {
      const notes = [aNote(talkId), aNote(talkId), aNote(talkId)];
      const listeningLogs = [aLog(talkId), aLog(talkId), aLog(talkId)];
      await phone.push({ notes, listeningLogs });

      const pages = [await phone.pull(2), await phone.pull(2), await phone.pull(2)];

      expect(pages.map((page) => page.hasMore)).toEqual([true, true, false]);
      expect(pages.flatMap((page) => page.notes)).toMatchObject(notes);
      expect(pages.flatMap((page) => page.listeningLogs)).toEqual(listeningLogs);
    });

    test("a cursor from before a restored backup starts again from the beginning", async () => {
      await phone.push({ notes: [aNote(talkId)] });
      expect((await account.get("/sync/pull?since=9000")).body.notes).toHaveLength(1);
    });

    test("a phone's clock is refused as a cursor", async () => {
      expect((await account.get(`/sync/pull?since=${at(0)}`)).status).toBe(422);
    });

    test("a note keeps the title of an unpublished talk", async () => {
      await unpublish(talkId);
      await phone.push({ notes: [aNote(talkId)] });
      expect((await phone.pull()).notes.map((note) => note.itemTitleEn)).toEqual(["A talk"]);
    });

    test("a note never tells the title of a draft", async () => {
      const draft = await addItem({ status: "draft" });
      await phone.push({ notes: [aNote(draft.id)] });
      expect((await phone.pull()).notes.map((note) => note.itemTitleEn)).toEqual([null]);
    });
  });

  describe("merging", () => {
    test("a note and a 200 s log pushed three times, two at once, are one note and 200 s", async () => {
      const records = { notes: [aNote(talkId)], listeningLogs: [aLog(talkId, { seconds: 200 })] };
      const rejected = await Promise.all([phone.push(records), phone.push(records)]);
      rejected.push(await phone.push(records));
      expect(rejected.flat()).toEqual([]);
      expect(await secondPhone.pull()).toMatchObject(records);
    });

    test("a repeated push gives other phones nothing to pull", async () => {
      const records = { notes: [aNote(talkId)], playbackStates: [aPosition(talkId)] };
      await phone.push(records);
      await secondPhone.pull();
      await phone.push(records);
      expect(await secondPhone.pull()).toMatchObject(emptyRecordLists());
    });

    test("a write that loses brings the winner with the pusher's next pull", async () => {
      const winner = aPosition(talkId, { updatedAt: at(2) });
      await secondPhone.push({ playbackStates: [winner] });
      await phone.pull();
      await phone.push({ playbackStates: [{ ...winner, positionSec: 5, updatedAt: at(1) }] });
      expect((await phone.pull()).playbackStates).toMatchObject([winner]);
    });

    test("a second listen moves the position and leaves the talk completed", async () => {
      await phone.push({ playbackStates: [aPosition(talkId, { completed: true })] });
      await phone.push({
        playbackStates: [aPosition(talkId, { positionSec: 5, updatedAt: at(1) })],
      });
      expect((await phone.pull()).playbackStates).toMatchObject([
        { positionSec: 5, completed: true },
      ]);
    });

    test("a stamp in the future is cut to now", async () => {
      await phone.push({ notes: [aNote(talkId, { updatedAt: "2999-01-01T00:00:00Z" })] });
      const [{ updatedAt }] = (await phone.pull()).notes;
      expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
    });

    test("a deletion travels without the note's text", async () => {
      await phone.push({ notes: [aNote(talkId, { deletedAt: at(0) })] });
      expect((await secondPhone.pull()).notes).toMatchObject([{ text: "", deletedAt: at(0) }]);
    });

    test("a note edited on two phones becomes two notes, however often it is pushed", async () => {
      const note = aNote(talkId);
      const edit = (text, minute) => ({
        ...note,
        text,
        updatedAt: at(minute),
        seenTexts: textsSeenIn(note),
      });
      await phone.push({ notes: [edit("earlier", 1)] });
      await secondPhone.push({ notes: [edit("later", 2)] });
      await phone.push({ notes: [edit("earlier", 1)] });

      const { notes } = await phone.pull();
      expect(
        notes.map(({ text, isConflictCopy }) => [text, Boolean(isConflictCopy)]).sort(),
      ).toEqual([
        ["earlier", true],
        ["later", false],
      ]);
    });

    test("two Sadhu marks in one half minute are one", async () => {
      const markAt = (positionSec) => aSadhuMark(talkId, { positionSec });
      await phone.push({ sadhuMarks: [markAt(90)] });
      await secondPhone.push({ sadhuMarks: [markAt(119), markAt(120)] });
      expect((await phone.pull()).sadhuMarks).toMatchObject([markAt(119), markAt(120)]);
    });

    test("a removed sitting has no length, though another phone pushes it again", async () => {
      const sitting = aSitting({ isManual: true });
      await phone.push({ meditationSessions: [{ ...sitting, deletedAt: at(1) }] });
      await secondPhone.push({ meditationSessions: [sitting] });
      expect((await phone.pull()).meditationSessions).toMatchObject([
        { actualSec: 0, deletedAt: at(1) },
      ]);
    });

    test("a sitting without a day counts on the date written in its end", async () => {
      const sitting = aSitting({ day: undefined, endedAt: "2025-03-04T05:00:00+05:30" });
      await phone.push({ meditationSessions: [sitting] });
      expect((await phone.pull()).meditationSessions).toMatchObject([
        { day: "2025-03-04", endedAt: "2025-03-03T23:30:00.000Z" },
      ]);
    });
  });

  describe("refusing", () => {
    test.each([
      ["text", "required", " "],
      ["text", "too_long", "අ".repeat(2001)],
      ["text", "invalid", "a\u0000b"],
      ["positionSec", "invalid", 2 ** 31],
      ["updatedAt", "invalid", "0000-01-01T00:00:00Z"],
    ])("a note whose %s is %s is reported and blocks nothing", async (field, problem, value) => {
      const [bad, good] = [aNote(talkId, { [field]: value }), aNote(talkId)];
      expect(await phone.push({ notes: [bad, good] })).toEqual([
        { kind: "notes", id: bad.id, code: "invalid_input", fields: { [field]: problem } },
      ]);
      expect((await phone.pull()).notes).toMatchObject([good]);
    });

    test("something that is no record at all is reported without an id", async () => {
      expect(await phone.push({ meditationSessions: [null] })).toMatchObject([{ id: null }]);
    });

    test("a record of an unknown item is reported and blocks nothing", async () => {
      const [bad, good] = [aPosition(randomUUID()), aPosition(talkId)];
      expect(await phone.push({ playbackStates: [bad, good] })).toEqual([
        { kind: "playbackStates", id: bad.itemId, code: "unknown_item" },
      ]);
      expect((await phone.pull()).playbackStates).toMatchObject([good]);
    });

    test("another account can neither change a record nor receive it", async () => {
      const note = aNote(talkId);
      const stranger = syncingPhone(await member());
      await phone.push({ notes: [note] });

      const rejected = await stranger.push({
        notes: [{ ...note, text: "mine", updatedAt: at(1) }],
      });

      expect(rejected).toEqual([{ kind: "notes", id: note.id, code: "id_taken" }]);
      expect((await stranger.pull()).notes).toEqual([]);
      expect((await phone.pull()).notes).toMatchObject([note]);
    });

    test("a list past the limit is refused whole", async () => {
      const notes = Array(MOST_RECORDS_IN_A_LIST + 1).fill({});
      expect(await account.post("/sync/push", { notes })).toMatchObject({
        status: 422,
        body: { fields: { notes: "too_long" } },
      });
    });

    test("thousands of empty records are refused whole", async () => {
      const notes = Array(MOST_RECORDS_IN_A_LIST).fill({});
      expect((await account.post("/sync/push", { notes })).status).toBe(422);
    });

    test("an invalid Sadhu mark is reported under its key", async () => {
      const rejected = await phone.push({ sadhuMarks: [aSadhuMark(talkId, { updatedAt: "" })] });
      expect(rejected).toMatchObject([{ id: `${talkId}:3` }]);
    });

    test("a full batch of the largest notes is not refused", async () => {
      const text = "a".padEnd(2000, "\u0001");
      const seenTexts = Array(MOST_SEEN_TEXTS).fill("0123abcd");
      const notes = Array.from({ length: PUSH_BATCH_SIZE }, () =>
        aNote(talkId, { text, seenTexts }),
      );
      expect(await phone.push({ notes })).toEqual([]);
    });
  });
});
