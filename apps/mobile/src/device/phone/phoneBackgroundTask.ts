import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { BackgroundTask } from "../background";

const TASK_NAME = "savana-background";
// A phone that has registered the task keeps its old interval until it unregisters it.
const LEAST_INTERVAL_MINUTES = 60;
// Android ends a run after ten minutes. iOS suspends it sooner, and the library passes on no warning.
const LONGEST_RUN_MS = 8 * 60 * 1000;

export const phoneBackgroundTask: BackgroundTask = {
  define(work) {
    defineTask(TASK_NAME, async () => {
      const timeIsUp = new Promise((resolve) => setTimeout(resolve, LONGEST_RUN_MS));
      await Promise.race([work(), timeIsUp]);
      return BackgroundTaskResult.Success;
    });
  },

  setScheduled: (isScheduled) =>
    isScheduled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: LEAST_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
