// These tests hold what the server stores and adds up in SQL to the rules in core.
import { byKind, mergeRecords } from "@savana/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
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
  dayAt,
} from "../../apps/server/test/support/records";
import { startBackends } from "./backends";
import { syncingPhone } from "./syncingPhone";

const { backends } = await startBackends();

// Few distinct values, so that ties are common.
const anyWrite = fc.record({
  updatedAt: fc.constantFrom(at(0), at(1)),
  seconds: fc.constantFrom(9, 10),
  text: fc.constantFrom("a", "ab", "B", "අ", "🙏"),
  isFinal: fc.boolean(),
});

/** One version of a record of each kind. */
function versions(id, itemId, { updatedAt, seconds, text, isFinal }) {
  const content = isFinal ? { text: "", deletedAt: updatedAt } : { text };
  return {
    notes: aNote(itemId, { id, updatedAt, positionSec: seconds, ...content }),
    listeningLogs: aLog(itemId, { id, seconds }),
    meditationSessions: aSitting({ id, actualSec: seconds, endedAt: at(seconds) }),
    playbackStates: aPosition(itemId, {
      updatedAt,
      positionSec: seconds,
      completed: isFinal,
      kind: "talk",
    }),
    readingPositions: aReadingPlace(itemId, { updatedAt, locator: text }),
    returnPoints: aReturnPoint(itemId, { id, updatedAt, positionSec: seconds, cleared: isFinal }),
    favourites: aFavourite(itemId, { updatedAt, isFavourite: isFinal }),
    sadhuMarks: aSadhuMark(itemId, { updatedAt, positionSec: seconds, isMarked: isFinal }),
  };
}

const awards = async (phone) => (await phone.pull()).milestones.map(({ code }) => code);

describe.each(backends)("$name", ({ member, addItem }) => {
  test("pushes end as core merges them, whatever their order and grouping", async () => {
    const talk = await addItem();
    const anyPushes = fc.array(fc.array(anyWrite, { minLength: 1, maxLength: 2 }), {
      minLength: 2,
      maxLength: 3,
    });
    const property = fc.asyncProperty(anyPushes, async (writes) => {
      const account = await member();
      const phone = syncingPhone(account);
      const pushes = writes.map((push) =>
        push.map((write) => versions(account.id, talk.id, write)),
      );

      for (const push of pushes) await phone.push(byKind((kind) => push.map((sent) => sent[kind])));

      const backwards = pushes.flat().reverse();
      const merged = (kind) =>
        backwards.reduce((held, sent) => mergeRecords(kind, held, sent[kind]), undefined);
      const pulled = await phone.pull();
      const notes = pulled.notes.filter((note) => !note.isConflictCopy);
      expect({ ...pulled, notes }).toMatchObject(byKind((kind) => [merged(kind)]));
    });
    await fc.assert(property, { seed: 4, numRuns: 25 });
  });

  test("three offline days of 400 s, synced on the fourth, give the second phone one award", async () => {
    const [account, talk] = [await member(), await addItem()];
    const [phone, secondPhone] = [syncingPhone(account), syncingPhone(account)];
    const listeningLogs = [0, 1, 2].map((day) => aLog(talk.id, { day: dayAt(day), seconds: 400 }));

    await Promise.all([phone.push({ listeningLogs }), phone.push({ listeningLogs })]);
    expect(await awards(secondPhone)).toEqual(["streak_3"]);

    await phone.push({ meditationSessions: [aSitting({ day: dayAt(3) })] });
    expect(await awards(secondPhone)).toEqual([]);
  });

  test("days that arrive at once from three phones still make a streak", async () => {
    const phone = syncingPhone(await member());
    const sit = (day) => phone.push({ meditationSessions: [aSitting({ day: dayAt(day) })] });
    await Promise.all([0, 1, 2].map(sit));
    expect(await awards(phone)).toEqual(["streak_3"]);
  });

  test.each([0, 200, 364])(
    "a year's streak is awarded when its day %i arrives last",
    async (last) => {
      const phone = syncingPhone(await member());
      const year = Array.from({ length: 365 }, (_, day) => aSitting({ day: dayAt(day) }));
      await phone.push({ meditationSessions: year.toSpliced(last, 1) });
      await phone.pull();

      await phone.push({ meditationSessions: [year[last]] });

      expect(await awards(phone)).toEqual(["streak_365"]);
    },
  );

  test("listening and meditation reach the first hour together, and not a second early", async () => {
    const phone = syncingPhone(await member());
    const log = aLog((await addItem()).id, { seconds: 3299 });

    await phone.push({ listeningLogs: [log], meditationSessions: [aSitting({ actualSec: 300 })] });
    expect(await awards(phone)).toEqual([]);

    await phone.push({ listeningLogs: [{ ...log, seconds: 3300 }] });
    expect(await awards(phone)).toEqual(["minutes_60"]);
  });

  test("a short talk counts as a completed talk, and a guided meditation does not", async () => {
    const phone = syncingPhone(await member());
    const complete = async (kind) =>
      phone.push({
        playbackStates: [aPosition((await addItem({ kind })).id, { completed: true })],
      });

    await Promise.all([...Array(9).fill("talk"), "meditation"].map(complete));
    expect(await awards(phone)).toEqual([]);

    await complete("short_talk");
    expect(await awards(phone)).toEqual(["talks_10"]);
  });
});
