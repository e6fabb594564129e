import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Device, NetworkState } from "../device/device";
import { Signal } from "../stores/signal";
import type { ApiClient } from "./api/apiClient";

const FIRST_PROBE_MS = 2000;
const SLOWEST_PROBE_MS = 30_000;
const healthSchema = z.object({ status: z.literal("ok") });

interface ConnectionState extends NetworkState {
  /** Whether our server can be reached. An unreachable server is the same as no network. */
  isOnline: boolean;
}

export class Connection {
  // Metered until the phone says otherwise, so that no download starts on a guess.
  readonly store = createStore<ConnectionState>(() => ({
    isConnected: true,
    isMetered: true,
    isOnline: true,
  }));
  readonly cameOnline = new Signal();
  private probeTimer?: ReturnType<typeof setTimeout>;
  private probeDelayMs = FIRST_PROBE_MS;

  constructor(
    device: Device,
    private readonly api: ApiClient,
  ) {
    api.reached.subscribe((wasReached) => this.setOnline(wasReached));
    device.network.watch((network) => {
      const wasConnected = this.store.getState().isConnected;
      this.store.setState(network);
      if (network.isConnected !== wasConnected) this.setOnline(network.isConnected);
    });
    device.lifecycle.onForegroundChange((isForeground) => {
      if (isForeground && !this.isOnline) void this.check();
    });
  }

  get isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  /** Asks the server now. The answer arrives through `api.reached`. */
  async check(): Promise<void> {
    await this.api.get("/health", healthSchema).catch(() => undefined);
  }

  private setOnline(isOnline: boolean): void {
    if (isOnline) this.stopProbing();
    else if (this.store.getState().isConnected) this.probeLater();

    if (isOnline === this.isOnline) return;
    this.store.setState({ isOnline });
    if (isOnline) this.cameOnline.send();
  }

  private probeLater(): void {
    this.probeTimer ??= setTimeout(() => {
      this.probeTimer = undefined;
      this.probeDelayMs = Math.min(this.probeDelayMs * 2, SLOWEST_PROBE_MS);
      void this.check();
    }, this.probeDelayMs);
  }

  private stopProbing(): void {
    clearTimeout(this.probeTimer);
    this.probeTimer = undefined;
    this.probeDelayMs = FIRST_PROBE_MS;
  }
}
