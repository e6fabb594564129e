import { describe, expect, test } from "vitest";
import { textsSeenIn } from "./noteConflicts";
import { conflictCopy, mergeRecords } from "./recordTypes";

const at = (minute) => `2025-03-03T00:0${minute}:00.000Z`;

function everyOrder(values) {
  if (values.length <= 1) return [values];
  return values.flatMap((first, index) =>
    everyOrder(values.toSpliced(index, 1)).map((rest) => [first, ...rest]),
  );
}

describe("in any order of arrival", () => {
  const state = (minute, completed, completedChangedAt) => ({
    itemId: "talk",
    positionSec: minute,
    updatedAt: at(minute),
    completed,
    completedChangedAt,
  });
  const finished = state(1, true, at(1));
  const markedUnheard = state(1, false, at(2));
  const listeningElsewhere = state(5, false);

  test.each([
    ["listening on another phone leaves a talk completed", [finished, listeningElsewhere], true],
    ["marking as unheard clears it", [finished, markedUnheard, listeningElsewhere], false],
    [
      "a second listen does not undo marking as unheard",
      [markedUnheard, state(5, true, at(1))],
      false,
    ],
    [
      "finishing it again offline completes it",
      [finished, markedUnheard, state(3, true, at(3))],
      true,
    ],
    [
      "a phone of release 1 completes it",
      [markedUnheard, state(3, true), listeningElsewhere],
      true,
    ],
    [
      "marking as unheard clears what release 1 completed",
      [state(1, true), markedUnheard, listeningElsewhere],
      false,
    ],
  ])("%s", (_, versions, completed) => {
    for (const order of everyOrder(versions)) {
      const merged = order.reduce((held, sent) => mergeRecords("playbackStates", held, sent));
      expect(merged.completed).toBe(completed);
    }
  });
});

describe("when two versions of a note meet", () => {
  const first = {
    id: "fa4e0000-0000-4000-8000-000000000001",
    itemId: "talk",
    positionSec: 10,
    text: "first",
    createdAt: at(0),
    updatedAt: at(0),
    deletedAt: null,
    seenTexts: [],
  };
  const edit = (note, text, minute) => ({
    ...note,
    text,
    updatedAt: at(minute),
    deletedAt: text === "" ? at(minute) : null,
    seenTexts: textsSeenIn(note),
  });
  const second = edit(first, "second", 1);

  test.each([
    ["an edit that the winner never saw is kept", second, edit(first, "other", 2), "second"],
    ["an edit that a deletion never saw is kept", second, edit(first, "", 2), "second"],
    ["one of two edits with equal stamps is kept", second, edit(first, "other", 1), "other"],
    ["words that were edited twice since are not kept", first, edit(second, "third", 2), undefined],
    ["words that were seen and deleted are not kept", second, edit(second, "", 2), undefined],
    ["a deletion that loses is not kept", edit(first, "", 1), edit(first, "other", 2), undefined],
  ])("%s", (_, one, other, kept) => {
    expect(conflictCopy("notes", one, other)?.text).toBe(kept);
    expect(conflictCopy("notes", other, one)?.text).toBe(kept);
  });

  test("an edit that release 1 stored makes no copy", () => {
    expect(conflictCopy("notes", first, { ...second, seenTexts: undefined })).toBeUndefined();
  });
});
