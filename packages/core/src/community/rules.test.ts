import { describe, expect, test } from "vitest";
import { PERMANENT_SUSPENSION, suspensionEnd } from "./members";
import { isOvertaken } from "./moderation";
import { linkProblem, postContentAfter } from "./posts";
import { withReaction } from "./reactions";
import { DISCUSSION_STATUSES, MODERATION_ACTIONS, statusAfter } from "./status";

describe("statuses", () => {
  test("no action brings back what its author deleted", () => {
    const outcomes = MODERATION_ACTIONS.flatMap((action) => statusAfter(action, "deleted") ?? []);
    expect(outcomes).toEqual(["deleted"]);
  });

  test("only a restore brings back what was removed", () => {
    expect(MODERATION_ACTIONS.filter((action) => statusAfter(action, "removed"))).toEqual([
      "restore",
    ]);
  });

  test("a newcomer's edit changes only a visible post", () => {
    expect(DISCUSSION_STATUSES.filter((status) => statusAfter("edit_while_held", status))).toEqual([
      "visible",
    ]);
  });
});

test.each([
  ["approve", "pending", "hidden", false, true],
  ["approve", "pending", "visible", false, false],
  ["approve", "visible", "hidden", true, true],
  ["approve", "hidden", "hidden", false, true],
  ["approve", "hidden", "hidden", true, false],
  ["remove", "visible", "visible", false, true],
])(
  "to %s what waited as %s, and is now %s (waiting: %s), is overtaken: %s",
  (action, seenStatus, status, isWaiting, expected) => {
    const decision = { action, seenStatus, wasWaiting: true };
    expect(isOvertaken(decision, { status, isWaiting })).toBe(expected);
  },
);

describe("a post's content", () => {
  const before = { title: "Title", body: "Body", linkedItemId: "talk", linkedPositionSec: 310 };

  test("keeps the fields that an edit leaves out", () => {
    expect(postContentAfter({ body: "New" }, before)).toEqual({ ...before, body: "New" });
  });

  test("has no title when the title is blank", () => {
    expect(postContentAfter({ title: "" }, before).title).toBeNull();
  });

  test.each(["another talk", null])("loses its moment when the link becomes %s", (linkedItemId) => {
    expect(postContentAfter({ linkedItemId }, before).linkedPositionSec).toBeNull();
  });

  test("may link the last second of a talk, and none after it", () => {
    expect(linkProblem(before, { kind: "talk", durationSec: 310 })).toBeUndefined();
    expect(linkProblem(before, { kind: "talk", durationSec: 309 })).toBe("linkedPositionSec");
  });

  test("may not link what cannot be played", () => {
    expect(linkProblem(before, { kind: "book", durationSec: null })).toBe("linkedItemId");
  });
});

test("another reaction replaces the reader's earlier one", () => {
  const state = { reactions: { sadhu: 5, grateful: 0, inspired: 0 }, myReaction: "sadhu" };
  expect(withReaction(state, "grateful").reactions).toEqual({ sadhu: 4, grateful: 1, inspired: 0 });
});

test.each([
  [7, "2027-01-08T05:00:00.000Z"],
  [30, "2027-01-31T05:00:00.000Z"],
  [null, PERMANENT_SUSPENSION],
])("a suspension of %s days from 1 January ends at %s", (days, end) => {
  expect(suspensionEnd(days, new Date("2027-01-01T05:00:00Z"))).toBe(end);
});
