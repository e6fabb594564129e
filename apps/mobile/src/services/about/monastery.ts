import { aboutSchema } from "@savana/core";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";
import { fetchAbout } from "../api/aboutApi";
import type { ApiClient } from "../api/apiClient";

/** How to reach the monastery. Saved replies make way for newer ones, so this is stored by itself. */
export class Monastery {
  /** Null until the server has given one. */
  readonly contactEmail: StoredValue<string | null>;

  constructor(
    private readonly api: ApiClient,
    phoneStorage: StorageArea,
  ) {
    const schema = aboutSchema.shape.contactEmail;
    this.contactEmail = phoneStorage.value("contactEmail", schema, null);
  }

  /** It never fails: offline, the last address known stays. */
  async refresh(): Promise<void> {
    const about = await fetchAbout(this.api).catch(() => null);
    if (about) this.contactEmail.set(about.contactEmail);
  }
}
