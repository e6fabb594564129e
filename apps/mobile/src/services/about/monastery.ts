import { aboutSchema } from "@savana/core";
import type { StoredValue } from "../../stores/storage/storedValue";
import { fetchAbout } from "../api/aboutApi";
import type { Foundation } from "../foundation";

/** How to reach the monastery. Saved replies make way for newer ones, so this is stored by itself. */
export class Monastery {
  /** Null until the server has given one. */
  readonly contactEmail: StoredValue<string | null>;

  constructor(private readonly foundation: Foundation) {
    const schema = aboutSchema.shape.contactEmail;
    this.contactEmail = foundation.phoneStorage.value("contactEmail", schema, null);
  }

  /** It never fails: offline, the last address known stays. */
  async refresh(): Promise<void> {
    const about = await fetchAbout(this.foundation.api).catch(() => null);
    if (about) this.contactEmail.set(about.contactEmail);
  }
}
