import { hasLostChange, type Profile, profileSchema } from "@savana/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { CachedStorage } from "./storage/cachedStorage";
import { StorageArea } from "./storage/storageArea";
import type { StoredValue } from "./storage/storedCollection";
import { TaskQueue } from "./taskQueue";

const GUEST = "guest";

interface OwnerChangeHooks {
  /** The last moment to save for the owner who is leaving. */
  beforeOwnerChange(): void;
  /** Also called at start, for the first owner. */
  afterOwnerChange(): void;
}

/** Whose data the app shows: the guest's, or one account's. Families share phones. */
export class Owner {
  readonly storage: StorageArea;
  /** `GUEST`, or an account's id. */
  readonly id: StoredValue<string>;
  /** Null for the guest. */
  readonly profile: StoredValue<Profile | null>;
  /** How many times an account has left since the app started. */
  readonly signOutCount = createStore<number>(() => 0);
  /** The account that the guest's data is moving into, until all of it has. */
  private readonly mergeTarget: StoredValue<Profile | null>;
  private readonly changes = new TaskQueue();
  private abortController = new AbortController();

  constructor(
    storage: CachedStorage,
    phoneStorage: StorageArea,
    private readonly hooks: OwnerChangeHooks,
  ) {
    this.id = phoneStorage.value("owner", z.string(), GUEST);
    this.mergeTarget = phoneStorage.value("mergeTarget", profileSchema.nullable(), null);
    this.storage = new StorageArea(storage, this.mergeTarget.get() ? GUEST : this.id.get());
    this.profile = this.storage.value("profile", profileSchema.nullable(), null);
  }

  get isGuest(): boolean {
    return this.id.get() === GUEST;
  }

  /** Aborted when the owner changes. Take it before awaiting, and drop the result if it was. */
  get abortSignal(): AbortSignal {
    return this.abortController.signal;
  }

  /** The signed-out accounts whose data is still on this phone. */
  otherAccounts(): Profile[] {
    return this.storage.valuesOfOthers("profile", profileSchema);
  }

  /** Starts work for whoever used the app last, first finishing a merge that a kill cut short. */
  start(): void {
    const mergeTarget = this.mergeTarget.get();
    if (!mergeTarget) return this.hooks.afterOwnerChange();
    this.mergeGuestInto(mergeTarget);
    void this.changes.add(() => this.eraseMergedGuest());
  }

  /** Opens an account's data, with everything that the guest had merged into it. */
  changeToAccount(profile: Profile): Promise<void> {
    return this.changes.add(async () => {
      if (!this.isGuest) throw new Error("Only a guest can sign in.");
      this.mergeTarget.set(profile);
      await this.storage.whenSaved();
      this.mergeGuestInto(profile);
      await this.eraseMergedGuest();
    });
  }

  /** The account's data stays on the phone, unseen, for when it returns. */
  changeToGuest(): Promise<void> {
    return this.changes.add(async () => {
      if (this.isGuest) return;
      this.change(() => {
        this.mergeTarget.set(null);
        this.id.set(GUEST);
        this.storage.switchTo(GUEST);
        this.signOutCount.setState((count) => count + 1);
      });
    });
  }

  private mergeGuestInto(profile: Profile): void {
    this.change(() => {
      this.id.set(profile.id);
      this.storage.mergeInto(profile.id);
      const held = this.profile.get();
      if (!held || !hasLostChange(held, profile)) this.profile.set(profile);
    });
  }

  /** Nothing is awaited here, so no write can fall between two owners. */
  private change(switchData: () => void): void {
    this.hooks.beforeOwnerChange();
    this.abortController.abort();
    this.abortController = new AbortController();
    switchData();
    this.hooks.afterOwnerChange();
  }

  /** The guest's copy goes only once the account's is saved. Merging it twice changes nothing. */
  private async eraseMergedGuest(): Promise<void> {
    try {
      await this.storage.whenSaved();
      await this.storage.erase(GUEST);
      this.mergeTarget.set(null);
    } catch {
      // The phone is full and has said so. The next start merges again.
    }
  }
}
