import type { ThemeChoice } from "../constants/colors";
import type { AudioEngine } from "./audio";
import type { BackgroundTask, NewsNotices } from "./background";
import type { Crashes } from "./crashes";
import type { Files } from "./files";
import type { Pictures } from "./pictures";
import type { Reminders } from "./reminders";
import type { SittingAids } from "./sittingAids";
import type { Widgets } from "./widgets";

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface NetworkState {
  isConnected: boolean;
  /** Mobile data, or a hotspot that says it is metered. */
  isMetered: boolean;
}

export interface Network {
  /** Reports the present state, then each change. */
  watch(listener: (state: NetworkState) => void): Unsubscribe;
}

/** What the operating system tells the app. */
export interface Lifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Takes Android's back button for as long as the listener is subscribed. */
  onBackPress(listener: () => void): Unsubscribe;
  /** Reports the link that started the app, if any, then each link or notification opened later. */
  onLink(listener: (url: string, startedApp?: boolean) => void): Unsubscribe;
}

/** Runs `action` now if the app is open, and each time it opens. A background start is neither. */
export function whenOpened(lifecycle: Lifecycle, action: () => void): void {
  if (lifecycle.isForeground()) action();
  lifecycle.onForegroundChange((isForeground) => isForeground && action());
}

/** Everything that only a phone has. The entry point hands one to `createApp`. */
export interface Device {
  audio: AudioEngine;
  storage: KeyValueStorage;
  secrets: Secrets;
  files: Files;
  network: Network;
  lifecycle: Lifecycle;
  sittingAids: SittingAids;
  reminders: Reminders;
  backgroundTask: BackgroundTask;
  newsNotices: NewsNotices;
  widgets: Widgets;
  pictures: Pictures;
  crashes: Crashes;
  appVersion: string;
  newId(): string;
  /** For what the system draws, such as the keyboard and the time picker. */
  setTheme(choice: ThemeChoice): void;
  /** The display stays on while any `reason` holds it. */
  keepDisplayOn(reason: string): Unsubscribe;
  tapLightly(): void;
  shareText(text: string): Promise<void>;
  /** `url` comes from `files.urlOf`. */
  shareTextFile(url: string, title: string): Promise<void>;
  /** Opens a web or mail address in another app. */
  openUrl(url: string): Promise<void>;
}
