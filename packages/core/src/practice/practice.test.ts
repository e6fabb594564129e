import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { localDay, secondsHeard, splitAtMidnight } from "../playback/listeningTime";
import { milestoneProgress, MILESTONES, milestonesDue, progressFrom } from "./milestones";
import { streakOn } from "./streak";
import { countTalksCompleted, dailyTotals, practiceOn, totalPractice } from "./totals";

/** A moment on the local clock, such as "2027-01-04T05:00". */
const local = (time) => new Date(time).getTime();
const counted = (...days) =>
  dailyTotals(
    days.map((day) => ({ day, seconds: 300 })),
    [],
  );
const practisedAt = (...times) => counted(...times.map((time) => localDay(local(time))));
const streakAt = (totals, time) => streakOn(totals, localDay(local(time)));
const codesOf = (milestones) => milestones.map(({ code }) => code);

describe.each([
  ["Asia/Colombo", -330],
  ["America/Los_Angeles", 480],
  ["America/Santiago", 180],
  ["Europe/London", 0],
  ["Pacific/Auckland", -780],
])("in %s", (zone, offsetInJanuary) => {
  beforeAll(() => {
    vi.stubEnv("TZ", zone);
    expect(new Date("2027-01-04").getTimezoneOffset()).toBe(offsetInJanuary);
  });
  afterAll(() => vi.unstubAllEnvs());

  test("150 s at 2× and 150 s at 0.75× make the day count", () => {
    const start = { positionSec: 0, atMs: local("2027-01-04T10:00") };
    const logs = [2, 0.75].flatMap((speed) => {
      const end = { positionSec: 150 * speed, atMs: start.atMs + 150_000 };
      return splitAtMidnight(secondsHeard(start, end, speed), end.atMs);
    });
    expect(streakAt(dailyTotals(logs, []), "2027-01-04T11:00").current).toBe(1);
  });

  test("listening from 23:56 to 00:06 counts only the second day", () => {
    const totals = dailyTotals(splitAtMidnight(600, local("2027-01-05T00:06")), []);
    expect(practiceOn(totals, "2027-01-04").listeningSec).toBe(240);
    expect(practiceOn(totals, "2027-01-05").listeningSec).toBe(360);
    expect(streakAt(totals, "2027-01-05T00:07").current).toBe(1);
  });

  test("a streak last kept on Monday at 05:00 stands until Wednesday begins", () => {
    const totals = practisedAt("2027-01-03T23:30", "2027-01-04T05:00");
    expect(streakAt(totals, "2027-01-05T23:00")).toMatchObject({ current: 2, best: 2 });
    expect(streakAt(totals, "2027-01-06T00:00")).toMatchObject({ current: 0, best: 2 });
  });

  test("a year of practice at the very start or end of each day survives both clock changes", () => {
    const moments = Array.from({ length: 365 }, (_, day) =>
      new Date(2027, 0, 1 + day, day % 2 ? 23 : 0, 30).getTime(),
    );
    const totals = counted(...moments.map(localDay));
    expect(streakAt(totals, "2027-12-31T12:00")).toMatchObject({ current: 365, best: 365 });
  });

  test("three days of 400 s, seen on the fourth, are a streak of 3 and one award", () => {
    const logs = ["04", "05", "06"].flatMap((day) =>
      splitAtMidnight(400, local(`2027-01-${day}T20:00`)),
    );
    const totals = dailyTotals(logs, []);
    expect(streakAt(totals, "2027-01-07T08:00").current).toBe(3);
    expect(codesOf(milestonesDue(milestoneProgress(progressFrom(totals, 0)), []))).toEqual([
      "streak_3",
    ]);
  });
});

describe("streaks", () => {
  const today = "2027-01-07";

  test("no practice is no streak, and today needs five minutes", () => {
    expect(streakOn(counted(), today)).toEqual({ current: 0, best: 0, secondsNeededToday: 300 });
  });

  test.each([
    [99, { current: 0, secondsNeededToday: 1 }],
    [100, { current: 1, secondsNeededToday: 0 }],
  ])("200 s of listening and %i s of meditation give %o", (actualSec, streak) => {
    const totals = dailyTotals([{ day: today, seconds: 200 }], [{ day: today, actualSec }]);
    expect(streakOn(totals, today)).toMatchObject(streak);
  });

  test("a missed day starts the count again and keeps the best", () => {
    const totals = counted(today, "2027-01-05", "2027-01-03", "2027-01-04");
    expect(streakOn(totals, today)).toMatchObject({ current: 1, best: 3 });
  });

  test("a counted day later than today extends the streak", () => {
    expect(streakOn(counted("2027-01-06", today, "2027-01-08"), today).current).toBe(3);
  });

  test("a stray day far in the future leaves the streak as it is", () => {
    expect(streakOn(counted("2027-01-05", "2027-01-06", "2031-01-01"), today).current).toBe(2);
  });
});

describe("milestones", () => {
  test("a five-minute sitting after a streak of 2 earns the 3-day milestone once", () => {
    const sittings = ["2027-01-05", "2027-01-06", "2027-01-07"].map((day) => ({
      day,
      actualSec: 300,
    }));
    const progress = milestoneProgress(progressFrom(dailyTotals([], sittings), 0));
    expect(codesOf(milestonesDue(progress, []))).toEqual(["streak_3"]);
    expect(milestonesDue(progress, ["streak_3"])).toEqual([]);
  });

  test.each(MILESTONES)(
    "$code is due at its threshold and not before",
    ({ code, type, threshold }) => {
      const dueAt = (figure) =>
        codesOf(milestonesDue({ streak: 0, minutes: 0, talks: 0, [type]: figure }, []));
      expect(dueAt(threshold - 1)).not.toContain(code);
      expect(dueAt(threshold)).toContain(code);
    },
  );

  test("minutes add listening to meditation before rounding down", () => {
    const totals = dailyTotals(
      [{ day: "2027-01-01", seconds: 90 }],
      [{ day: "2027-01-02", actualSec: 149 }],
    );
    expect(totalPractice(totals)).toEqual({ listeningSec: 90, meditationSec: 149 });
    expect(milestoneProgress(progressFrom(totals, 0)).minutes).toBe(3);
  });

  test("talks completed counts distinct talks and short talks only", () => {
    const states = [
      { itemId: "a", kind: "talk", completed: true },
      { itemId: "a", kind: "talk", completed: true },
      { itemId: "b", kind: "short_talk", completed: true },
      { itemId: "c", kind: "meditation", completed: true },
      { itemId: "d", kind: "talk", completed: false },
    ];
    expect(countTalksCompleted(states)).toBe(2);
  });
});
