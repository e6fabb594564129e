import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { BackgroundTask } from "../background";

const TASK_NAME = "savana-background";
// A phone that has registered the task keeps its old interval until it unregisters it.
const LEAST_INTERVAL_MINUTES = 60;
// Android ends the work after ten minutes without warning. iOS warns through the listener.
const LONGEST_RUN_MS = 8 * 60 * 1000;

export const phoneBackgroundTask: BackgroundTask = {
  define(work) {
    defineTask(TASK_NAME, async () => {
      const timeIsUp = new AbortController();
      const timer = setTimeout(() => timeIsUp.abort(), LONGEST_RUN_MS);
      const expiration = addExpirationListener(() => timeIsUp.abort());
      try {
        await work(timeIsUp.signal);
        return BackgroundTaskResult.Success;
      } finally {
        clearTimeout(timer);
        expiration.remove();
      }
    });
  },

  setScheduled: (isScheduled) =>
    isScheduled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: LEAST_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
