import type { Crashes } from "../../src/device/crashes";

type Listener = Parameters<Crashes["onUncaught"]>[0];

export class FakeCrashes implements Crashes {
  readonly system = "android 34";
  /** Resolves at the moment when a phone would close the app, if the error is fatal. */
  throwUncaught!: Listener;

  onUncaught(listener: Listener): void {
    this.throwUncaught = listener;
  }
}
