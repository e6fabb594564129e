import type { CodeVerify, Profile } from "@savana/core";
import type { i18n as I18n } from "i18next";
import { z } from "zod";
import type { Lifecycle, Secrets } from "../../device/device";
import type { Overlays } from "../../stores/overlays";
import type { Owner } from "../../stores/owner";
import { DEFAULT_SETTINGS, type Settings } from "../../stores/settings";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import { deleteAccount, findDeletedAccounts, verifyCode } from "../api/accountApi";
import type { ApiClient } from "../api/apiClient";
import { ApiError, hasStatus } from "../api/apiError";
import type { Connection } from "../connection";
import type { Player } from "../playback/player";
import type { Sync } from "../sync/sync";
import { CodeRequests } from "./codeRequests";
import { forgetTokens, Session, storeTokens } from "./session";
import { SignedOutAccounts } from "./signedOutAccounts";

interface Dependencies {
  api: ApiClient;
  connection: Connection;
  i18n: I18n;
  lifecycle: Lifecycle;
  overlays: Overlays;
  owner: Owner;
  phoneStorage: StorageArea;
  player: Player;
  secrets: Secrets;
  settings: Settings;
  sync: Sync;
}

/** Signing in and out, and what follows from it. */
export class Account {
  /** True from when the server ends a sign-in until someone signs in again. */
  readonly wasSignedOut: StoredValue<boolean>;
  /** True from when this phone learns of a deletion until someone signs in again. */
  readonly wasDeleted: StoredValue<boolean>;
  readonly codes: CodeRequests;
  private readonly signedOutAccounts: SignedOutAccounts;
  private session: Session | null = null;
  private waitingAction: (() => void) | null = null;

  constructor(private readonly deps: Dependencies) {
    this.codes = new CodeRequests(deps.api, deps.settings, deps.phoneStorage);
    this.signedOutAccounts = new SignedOutAccounts(deps, () => this.onDeletedElsewhere());
    this.wasDeleted = deps.phoneStorage.value("wasDeleted", z.boolean(), false);
    this.wasSignedOut = deps.phoneStorage.value("wasSignedOut", z.boolean(), false);
    deps.api.forbidden.subscribe(() => void this.refreshProfile());
  }

  afterOwnerChange(): void {
    const { api, owner, secrets } = this.deps;
    const { abortSignal } = owner;
    const onLost = (): void => void this.onSessionLost();
    this.session = owner.isGuest
      ? null
      : new Session({ accountId: owner.id.get(), abortSignal, api, secrets, onLost });
    api.credentials = this.session;
    // Also at a first start: an iPhone's keychain outlives the app.
    if (owner.isGuest) void forgetTokens(secrets);
    void this.signedOutAccounts.check();
  }

  async signIn(attempt: CodeVerify): Promise<{ isNewAccount: boolean }> {
    const { api, owner, secrets, sync } = this.deps;
    const reply = await verifyCode(api, attempt);
    if (!owner.isGuest) throw new Error("Someone else signed in meanwhile.");
    await storeTokens(secrets, reply.profile.id, reply);
    this.codes.pending.set(null);
    sync.profile.keepGuestSettings(reply);
    await owner.changeToAccount(reply.profile);
    this.wasSignedOut.set(false);
    this.wasDeleted.set(false);
    return { isNewAccount: reply.isNewAccount };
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

  async rename(displayName: string): Promise<void> {
    await this.deps.sync.profile.exchange({ displayName });
  }

  /** Works offline too. What could not be sent stays queued until the account returns. */
  async signOut(): Promise<void> {
    this.deps.player.stop();
    await this.deps.sync.sendBeforeLeaving();
    await this.leave();
  }

  async delete(): Promise<void> {
    const { api, owner, sync } = this.deps;
    // With no connection this fails before anything is sent, so the outcome is not in doubt.
    const profile = await sync.profile.exchange();
    try {
      await deleteAccount(api);
    } catch (error) {
      if (!hasStatus(error, null)) throw error;
      await this.requireDeleted(profile);
    }
    await this.leave();
    await owner.storage.erase(profile.id);
  }

  /** A deletion that got no reply may still be under way, so it is never reported as failed. */
  private async requireDeleted(profile: Profile): Promise<void> {
    const deletedIds = await findDeletedAccounts(this.deps.api, [profile]).catch(() => []);
    if (deletedIds.length > 0) return;
    throw new ApiError(null, { code: "deletion_unconfirmed", message: "No reply came." });
  }

  private async leave(): Promise<void> {
    const { overlays, owner, settings } = this.deps;
    this.session?.end();
    await owner.changeToGuest();
    overlays.withdrawQuestion();
    // These were the choice of the person who has left. The app's language stays.
    const { reminderTime, saveData, spokenLanguage, wifiOnly } = DEFAULT_SETTINGS;
    settings.setState({ reminderTime, saveData, spokenLanguage, wifiOnly });
  }

  private async onSessionLost(): Promise<void> {
    this.wasSignedOut.set(true);
    await this.leave();
    await this.signedOutAccounts.check();
    if (this.wasSignedOut.get())
      this.toastInForeground(this.deps.i18n.t("account.signedOutNotice"));
  }

  private onDeletedElsewhere(): void {
    const { i18n, owner } = this.deps;
    this.wasSignedOut.set(false);
    this.wasDeleted.set(owner.isGuest);
    this.toastInForeground(i18n.t("account.deletedMessage"));
  }

  private toastInForeground(message: string): void {
    const { lifecycle, overlays } = this.deps;
    if (lifecycle.isForeground()) return overlays.toast(message);
    const stopWaiting = lifecycle.onForegroundChange((isForeground) => {
      if (!isForeground) return;
      stopWaiting();
      overlays.toast(message);
    });
  }
}
