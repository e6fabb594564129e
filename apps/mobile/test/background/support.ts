import type { TestPhone } from "../support/testPhone";
import { pass } from "../support/time";

/** Runs the background task as the system would, for one second. */
export async function runTask(phone: TestPhone): Promise<{ hasReturned: boolean }> {
  const run = { hasReturned: false };
  void phone.services.backgroundWork.run().then(() => (run.hasReturned = true));
  await pass(1);
  return run;
}
