import { Injectable } from "@nestjs/common";
import {
  type EditorItem,
  type EditorPage,
  type EditorQuery,
  type EditorSummary,
  isAudioKind,
  type ItemChange,
  type NewItem,
} from "@savana/core";
import { z } from "zod";
import { waitForTurnToChange } from "../../content/searchIndex";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { readCursor, writeCursor } from "../../http/paging";
import { conflict, notFound } from "../../http/refusal";
import { PreviewLinks } from "../previews/previewLinks";
import { requireUnchanged } from "../versions";
import { ItemFiles } from "./itemFiles";
import { ItemListRepository, type WithoutLinks } from "./itemList.repository";
import { ItemsRepository } from "./items.repository";
import { makeRoomInSeries } from "./seriesPositions";
import { applyChange, blankItem, type StoredItem } from "./storedItem";

const offsetSchema = z.int32().min(0);

/** A change of position may move the series' other items, so it runs alone, as a label's does. */
function lockFor(change: ItemChange): "item" | "label" {
  return change.seriesId || change.seriesPosition !== undefined ? "label" : "item";
}

/** Every item of the library, drafts among them. */
@Injectable()
export class ItemsService {
  constructor(
    private readonly database: Database,
    private readonly repository: ItemsRepository,
    private readonly itemList: ItemListRepository,
    private readonly files: ItemFiles,
    private readonly previews: PreviewLinks,
  ) {}

  async list(query: EditorQuery): Promise<EditorPage> {
    const offset = readCursor(query.cursor, offsetSchema) ?? 0;
    const rows = await this.itemList.page(query, offset);
    const total = await this.itemList.count(query);
    const nextOffset = offset + query.limit;
    return {
      items: rows.map((row) => ({ ...row, ...this.linksOf(row) })),
      nextCursor: nextOffset < total ? writeCursor(nextOffset) : null,
      total,
    };
  }

  async item(id: string): Promise<EditorItem> {
    const item = await this.itemList.item(id);
    if (!item) throw notFound();
    return { ...item, ...this.linksOf(item) };
  }

  async create(item: NewItem): Promise<EditorItem> {
    return this.item(await this.database.transaction((sql) => this.insert(sql, item)));
  }

  /** Adds an item as part of a transaction, and returns its id. */
  async insert(sql: Sql, { id, ...change }: NewItem): Promise<string> {
    const blank = blankItem(change.kind, id);
    await waitForTurnToChange(sql, lockFor(change));
    const isNew = await this.repository.insertBlank(sql, blank);
    if (!isNew) throw conflict("exists", "That id is taken.");
    await this.repository.save(sql, [await this.changed(sql, blank, change)]);
    return blank.id;
  }

  async update(id: string, change: ItemChange): Promise<EditorItem> {
    await this.rewrite(id, (item, sql) => this.changed(sql, item, change), lockFor(change));
    return this.item(id);
  }

  setCover(id: string, jpeg: Buffer | null): Promise<void> {
    return this.rewrite(id, (item) => this.files.withCover(item, jpeg));
  }

  /** Listeners' notes and downloads point at an item, so one that they have seen always stays. */
  async delete(id: string): Promise<void> {
    const draft = await this.repository.deleteDraft(id);
    if (draft) return this.files.removeUnused(draft);
    if (!(await this.itemList.item(id))) throw notFound();
    throw conflict("was_published", "An item that has been published can only be unpublished.");
  }

  /** Saves what `rewriter` makes of the locked item, then deletes the files that it no longer uses. */
  async rewrite(
    id: string,
    rewriter: (item: StoredItem, sql: Sql) => Promise<StoredItem>,
    lock: "item" | "label" = "item",
  ): Promise<void> {
    const before = await this.database.transaction(async (sql) => {
      const [item] = await this.repository.lock(sql, [id], lock);
      if (!item) throw notFound();
      await this.repository.save(sql, [await rewriter(item, sql)]);
      return item;
    });
    await this.files.removeUnused(before);
  }

  private async changed(sql: Sql, before: StoredItem, change: ItemChange): Promise<StoredItem> {
    requireUnchanged(before, change.version);
    const item = applyChange(await this.files.withNamedAudio(before, change), change);
    const { id: itemId, seriesId } = item;
    const from = seriesId === before.seriesId ? before.seriesPosition : null;
    const { seriesPosition: to = from } = change;
    const seriesPosition = seriesId
      ? await makeRoomInSeries(sql, { itemId, seriesId, from, to })
      : null;
    return this.files.withBookFile(before, { ...item, seriesPosition });
  }

  private linksOf(
    item: WithoutLinks<EditorSummary>,
  ): Pick<EditorSummary, "audioUrl" | "coverUrl" | "isFileMissing"> {
    const audioKey = isAudioKind(item.kind) ? item.mediaKey : null;
    return {
      audioUrl: audioKey && this.previews.linkTo(audioKey),
      coverUrl: item.coverKey && this.previews.linkTo(item.coverKey),
      isFileMissing: this.files.isMissing(item.mediaKey),
    };
  }
}
