import { type Profile, profileSchema } from "@savana/core";
import { z } from "zod";
import { Signal } from "./signal";
import type { StorageArea } from "./storage/storageArea";
import type { StoredValue } from "./storage/storedValue";

export const GUEST = "guest";

/** Whose data the app shows: the guest's, or one account's. Families share phones. */
export class Owner {
  /** Sent before another owner's data is opened: the last moment to save for this one. */
  readonly leaving = new Signal();
  /** Sent once an owner's data has been read: at start, and after each change. */
  readonly opened = new Signal();
  /** `GUEST`, or an account's id. */
  readonly id: StoredValue<string>;
  /** Null for the guest. */
  readonly profile: StoredValue<Profile | null>;

  constructor(
    phoneStorage: StorageArea,
    private readonly ownerStorage: StorageArea,
  ) {
    this.id = phoneStorage.value("owner", z.string(), GUEST);
    this.profile = ownerStorage.value("profile", profileSchema.nullable(), null);
  }

  get isGuest(): boolean {
    return this.id.get() === GUEST;
  }

  async open(ownerId = this.id.get()): Promise<void> {
    if (ownerId !== this.id.get()) this.leaving.send();
    await this.ownerStorage.open(ownerId);
    this.id.set(ownerId);
    this.opened.send();
  }
}
