import { Injectable } from "@nestjs/common";
import { type EditorItem, isAudioKind, type NewRecording } from "@savana/core";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { invalidInput } from "../../http/refusal";
import { ItemsRepository } from "../items/items.repository";
import { ItemsService } from "../items/items.service";
import { Conversions } from "./conversions";
import { draftFields } from "./draftFields";
import { readTitleTag } from "./ffmpeg";
import { RecordingsRepository } from "./recordings.repository";
import { Uploads } from "./uploads";

@Injectable()
export class RecordingsService {
  constructor(
    private readonly database: Database,
    private readonly repository: RecordingsRepository,
    private readonly itemsRepository: ItemsRepository,
    private readonly items: ItemsService,
    private readonly uploads: Uploads,
    private readonly conversions: Conversions,
  ) {}

  /** Sent twice for one upload, it gives the same item, so a lost reply makes no second draft. */
  async add({ uploadId, fileName, itemId, kind = "talk" }: NewRecording): Promise<EditorItem> {
    if (!(await this.uploads.isFinished(uploadId))) throw invalidInput({ uploadId: "invalid" });
    // A file that cannot be read still gets its draft, where the conversion says what is wrong.
    const titleTag = await readTitleTag(this.uploads.pathOf(uploadId)).catch(() => undefined);

    const ownerId = await this.database.transaction(async (sql) => {
      const known = await this.repository.lock(sql, uploadId);
      if (known) return known.itemId;

      if (itemId) await this.lockAudioItem(sql, itemId);
      const draft = { kind, ...draftFields(fileName, titleTag) };
      const recording = { id: uploadId, itemId: itemId ?? (await this.items.insert(sql, draft)) };
      await this.repository.addAsCurrent(sql, recording, fileName);
      await this.conversions.enqueue(sql, recording);
      return recording.itemId;
    });
    this.conversions.wake();
    return this.items.item(ownerId);
  }

  async retry(itemId: string): Promise<EditorItem> {
    await this.database.transaction(async (sql) => {
      for (const recording of await this.repository.reopenFailed(sql, itemId)) {
        await this.conversions.enqueue(sql, recording);
      }
    });
    this.conversions.wake();
    return this.items.item(itemId);
  }

  private async lockAudioItem(sql: Sql, itemId: string): Promise<void> {
    const item = await this.itemsRepository.lock(sql, itemId);
    if (!item || !isAudioKind(item.kind)) throw invalidInput({ itemId: "invalid" });
  }
}
