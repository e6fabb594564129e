import type { Device, Unsubscribe } from "../device/device";
import type { StorageArea } from "../stores/storage/storageArea";
import { TaskQueue } from "../stores/taskQueue";
import type { Connection } from "./connection";
import type { Downloads } from "./downloads/downloads";
import { hasPendingDownloads, isDownloading } from "./downloads/downloadsState";
import type { News } from "./news/news";
import type { Player } from "./playback/player";
import { isSounding } from "./playback/playerState";
import type { Sync } from "./sync/sync";

interface Dependencies {
  connection: Connection;
  device: Pick<Device, "backgroundTask" | "keepDisplayOn" | "lifecycle">;
  downloads: Downloads;
  news: News;
  phoneStorage: StorageArea;
  player: Player;
  sync: Sync;
}

/** Keeps downloads and news going when the phone is put down. */
export class BackgroundWork {
  private readonly scheduleChanges = new TaskQueue();
  private isScheduled?: boolean;
  private isRunning = false;
  private releaseDisplay?: Unsubscribe;

  constructor(private readonly deps: Dependencies) {
    const update = (): void => {
      this.updateDisplay();
      this.updateSchedule();
    };
    for (const { store } of [deps.downloads, deps.player, ...Object.values(deps.news.isAccepted)]) {
      store.subscribe(update);
    }
    deps.device.lifecycle.onForegroundChange(update);
    update();
  }

  /** The background task. It awaits all that it starts, because the system may then end the app. */
  async run(): Promise<void> {
    const { connection, news, phoneStorage, sync } = this.deps;
    this.isRunning = true;
    try {
      await connection.check();
      await Promise.all([news.announce(), sync.now(), this.whenDownloadsStop()]);
      await phoneStorage.whenSaved();
    } finally {
      this.isRunning = false;
      this.updateSchedule();
    }
  }

  private whenDownloadsStop(): Promise<void> {
    const { store } = this.deps.downloads;
    return new Promise((resolve) => {
      function check(): void {
        if (isDownloading(store.getState())) return;
        unsubscribe();
        resolve();
      }
      const unsubscribe = store.subscribe(check);
      check();
    });
  }

  /** The system suspends the app when the display goes off, unless audio is playing. */
  private updateDisplay(): void {
    const { device, downloads, player } = this.deps;
    const isSilent = !isSounding(player.store.getState().status);
    if (isSilent && device.lifecycle.isForeground() && isDownloading(downloads.state)) {
      this.releaseDisplay ??= device.keepDisplayOn("downloads");
    } else {
      this.releaseDisplay?.();
      this.releaseDisplay = undefined;
    }
  }

  private updateSchedule(): void {
    const { device, downloads, news } = this.deps;
    const hasWork = hasPendingDownloads(downloads.state) || news.acceptedKinds.length > 0;
    // On Android, unscheduling also cancels the run that is under way.
    if (this.isRunning || hasWork === this.isScheduled) return;
    this.isScheduled = hasWork;
    this.scheduleChanges
      .add(() => device.backgroundTask.setScheduled(hasWork))
      // The next change asks again.
      .catch(() => (this.isScheduled = undefined));
  }
}
