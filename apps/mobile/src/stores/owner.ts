import { type Profile, profileSchema } from "@savana/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { Signal } from "./signal";
import type { StorageArea } from "./storage/storageArea";
import type { StoredValue } from "./storage/storedValue";
import { Turns } from "./turns";

const GUEST = "guest";

/** A release that stores anything differently raises this, and converts older data in `open`. */
const STORAGE_FORMAT = 1;

/** Whose data the app shows: the guest's, or one account's. Families share phones. */
export class Owner {
  /** Sent just before another owner's data is shown: the last moment to save for this one. */
  readonly leaving = new Signal();
  /** Sent once an owner's data is shown: at start, and after each change. */
  readonly opened = new Signal();
  /** How many times an account has left since the app started. */
  readonly signOutCount = createStore<number>(() => 0);
  /** `GUEST`, or an account's id. */
  readonly id: StoredValue<string>;
  /** Null for the guest. */
  readonly profile: StoredValue<Profile | null>;
  /** The account that the guest's data is bound to, from before it moves until all of it has. */
  private readonly heir: StoredValue<Profile | null>;
  private readonly format: StoredValue<number | null>;
  private readonly changes = new Turns();

  constructor(
    private readonly phoneStorage: StorageArea,
    private readonly ownerStorage: StorageArea,
  ) {
    this.id = phoneStorage.value("owner", z.string(), GUEST);
    this.heir = phoneStorage.value("heir", profileSchema.nullable(), null);
    this.format = phoneStorage.value("format", z.int().nullable(), null);
    this.profile = ownerStorage.value("profile", profileSchema.nullable(), null);
  }

  get isGuest(): boolean {
    return this.id.get() === GUEST;
  }

  /** Opens the data of whoever used the app last, finishing a merge that a kill cut short. */
  async open(): Promise<void> {
    if (this.format.get() === null) this.format.set(STORAGE_FORMAT);
    const heir = this.heir.get();
    await this.ownerStorage.open(heir ? GUEST : this.id.get());
    if (heir) await this.changes.take(() => this.moveGuestTo(heir));
    else this.opened.send();
  }

  /** Opens an account's data, with everything that the guest had merged into it. */
  changeToAccount(profile: Profile): Promise<void> {
    return this.changes.take(async () => {
      if (!this.isGuest) throw new Error("Only a guest can sign in.");
      this.heir.set(profile);
      await this.phoneStorage.whenSaved();
      await this.moveGuestTo(profile);
    });
  }

  /** The account's data stays on the phone, unseen, for when it returns. */
  changeToGuest(): Promise<void> {
    return this.changes.take(async () => {
      if (this.isGuest) return;
      await this.ownerStorage.whenWhole();
      const contents = await this.ownerStorage.read(GUEST);
      this.leaving.send();
      this.ownerStorage.show(contents);
      this.heir.set(null);
      this.id.set(GUEST);
      this.signOutCount.setState((count) => count + 1);
      this.announce();
    });
  }

  /**
   * Nothing is awaited from `leaving` to `opened`, so no write falls between two owners. The guest's
   * copy goes only once the account's is saved, and merging it a second time changes nothing.
   */
  private async moveGuestTo(profile: Profile): Promise<void> {
    await this.ownerStorage.whenWhole();
    const contents = await this.ownerStorage.read(profile.id);
    this.leaving.send();
    this.ownerStorage.showMerged(contents);
    this.id.set(profile.id);
    this.profile.set(profile);
    this.announce();
    try {
      await Promise.all([this.ownerStorage.whenSaved(), this.phoneStorage.whenSaved()]);
      await this.ownerStorage.erase(GUEST);
      this.heir.set(null);
    } catch {
      // The phone is full and has said so. The next start merges again.
    }
  }

  private announce(): void {
    this.ownerStorage.announce();
    this.opened.send();
  }
}
