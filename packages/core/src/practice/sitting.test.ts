import { expect, test } from "vitest";
import { secondsToIntervalBell, sittingBlocks, sittingPlanSchema } from "./sitting";

const plan = (fields) => ({ minutes: 20, intervalMinutes: 5, hasStartBell: true, ...fields });

test.each([
  [{}, [0, 5, 10, 15, 20]],
  [{ hasStartBell: false }, [5, 10, 15, 20]],
  [{ intervalMinutes: 0 }, [0, 20]],
  [{ intervalMinutes: 15, minutes: 10 }, [0, 10]],
  [{ minutes: 1, hasStartBell: false }, [1]],
])("a 20-minute plan changed by %o rings at minutes %o", (fields, minutes) => {
  const blocks = sittingBlocks(plan(fields));
  expect(blocks.flatMap((block, minute) => (block === "quiet" ? [] : [minute]))).toEqual(minutes);
});

test.each([
  [0, 300],
  [444, 156],
  [599, 1],
  [600, 300],
  [900, null],
])("after %i s the next interval bell is %s s away", (elapsedSec, awaySec) => {
  expect(secondsToIntervalBell(plan(), elapsedSec)).toBe(awaySec);
});

test.each([{ minutes: 0 }, { minutes: 121 }, { minutes: 1.5 }, { intervalMinutes: 7 }])(
  "a plan with %o is refused",
  (fields) => expect(sittingPlanSchema.safeParse(plan(fields)).success).toBe(false),
);
