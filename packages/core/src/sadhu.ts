import { z } from "zod";
import { secondsSchema } from "./api/values";
import { SADHU_SPAN_SEC } from "./sync/records";

/** With fewer people than this, the counts would tell on each of them. */
export const FEWEST_SADHU_MEMBERS = 3;
const MOST_BARS = 36;

/** How many members said Sadhu in the half minute that starts at each `fromSec`. */
export const sadhuCountsSchema = z.object({
  counts: z.array(z.object({ fromSec: secondsSchema, count: z.int() })),
});
export type SadhuCounts = z.infer<typeof sadhuCountsSchema>;

/** The heights, from 0 to 1, of equally wide bars along a talk. There are none without counts. */
export function sadhuBars({ counts }: SadhuCounts, durationSec: number): number[] {
  const barCount = Math.min(Math.ceil(durationSec / SADHU_SPAN_SEC), MOST_BARS);
  const barOf = (fromSec: number): number =>
    Math.min(Math.floor(((fromSec + SADHU_SPAN_SEC / 2) / durationSec) * barCount), barCount - 1);
  // The highest and not the sum, because some bars span one half minute more than others.
  const peaks = Array.from({ length: barCount }, (_, bar) =>
    Math.max(
      0,
      ...counts.filter(({ fromSec }) => barOf(fromSec) === bar).map(({ count }) => count),
    ),
  );
  const highest = Math.max(0, ...peaks);
  return highest === 0 ? [] : peaks.map((peak) => peak / highest);
}
