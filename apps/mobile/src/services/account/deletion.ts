import { z } from "zod";
import type { StoredValue } from "../../stores/storage/storedValue";
import { deleteAccount } from "../api/accountApi";
import type { Foundation } from "../foundation";
import type { ProfileSync } from "../sync/profileSync";

/**
 * Deletes an account, and erases it from this phone once it has left. The request is written down
 * before it is sent, so that the erasing still happens if the reply is lost or the app is killed.
 */
export class Deletion {
  private readonly accountId: StoredValue<string | null>;

  constructor(
    private readonly foundation: Foundation,
    private readonly profileSync: ProfileSync,
  ) {
    const { owner, phoneStorage } = foundation;
    this.accountId = phoneStorage.value("deleting", z.string().nullable(), null);
    // An account that still has a profile was not deleted after all.
    profileSync.received.subscribe(() => this.callOff());
    // If the erasing fails, the next start tries again.
    owner.opened.subscribe(() => void this.eraseIfLeft().catch(() => undefined));
  }

  get isUnderWay(): boolean {
    return this.accountId.get() !== null;
  }

  async request(): Promise<void> {
    const { api, owner } = this.foundation;
    // This shows that the sign-in works, so a later refusal means that the account was deleted.
    await this.profileSync.exchange();
    const accountId = owner.id.get();
    this.accountId.set(accountId);
    await deleteAccount(api);
    // Again, because a profile may have arrived meanwhile.
    this.accountId.set(accountId);
  }

  callOff(): void {
    if (this.isUnderWay) this.accountId.set(null);
  }

  private async eraseIfLeft(): Promise<void> {
    const { owner, ownerStorage, settings } = this.foundation;
    const accountId = this.accountId.get();
    if (accountId === null || !owner.isGuest) return;
    settings.reminderTime.set(null);
    await ownerStorage.erase(accountId);
    this.accountId.set(null);
  }
}
