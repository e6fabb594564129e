import type { Lifecycle } from "../../device/device";
import type { Owner } from "../../stores/owner";
import { TaskQueue } from "../../stores/taskQueue";
import { findDeletedAccounts } from "../api/accountApi";
import type { ApiClient } from "../api/apiClient";
import { requireSameOwner } from "../api/apiError";
import type { Connection } from "../connection";
import type { Sync } from "../sync/sync";

interface Dependencies {
  api: ApiClient;
  connection: Connection;
  lifecycle: Lifecycle;
  owner: Owner;
  sync: Sync;
}

/** Looks after the data that accounts have left on this phone. */
export class SignedOutAccounts {
  private readonly checks = new TaskQueue();

  constructor(
    private readonly deps: Dependencies,
    private readonly onDeleted: () => void,
  ) {
    deps.connection.cameOnline.subscribe(() => void this.check());
    deps.lifecycle.onForegroundChange((isForeground) => isForeground && void this.check());
  }

  /** Erases those that have been deleted. It never fails: the next check tries again. */
  check(): Promise<void> {
    return this.checks.add(() => this.askServer()).catch(() => undefined);
  }

  private async askServer(): Promise<void> {
    const { api, owner, sync } = this.deps;
    const { abortSignal } = owner;
    const accounts = owner.otherAccounts();
    if (accounts.length === 0) return;
    const deletedIds = await findDeletedAccounts(api, accounts);

    // Read again, because a deletion made on this phone may have erased one meanwhile.
    for (const account of owner.otherAccounts()) {
      requireSameOwner(abortSignal);
      if (deletedIds.includes(account.id)) {
        await owner.storage.erase(account.id);
        this.onDeleted();
      } else if (account.email === owner.profile.get()?.email) {
        // The server was restored from a backup older than that account, so its owner joined again.
        sync.profile.inherit(account);
        await owner.storage.takeOver(account.id);
        void sync.now();
      }
    }
  }
}
