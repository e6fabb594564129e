import { Injectable } from "@nestjs/common";
import {
  type EditorItem,
  type EditorQuery,
  type EditorSummary,
  idSchema,
  instantSchema,
  isAudioKind,
  type ItemChange,
  type NewItem,
  type Page,
  searchTerms,
} from "@savana/core";
import { z } from "zod";
import { Database } from "../../database/database";
import type { Sql } from "../../database/sql";
import { readCursor, toPage } from "../../http/paging";
import { conflict, invalidInput, notFound } from "../../http/refusal";
import { PreviewLinks } from "../previews/previewLinks";
import { requireUnchanged } from "../versions";
import { ItemFiles } from "./itemFiles";
import { ItemsRepository, type WithoutLinks } from "./items.repository";
import { applyChange, blankItem, type StoredItem } from "./storedItem";

const cursorSchema = z.tuple([instantSchema, idSchema]);

/** Every item of the library, drafts among them. */
@Injectable()
export class ItemsService {
  constructor(
    private readonly database: Database,
    private readonly repository: ItemsRepository,
    private readonly files: ItemFiles,
    private readonly previews: PreviewLinks,
  ) {}

  async list(query: EditorQuery): Promise<Page<EditorSummary>> {
    const terms = searchTerms(query.q ?? "");
    if (query.q && terms.length === 0) return { items: [], nextCursor: null };

    const rows = await this.repository.list(query, terms, readCursor(query.cursor, cursorSchema));
    const items = rows.map((row) => ({ ...row, ...this.linksOf(row) }));
    return toPage(items, query.limit, (item) => [item.createdAt, item.id]);
  }

  async item(id: string): Promise<EditorItem> {
    const item = await this.repository.item(id);
    if (!item) throw notFound();
    return { ...item, ...this.linksOf(item) };
  }

  async create(item: NewItem): Promise<EditorItem> {
    return this.item(await this.database.transaction((sql) => this.insert(sql, item)));
  }

  /** Adds an item as part of a transaction, and returns its id. */
  async insert(sql: Sql, { id, ...change }: NewItem): Promise<string> {
    const blank = blankItem(change.kind, id);
    if (!(await this.repository.insert(sql, blank))) throw conflict("exists", "That id is taken.");
    await this.repository.save(sql, await this.changed(sql, blank, change));
    return blank.id;
  }

  async update(id: string, change: ItemChange): Promise<EditorItem> {
    await this.rewrite(id, (item, sql) => {
      requireUnchanged(item, change.version);
      return this.changed(sql, item, change);
    });
    return this.item(id);
  }

  setCover(id: string, jpeg: Buffer | null): Promise<void> {
    return this.rewrite(id, (item) => this.files.withCover(item, jpeg));
  }

  /** Listeners' notes and downloads point at an item, so one that they have seen always stays. */
  async delete(id: string): Promise<void> {
    const draft = await this.repository.deleteDraft(id);
    if (draft) return this.files.removeUnused(draft);
    if (!(await this.repository.item(id))) throw notFound();
    throw conflict("was_published", "An item that has been published can only be unpublished.");
  }

  /** Saves what `rewriter` makes of the locked item, then deletes the files that it let go of. */
  async rewrite(
    id: string,
    rewriter: (item: StoredItem, sql: Sql) => Promise<StoredItem>,
  ): Promise<void> {
    const before = await this.database.transaction(async (sql) => {
      const item = await this.repository.lock(sql, id);
      if (!item) throw notFound();
      await this.repository.save(sql, await rewriter(item, sql));
      return item;
    });
    await this.files.removeUnused(before);
  }

  private async changed(sql: Sql, before: StoredItem, change: ItemChange): Promise<StoredItem> {
    const item = applyChange(await this.files.withNamedAudio(before, change), change);
    const isSameSeries = item.seriesId === before.seriesId;
    const wanted = isSameSeries ? item.seriesPosition : change.seriesPosition;
    const seriesPosition = await this.placeInSeries(sql, item, wanted);
    return this.files.withBookFile(before, { ...item, seriesPosition });
  }

  private async placeInSeries(
    sql: Sql,
    item: StoredItem,
    wanted?: number | null,
  ): Promise<number | null> {
    if (item.seriesId === null) return null;
    const end = await this.repository.endOfSeries(sql, item.seriesId, item.id);
    if (end === undefined) throw invalidInput({ seriesId: "invalid" });
    return wanted ?? end;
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
