/** Work that the system runs now and then while the app is not open. */
export interface BackgroundTask {
  /** Call it while the entry file runs. The system may cut the work short. */
  define(work: () => Promise<void>): void;
  /** The system remembers this across restarts. */
  setScheduled(isScheduled: boolean): Promise<void>;
}

export interface NewsNotice {
  /** What Android's own settings call this kind of notification. */
  channelName: string;
  title: string;
  body: string;
  /** A tap reports it to `Lifecycle.onLink`. */
  link: string;
}

/** The one silent notification that carries news. */
export interface NewsNotices {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, if the system still will. `isAllowed` then has the answer. */
  askPermission(channelName: string): Promise<void>;
  /** Replaces the one that is showing. */
  show(notice: NewsNotice): Promise<void>;
  dismiss(): Promise<void>;
}
