import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Device, NetworkState } from "../device/device";
import { Emitter } from "../stores/emitter";
import type { ApiClient } from "./api/apiClient";
import type { ApiError } from "./api/apiError";

const FIRST_PROBE_MS = 2000;
const SLOWEST_PROBE_MS = 30_000;
// A little longer than a request may take.
const TRUST_AN_ANSWER_MS = 20_000;
const FORGET_A_FAILURE_MS = 60_000;
const healthSchema = z.object({ status: z.literal("ok") });

interface ConnectionState extends NetworkState {
  /** Whether our server can be reached. An unreachable server is the same as no network. */
  isOnline: boolean;
  /** Whether the last failure was the server's, and not the network's. */
  isServerAtFault: boolean;
}

/**
 * Screens change with `isOnline`, so it must not flap. Only an answer from our server turns it on.
 * A request lost just after an answer turns it off only if the probe that follows is lost too.
 */
export class Connection {
  // Metered until the phone says otherwise, so that no download starts on a guess.
  readonly store = createStore<ConnectionState>(() => ({
    isConnected: true,
    isMetered: true,
    isOnline: true,
    isServerAtFault: false,
  }));
  /** The server answers again after any failure, so what failed is worth trying again. */
  readonly cameOnline = new Emitter();
  private hasFailed = false;
  private answeredAtMs = 0;
  private failedAtMs = 0;
  private probeTimer?: ReturnType<typeof setTimeout>;
  private probeDelayMs = FIRST_PROBE_MS;

  constructor(
    device: Pick<Device, "lifecycle" | "network">,
    private readonly api: ApiClient,
  ) {
    api.settled.subscribe((failure) => (failure ? this.onFailure(failure) : this.onAnswer()));
    device.network.watch((network) => this.onNetwork(network));
    device.lifecycle.onForegroundChange((isForeground) => {
      if (isForeground && this.hasFailed) void this.check();
    });
  }

  get isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  /** Asks the server now. Once it resolves, `isOnline` holds the answer. */
  async check(): Promise<void> {
    this.answeredAtMs = 0;
    await this.api.get("/health", healthSchema).catch(() => undefined);
  }

  private onNetwork(network: NetworkState): void {
    this.store.setState({ ...network, isOnline: this.isOnline && network.isConnected });
    this.stopProbing();
    this.probeDelayMs = FIRST_PROBE_MS;
    if (!network.isConnected) this.hasFailed = true;
    if (!network.isConnected || !this.hasFailed) return;
    void this.check();
    // The first request on a network that has only just come up often hangs.
    this.probeLater();
  }

  private onAnswer(): void {
    this.answeredAtMs = Date.now();
    if (!this.hasFailed) return;
    this.hasFailed = false;
    this.stopProbing();
    this.store.setState({ isOnline: true });
    this.cameOnline.emit();
  }

  private onFailure({ code }: ApiError): void {
    this.store.setState({ isServerAtFault: code === "unavailable" });
    const nowMs = Date.now();
    if (nowMs - this.failedAtMs > FORGET_A_FAILURE_MS) this.probeDelayMs = FIRST_PROBE_MS;
    this.failedAtMs = nowMs;
    this.hasFailed = true;
    const { isConnected } = this.store.getState();
    if (isConnected) this.probeLater();
    if (!isConnected || nowMs - this.answeredAtMs > TRUST_AN_ANSWER_MS) {
      this.store.setState({ isOnline: false });
    }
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
  }
}
