import type { BackgroundTask, NewsNotices } from "@savana/mobile/src/device/background";
import { askPermission, isAllowed } from "./browserReminders";

/** No system runs the task here, so `runBackgroundTask()` in the browser's console does. */
export const browserBackgroundTask: BackgroundTask = {
  define: (work) => Object.assign(window, { runBackgroundTask: work }),
  setScheduled: async () => undefined,
};

export const browserNewsNotices: NewsNotices = {
  isAllowed,
  askPermission,
  async show({ title, body, link }) {
    if (window.confirm(`A phone would now show this. Open it?\n\n${title}\n${body}`))
      location.hash = link;
  },
  dismiss: async () => undefined,
};
