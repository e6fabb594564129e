import type { BackgroundTask, NewsNotice, NewsNotices } from "../../src/device/background";

export class FakeBackgroundTask implements BackgroundTask {
  isScheduled = false;
  readonly define = jest.fn();

  async setScheduled(isScheduled: boolean): Promise<void> {
    this.isScheduled = isScheduled;
  }
}

export class FakeNewsNotices implements NewsNotices {
  /** What the person answers when the system asks. */
  willAllow = true;
  showing: NewsNotice | null = null;
  private hasPermission = false;

  async isAllowed(): Promise<boolean> {
    return this.hasPermission;
  }

  async askPermission(): Promise<void> {
    this.hasPermission = this.willAllow;
  }

  async show(notice: NewsNotice): Promise<void> {
    this.showing = notice;
  }

  async dismiss(): Promise<void> {
    this.showing = null;
  }
}
