import type { TestPhone } from "../support/testPhone";
import { pass } from "../support/time";

interface TaskRun {
  hasReturned: boolean;
  endTime(): void;
}

/** Runs the background task as the system would, with the app put away. */
export async function runTask(phone: TestPhone): Promise<TaskRun> {
  const timeIsUp = new AbortController();
  const run = { hasReturned: false, endTime: () => timeIsUp.abort() };
  void phone.services.backgroundWork.run(timeIsUp.signal).then(() => (run.hasReturned = true));
  await pass(1);
  return run;
}
