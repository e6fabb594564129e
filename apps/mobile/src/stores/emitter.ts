import type { Unsubscribe } from "../device/device";

/** An event emitter for one kind of event. */
export class Emitter<Payload = void> {
  private readonly listeners = new Set<(payload: Payload) => void>();

  subscribe(listener: (payload: Payload) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(payload: Payload): void {
    for (const listener of Array.from(this.listeners)) listener(payload);
  }
}
