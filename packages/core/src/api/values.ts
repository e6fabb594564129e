import { z } from "zod";

export const idSchema = z.guid().toLowerCase();

// ISO 8601 has a year 0, which PostgreSQL refuses.
const EARLIEST_YEAR = "1900";

/** A calendar date, such as "2027-01-03". */
export const daySchema = z.iso.date().refine((day) => day >= EARLIEST_YEAR);

/** A moment. Parsing gives it in UTC with milliseconds, so that two of them compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) => new Date(instant).toISOString())
  .refine((instant) => instant >= EARLIEST_YEAR);

const SECONDS_IN_TWO_DAYS = 2 * 24 * 60 * 60;

/** A position in a recording, or a length of practice. */
export const secondsSchema = z.int().min(0).max(SECONDS_IN_TWO_DAYS);

/** Checks the length first: zod's own `max` checks every item of an oversize list before it. */
export function listSchema<Item extends z.ZodType>(
  item: Item,
  max: number,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.array(z.any()).max(max, "too_long").pipe(z.array(item));
}
