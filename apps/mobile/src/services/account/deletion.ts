import { z } from "zod";
import type { Owner } from "../../stores/owner";
import type { Settings } from "../../stores/settings";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import { deleteAccount } from "../api/accountApi";
import type { ApiClient } from "../api/apiClient";
import type { ProfileSync } from "../sync/profileSync";

interface Dependencies {
  api: ApiClient;
  owner: Owner;
  phoneStorage: StorageArea;
  settings: Settings;
}

/**
 * Deletes an account, and erases it from this phone once it has left. The request is written down
 * before it is sent, so that the erasing still happens if the reply is lost or the app is killed.
 */
export class Deletion {
  private readonly accountId: StoredValue<string | null>;

  constructor(
    private readonly deps: Dependencies,
    private readonly profileSync: ProfileSync,
  ) {
    this.accountId = deps.phoneStorage.value("deleting", z.string().nullable(), null);
    // An account that still has a profile was not deleted after all.
    profileSync.received.subscribe(() => this.cancel());
  }

  get isUnderWay(): boolean {
    return this.accountId.get() !== null;
  }

  async request(): Promise<void> {
    const { api, owner } = this.deps;
    // This shows that the sign-in works, so a later refusal means that the account was deleted.
    await this.profileSync.exchange();
    const accountId = owner.id.get();
    this.accountId.set(accountId);
    await deleteAccount(api);
    // Again, because a profile may have arrived meanwhile.
    this.accountId.set(accountId);
  }

  cancel(): void {
    if (this.isUnderWay) this.accountId.set(null);
  }

  async eraseIfLeft(): Promise<void> {
    const { owner, settings } = this.deps;
    const accountId = this.accountId.get();
    if (accountId === null || !owner.isGuest) return;
    settings.setState({ reminderTime: null });
    await owner.storage.erase(accountId);
    this.accountId.set(null);
  }
}
