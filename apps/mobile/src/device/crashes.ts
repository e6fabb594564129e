export interface Crashes {
  /** The operating system and its version, such as "android 34". Never the phone's model or name. */
  system: string;
  /** Reports errors that nothing caught. After a fatal one, the app closes once the listener is done. */
  onUncaught(listener: (error: unknown, isFatal: boolean) => Promise<void>): void;
}
