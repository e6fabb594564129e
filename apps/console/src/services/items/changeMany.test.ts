import { dayInName } from "@savana/core";
import { expect, test, vi } from "vitest";
import { api } from "../api/client";
import { changeMany, inSeriesOrder } from "./changeMany";

test.each([
  ["numbers", ["Part 2.mp3", "Part 10.mp3"]],
  ["folders", ["CD 1/Track 1.mp3", "CD 1/Track 2.mp3", "CD 2/Track 1.mp3"]],
  ["day-first dates", ["28.03.2018.mp3", "11.04.2018.mp3", "18.04.2018.mp3", "02.05.2018.mp3"]],
  ["month-first dates", ["3-28-2018.mp3", "4-11-2018.mp3", "4-18-2018.mp3"]],
])("recordings join a series in the order of their %s", (_what, fileNames) => {
  const drafts = fileNames.map((fileName) => ({ fileName, givenOn: dayInName(fileName) }));
  expect(inSeriesOrder(drafts.toReversed())).toEqual(drafts);
});

test("a cancelled change stops after its batch, and counts only that", async () => {
  vi.spyOn(api, "patch").mockResolvedValueOnce({ data: { skipped: [] } });
  const items = Array.from({ length: 250 }, (_, id) => ({ id, fileName: `${id}.mp3` }));
  const cancellation = new AbortController();
  const options = {
    unsavedIds: [],
    signal: cancellation.signal,
    onProgress: () => cancellation.abort(),
  };
  expect((await changeMany(items, { status: "published" }, options)).doneCount).toBe(100);
});
