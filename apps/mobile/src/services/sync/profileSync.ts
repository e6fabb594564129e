import {
  hasLostChange,
  isNeutralName,
  type Profile,
  type ProfileChanges,
  profileChangesSchema,
  type SignInReply,
} from "@savana/core";
import { shallow } from "zustand/vanilla/shallow";
import type { Owner } from "../../stores/owner";
import type { Settings, SettingsState } from "../../stores/settings";
import type { StoredValue } from "../../stores/storage/storedCollection";
import { TaskQueue } from "../../stores/taskQueue";
import { changeProfile, fetchProfile } from "../api/accountApi";
import type { ApiClient } from "../api/apiClient";
import { hasCode, requireSameOwner, signInEnded } from "../api/apiError";

const ACCOUNT_SETTINGS = ["language", "reminderTime", "wifiOnly"] as const;
type AccountSettings = Pick<SettingsState, (typeof ACCOUNT_SETTINGS)[number]>;

function accountSettingsIn({ language, reminderTime, wifiOnly }: AccountSettings): AccountSettings {
  return { language, reminderTime, wifiOnly };
}

/** Keeps `owner.profile` fresh, and the settings that follow an account in step with it. */
export class ProfileSync {
  /** Settings changed on this phone that the server has not confirmed. They win over the profile. */
  readonly unsent: StoredValue<ProfileChanges>;
  // One request at a time, or a slow old profile could undo a newer one.
  private requests = new TaskQueue();

  constructor(
    private readonly api: ApiClient,
    private readonly owner: Owner,
    private readonly settings: Settings,
  ) {
    this.unsent = owner.storage.value(
      "unsentSettings",
      profileChangesSchema,
      {},
      { merge: (accounts, guests) => ({ ...guests, ...accounts }) },
    );
    settings.subscribe((chosen) => this.queueChangedSettings(chosen));
  }

  get unsentCount(): number {
    return Object.keys(this.unsent.get()).length;
  }

  afterOwnerChange(): void {
    this.requests = new TaskQueue();
    this.applySettings();
  }

  /** A new account takes the guest's settings, and one without a reminder takes the guest's. */
  keepGuestSettings({ profile, isNewAccount }: SignInReply): void {
    const chosen = accountSettingsIn(this.settings.getState());
    const { reminderTime } = chosen;
    if (isNewAccount) this.unsent.set(chosen);
    else if (reminderTime && !profile.reminderTime) this.unsent.set({ reminderTime });
  }

  /** Takes a lost account's name and settings, wherever this account still has the defaults. */
  inherit(lost: Profile): void {
    this.settings.setState(({ reminderTime, wifiOnly }) => ({
      reminderTime: reminderTime ?? lost.reminderTime,
      wifiOnly: wifiOnly && lost.wifiOnly,
    }));
    if (!isNeutralName(this.owner.profile.get()?.displayName ?? "")) return;
    // If this fails, the app asks for a name, as it does of any new account.
    this.exchange({ displayName: lost.displayName }).catch(() => undefined);
  }

  /** Sends `changes` and the unsent settings, if there are any, and stores the latest profile. */
  exchange(changes: ProfileChanges = {}): Promise<Profile> {
    const { api, owner } = this;
    const { abortSignal } = owner;
    if (owner.isGuest) return Promise.reject(signInEnded());

    return this.requests.add(async () => {
      requireSameOwner(abortSignal);
      const sent: Record<string, unknown> = { ...this.unsent.get(), ...changes };
      const hasChanges = Object.keys(sent).length > 0;
      const latest = await this.fetchLatest();
      const profile = hasChanges ? await changeProfile(api, sent) : latest;
      requireSameOwner(abortSignal);

      if (!shallow(profile, owner.profile.get())) owner.profile.set(profile);
      const newer = Object.entries(this.unsent.get()).filter(([name, now]) => now !== sent[name]);
      if (hasChanges) this.unsent.set(Object.fromEntries(newer));
      this.applySettings();
      return profile;
    });
  }

  /** The server's profile. If a restore has set it back, this phone's copy is sent again. */
  private async fetchLatest(): Promise<Profile> {
    const fetched = await fetchProfile(this.api);
    const held = this.owner.profile.get();
    if (!held || !hasLostChange(held, fetched)) return fetched;

    const settings = { ...accountSettingsIn(held), changedAt: held.changedAt };
    try {
      return await changeProfile(this.api, { ...settings, displayName: held.displayName });
    } catch (error) {
      if (!hasCode(error, "name_taken")) throw error;
      return changeProfile(this.api, settings);
    }
  }

  private accountSettings(): AccountSettings | null {
    const profile = this.owner.profile.get();
    return profile && accountSettingsIn({ ...profile, ...this.unsent.get() });
  }

  private applySettings(): void {
    const wanted = this.accountSettings();
    if (wanted) this.settings.setState(wanted);
  }

  private queueChangedSettings(chosen: SettingsState): void {
    const known = this.accountSettings();
    for (const name of ACCOUNT_SETTINGS) {
      if (!known || known[name] === chosen[name]) continue;
      this.unsent.set({ ...this.unsent.get(), [name]: chosen[name] });
    }
  }
}
