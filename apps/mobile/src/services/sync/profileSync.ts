import { type ProfileChanges, profileChangesSchema } from "@savana/core";
import { Signal } from "../../stores/signal";
import type { StoredValue } from "../../stores/storage/storedValue";
import { Turns } from "../../stores/turns";
import { changeProfile, fetchProfile } from "../api/accountApi";
import { signInEnded } from "../api/apiError";
import type { Foundation } from "../foundation";

const FOLLOWING_SETTINGS = ["language", "reminderTime", "wifiOnly"] as const;

/** Keeps `owner.profile` fresh, and the settings that follow an account in step with it. */
export class ProfileSync {
  /** Settings changed on this phone that the server has not confirmed. They win over the profile. */
  readonly unsent: StoredValue<ProfileChanges>;
  /** Sent each time the server answers with the profile. */
  readonly received = new Signal();
  // One request at a time, or a slow old profile could undo a newer one.
  private requests = new Turns();

  constructor(private readonly foundation: Foundation) {
    const { owner, ownerStorage, settings } = foundation;
    this.unsent = ownerStorage.value("unsentSettings", profileChangesSchema, {});
    owner.opened.subscribe(() => {
      this.requests = new Turns();
      this.applySettings();
    });
    for (const name of FOLLOWING_SETTINGS) {
      settings[name].store.subscribe(() => this.onSettingChanged(name));
    }
  }

  get unsentCount(): number {
    return Object.keys(this.unsent.get()).length;
  }

  /** A new account starts with the settings that its guest chose. */
  queueAllSettings(): void {
    const { settings } = this.foundation;
    this.unsent.set(
      Object.fromEntries(FOLLOWING_SETTINGS.map((name) => [name, settings[name].get()])),
    );
  }

  /** Sends `changes` and the unsent settings, if there are any, and takes in the latest profile. */
  exchange(changes: ProfileChanges = {}): Promise<void> {
    const { api, owner } = this.foundation;
    const accountId = owner.id.get();
    const requireSameAccount = (): void => {
      if (owner.isGuest || owner.id.get() !== accountId) throw signInEnded();
    };

    return this.requests.take(async () => {
      requireSameAccount();
      const sent: Record<string, unknown> = { ...this.unsent.get(), ...changes };
      const hasChanges = Object.keys(sent).length > 0;
      const profile = await (hasChanges ? changeProfile(api, sent) : fetchProfile(api));
      requireSameAccount();

      if (JSON.stringify(profile) !== JSON.stringify(owner.profile.get())) {
        owner.profile.set(profile);
      }
      const newer = Object.entries(this.unsent.get()).filter(([name, now]) => now !== sent[name]);
      if (hasChanges) this.unsent.set(Object.fromEntries(newer));
      this.applySettings();
      this.received.send();
    });
  }

  private accountSettings(): Required<ProfileChanges> | null {
    const profile = this.foundation.owner.profile.get();
    return profile && { ...profile, ...this.unsent.get() };
  }

  private applySettings(): void {
    const { settings } = this.foundation;
    const wanted = this.accountSettings();
    if (!wanted) return;
    settings.language.set(wanted.language);
    settings.reminderTime.set(wanted.reminderTime);
    settings.wifiOnly.set(wanted.wifiOnly);
  }

  private onSettingChanged(name: (typeof FOLLOWING_SETTINGS)[number]): void {
    const chosen = this.foundation.settings[name].get();
    const known = this.accountSettings();
    if (known && known[name] !== chosen) this.unsent.set({ ...this.unsent.get(), [name]: chosen });
  }
}
