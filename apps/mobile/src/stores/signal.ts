import type { Unsubscribe } from "../device/device";

/** One kind of event, told to each listener in the order they subscribed. */
export class Signal<Payload = void> {
  private readonly listeners = new Set<(payload: Payload) => void>();

  subscribe(listener: (payload: Payload) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  send(payload: Payload): void {
    for (const listener of Array.from(this.listeners)) listener(payload);
  }
}
