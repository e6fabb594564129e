import { Injectable } from "@nestjs/common";
import {
  type AddedRecording,
  dayInName,
  type EditorItem,
  isAudioKind,
  type NewRecording,
} from "@savana/core";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { invalidInput } from "../../http/refusal";
import { ItemsRepository } from "../items/items.repository";
import { ItemsService } from "../items/items.service";
import { Conversions } from "./conversions";
import { draftTitle, readableTag } from "./draftFields";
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
  async add(request: NewRecording): Promise<AddedRecording> {
    const { uploadId, fileName } = request;
    if (!(await this.uploads.isFinished(uploadId))) throw invalidInput({ uploadId: "invalid" });
    // A file that cannot be read still gets its draft, where the conversion says what is wrong.
    const titleTag = await readTitleTag(this.uploads.pathOf(uploadId)).then(
      readableTag,
      () => null,
    );

    const added = await this.database.transaction(async (sql) => {
      const known = await this.repository.lock(sql, uploadId);
      if (known) return { itemId: known.itemId, wasAddedBefore: true };

      if (request.itemId) await this.lockAudioItem(sql, request.itemId);
      const itemId = request.itemId ?? (await this.insertDraft(sql, request, titleTag));
      await this.repository.addAsCurrent(sql, { id: uploadId, itemId, fileName, titleTag });
      await this.conversions.enqueue(sql, { id: uploadId, itemId });
      return { itemId, wasAddedBefore: false };
    });
    this.conversions.wake();
    await this.retitleDraftsSharing(titleTag, fileName);
    return { ...(await this.items.item(added.itemId)), wasAddedBefore: added.wasAddedBefore };
  }

  /** Converts the item's original again, if that failed or its result has been lost. */
  async retry(itemId: string): Promise<EditorItem> {
    const { isFileMissing } = await this.items.item(itemId);
    await this.database.transaction(async (sql) => {
      const failed = await this.repository.reopenFailed(sql, itemId);
      const lost = isFileMissing ? await this.repository.reopenReady(sql, itemId) : [];
      for (const recording of [...failed, ...lost]) await this.conversions.enqueue(sql, recording);
    });
    this.conversions.wake();
    return this.items.item(itemId);
  }

  async dismissFailure(itemId: string): Promise<EditorItem> {
    await this.items.rewrite(itemId, async (item, sql) => {
      if (item.mediaKey) await this.repository.revertFailed(sql, itemId, item.mediaKey);
      return item;
    });
    return this.items.item(itemId);
  }

  private async insertDraft(
    sql: Sql,
    { fileName, kind = "talk" }: NewRecording,
    titleTag: string | null,
  ): Promise<string> {
    const isTagShared = await this.repository.isTagOnOtherFile(sql, titleTag, fileName);
    const title = draftTitle(fileName, titleTag, isTagShared);
    return this.items.insert(sql, { kind, ...title, givenOn: dayInName(fileName) });
  }

  /** The first file of a batch took the tag as its title, before the tag was known to be shared. */
  private async retitleDraftsSharing(titleTag: string | null, fileName: string): Promise<void> {
    for (const draft of await this.repository.otherDraftsTitledByTag(titleTag, fileName)) {
      const title = draftTitle(draft.fileName, titleTag, true);
      if ((title.titleSi ?? title.titleEn) !== titleTag)
        await this.items.update(draft.itemId, title);
    }
  }

  private async lockAudioItem(sql: Sql, itemId: string): Promise<void> {
    const [item] = await this.itemsRepository.lock(sql, [itemId], "item");
    if (!item || !isAudioKind(item.kind)) throw invalidInput({ itemId: "invalid" });
  }
}
