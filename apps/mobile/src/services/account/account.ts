import type { CodeVerify } from "@savana/core";
import type { i18n as I18n } from "i18next";
import { z } from "zod";
import type { Device } from "../../device/device";
import type { Overlays } from "../../stores/overlays";
import type { Owner } from "../../stores/owner";
import type { Settings } from "../../stores/settings";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import { requestCode, verifyCode } from "../api/accountApi";
import type { ApiClient } from "../api/apiClient";
import type { Player } from "../playback/player";
import type { Sync } from "../sync/sync";
import { Deletion } from "./deletion";
import { forgetTokens, Session, storeTokens } from "./session";

interface Dependencies {
  api: ApiClient;
  device: Pick<Device, "lifecycle" | "secrets">;
  i18n: I18n;
  overlays: Overlays;
  owner: Owner;
  phoneStorage: StorageArea;
  player: Player;
  settings: Settings;
  sync: Sync;
}

/** Signing in and out, and what follows from it. */
export class Account {
  /** True from when the server ends a sign-in until someone signs in again. */
  readonly wasSignedOut: StoredValue<boolean>;
  private readonly deletion: Deletion;
  private session: Session | null = null;
  private waitingAction: (() => void) | null = null;

  constructor(private readonly deps: Dependencies) {
    this.deletion = new Deletion(deps, deps.sync.profile);
    this.wasSignedOut = deps.phoneStorage.value("wasSignedOut", z.boolean(), false);
    deps.api.forbidden.subscribe(() => void this.refreshProfile());
  }

  afterOwnerChange(): void {
    const { api, device, owner } = this.deps;
    const { secrets } = device;
    const { abortSignal } = owner;
    const onLost = (): void => void this.onSessionLost();
    this.session = owner.isGuest
      ? null
      : new Session({ accountId: owner.id.get(), abortSignal, api, secrets, onLost });
    api.credentials = this.session;
    // Also at a first start: an iPhone's keychain outlives the app.
    if (owner.isGuest) void forgetTokens(secrets);
    // If the erasing fails, the next start tries again.
    this.deletion.eraseIfLeft().catch(() => undefined);
  }

  requestCode(email: string): Promise<void> {
    const { api, settings } = this.deps;
    return requestCode(api, { email, language: settings.getState().language });
  }

  async signIn(attempt: CodeVerify): Promise<{ isNewAccount: boolean }> {
    const { api, device, owner } = this.deps;
    const { profile, isNewAccount, ...tokens } = await verifyCode(api, attempt);
    if (!owner.isGuest) throw new Error("Someone else signed in meanwhile.");
    await storeTokens(device.secrets, profile.id, tokens);
    if (isNewAccount) this.deps.sync.profile.queueAllSettings();
    await owner.changeToAccount(profile);
    this.wasSignedOut.set(false);
    return { isNewAccount };
  }

  /** Keeps what a guest was about to do while the sign-in screen is open. */
  holdForSignIn(action: () => void): void {
    this.waitingAction = action;
  }

  /** Does what was held if the person signed in, and drops it if they turned back. */
  releaseHeldAction(): void {
    const action = this.waitingAction;
    this.waitingAction = null;
    if (!this.deps.owner.isGuest) action?.();
  }

  /** Brings `owner.profile` up to date. It never fails: offline, the last one known stays. */
  async refreshProfile(): Promise<void> {
    await this.deps.sync.profile.exchange().catch(() => undefined);
  }

  rename(displayName: string): Promise<void> {
    return this.deps.sync.profile.exchange({ displayName });
  }

  /** Works offline too. What could not be sent stays queued until the account returns. */
  async signOut(): Promise<void> {
    this.deletion.cancel();
    this.deps.player.offer(null);
    await this.deps.sync.sendBeforeLeaving();
    await this.leave();
    // The reminder is the account's, and comes back with it.
    this.deps.settings.setState({ reminderTime: null });
  }

  async delete(): Promise<void> {
    await this.deletion.request();
    await this.leave();
  }

  private async leave(): Promise<void> {
    const { overlays, owner } = this.deps;
    this.session?.end();
    await owner.changeToGuest();
    overlays.withdrawQuestion();
  }

  private async onSessionLost(): Promise<void> {
    const { device, i18n, overlays } = this.deps;
    const wasDeleted = this.deletion.isUnderWay;
    this.wasSignedOut.set(!wasDeleted);
    await this.leave();

    const notice = i18n.t(wasDeleted ? "deleteAccount.done" : "account.signedOutNotice");
    const tell = (): void => overlays.toast(notice);
    if (device.lifecycle.isForeground()) return tell();
    const stopWaiting = device.lifecycle.onForegroundChange((isForeground) => {
      if (!isForeground) return;
      stopWaiting();
      tell();
    });
  }
}
