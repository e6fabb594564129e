import { CODE_LIFETIME_MINUTES } from "@savana/core";
import { z } from "zod";
import type { Settings } from "../../stores/settings";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import { requestCode } from "../api/accountApi";
import type { ApiClient } from "../api/apiClient";

const sentCodeSchema = z.object({ email: z.string(), sentAtMs: z.number() });
export type SentCode = z.infer<typeof sentCodeSchema>;

/** Asks for sign-in codes. */
export class CodeRequests {
  /** The code to be entered. It is stored because the app is often killed while the mail is read. */
  readonly pending: StoredValue<SentCode | null>;
  private sending: Promise<SentCode> | null = null;

  constructor(
    private readonly api: ApiClient,
    private readonly settings: Settings,
    phoneStorage: StorageArea,
  ) {
    this.pending = phoneStorage.value("pendingCode", sentCodeSchema.nullable(), null);
    const sent = this.pending.get();
    if (sent && Date.now() - sent.sentAtMs > CODE_LIFETIME_MINUTES * 60_000) this.pending.set(null);
  }

  /** The two taps of a double tap share one request. */
  send(email: string): Promise<SentCode> {
    return (this.sending ??= this.request(email).finally(() => (this.sending = null)));
  }

  private async request(email: string): Promise<SentCode> {
    await requestCode(this.api, { email, language: this.settings.getState().language });
    const sent = { email, sentAtMs: Date.now() };
    this.pending.set(sent);
    return sent;
  }
}
