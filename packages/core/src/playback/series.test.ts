import { expect, test } from "vitest";
import { seriesProgress } from "./series";

const talks = ["first", "second", "third"].map((id) => ({ id, kind: "talk", durationSec: 1000 }));
const finished = { completed: true, positionSec: 20, updatedAt: "2027-01-05" };
const progressWith = (states, items = talks) => seriesProgress(items, (id) => states[id]);

test("a finished talk counts whole, even during a second listen", () => {
  const states = { first: finished, second: { positionSec: 300, updatedAt: "2027-01-02" } };
  expect(progressWith(states)).toMatchObject({ finishedCount: 1, heardSec: 1300, totalSec: 3000 });
});

test("goes on with the first talk not yet begun", () => {
  expect(progressWith({ first: finished }).next.id).toBe("second");
});

test("goes on with the unfinished talk that was heard last", () => {
  const states = {
    first: { positionSec: 10, updatedAt: "2027-01-01" },
    third: { positionSec: 10, updatedAt: "2027-01-02" },
  };
  expect(progressWith(states).next.id).toBe("third");
});

test("goes on after the talk finished last, for someone who joined in the middle", () => {
  expect(progressWith({ second: finished }).next.id).toBe("third");
});

test("goes back to an unheard talk once the last one is finished", () => {
  expect(progressWith({ third: finished }).next.id).toBe("first");
});

test("an article in the series is not counted as a talk", () => {
  expect(progressWith({}, [{ id: "notes", kind: "article" }, ...talks]).talkCount).toBe(3);
});
