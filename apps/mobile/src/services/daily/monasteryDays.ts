import { type MonasteryDay, monasteryDaySchema } from "@savana/core";
import { z } from "zod";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import type { ApiClient } from "../api/apiClient";
import { fetchMonasteryDays } from "../api/dailyApi";

export class MonasteryDays {
  /** Past and coming days, in order of their dates. They are the same for every account. */
  readonly all: StoredValue<MonasteryDay[]>;

  constructor(
    private readonly api: ApiClient,
    phoneStorage: StorageArea,
  ) {
    this.all = phoneStorage.value("monasteryDays", z.array(monasteryDaySchema), []);
  }

  async refresh(today: string): Promise<MonasteryDay[]> {
    this.all.set(await fetchMonasteryDays(this.api, today));
    return this.all.get();
  }
}
