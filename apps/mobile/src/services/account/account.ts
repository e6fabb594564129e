import type { CodeVerify } from "@savana/core";
import { z } from "zod";
import type { StoredValue } from "../../stores/storage/storedValue";
import { requestCode, verifyCode } from "../api/accountApi";
import type { Foundation } from "../foundation";
import type { Playback } from "../playback/playback";
import { resetPersonalQueries } from "../queries/personalQueries";
import { ProfileSync } from "../sync/profileSync";
import { Sync } from "../sync/sync";
import { Deletion } from "./deletion";
import { forgetTokens, Session, storeTokens } from "./session";

/** Signing in and out, and what follows from it. */
export class Account {
  readonly sync: Sync;
  /** True from when the server ends a sign-in until someone signs in again. */
  readonly wasSignedOut: StoredValue<boolean>;
  private readonly profileSync: ProfileSync;
  private readonly deletion: Deletion;
  private session: Session | null = null;
  private waitingAction: (() => void) | null = null;

  constructor(
    private readonly foundation: Foundation,
    private readonly playback: Playback,
  ) {
    const { api, owner, phoneStorage } = foundation;
    // First, so that whatever starts on `opened` after this is sent as the new owner.
    owner.opened.subscribe(() => this.onOwnerOpened());
    this.profileSync = new ProfileSync(foundation);
    this.sync = new Sync(foundation, playback.player, this.profileSync);
    this.deletion = new Deletion(foundation, this.profileSync);
    this.wasSignedOut = phoneStorage.value("wasSignedOut", z.boolean(), false);
    api.forbidden.subscribe(() => void this.refreshProfile());
  }

  requestCode(email: string): Promise<void> {
    const { api, settings } = this.foundation;
    return requestCode(api, { email, language: settings.language.get() });
  }

  async signIn(attempt: CodeVerify): Promise<{ isNewAccount: boolean }> {
    const { api, device, owner } = this.foundation;
    const { profile, isNewAccount, ...tokens } = await verifyCode(api, attempt);
    if (!owner.isGuest) throw new Error("Someone else signed in meanwhile.");
    await storeTokens(device.secrets, profile.id, tokens);
    if (isNewAccount) this.profileSync.queueAllSettings();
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
    if (!this.foundation.owner.isGuest) action?.();
  }

  /** Brings `owner.profile` up to date. It never fails: offline, the last one known stays. */
  async refreshProfile(): Promise<void> {
    await this.profileSync.exchange().catch(() => undefined);
  }

  rename(displayName: string): Promise<void> {
    return this.profileSync.exchange({ displayName });
  }

  /** Works offline too. What could not be sent stays queued until the account returns. */
  async signOut(): Promise<void> {
    this.deletion.callOff();
    this.playback.player.offer(null);
    await this.sync.sendBeforeLeaving();
    await this.leave();
    // The reminder is the account's, and comes back with it.
    this.foundation.settings.reminderTime.set(null);
  }

  async delete(): Promise<void> {
    await this.deletion.request();
    await this.leave();
  }

  private async leave(): Promise<void> {
    const { overlays, owner } = this.foundation;
    this.session?.end();
    await owner.changeToGuest();
    overlays.withdrawQuestion();
  }

  private onOwnerOpened(): void {
    const { api, device, owner, queryClient } = this.foundation;
    const { secrets } = device;
    const onLost = (): void => void this.onSessionLost();
    this.session = owner.isGuest
      ? null
      : new Session({ accountId: owner.id.get(), api, secrets, onLost });
    api.callAs(this.session);
    // Also at a first start: an iPhone's keychain outlives the app.
    if (owner.isGuest) void forgetTokens(secrets);
    resetPersonalQueries(queryClient);
  }

  private async onSessionLost(): Promise<void> {
    const { device, i18n, overlays } = this.foundation;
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

export function createAccount(foundation: Foundation, playback: Playback): Account {
  return new Account(foundation, playback);
}
