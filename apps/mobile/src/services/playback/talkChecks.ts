import type { ContentItem, ContentSummary } from "@savana/core";
import type { QueryClient } from "@tanstack/react-query";
import type { i18n as I18n } from "i18next";
import { z } from "zod";
import type { Overlays } from "../../stores/overlays";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredCollection } from "../../stores/storage/storedCollection";
import type { SyncedRecords } from "../../stores/syncedRecords";
import type { ApiClient } from "../api/apiClient";
import { hasStatus } from "../api/apiError";
import { fetchContentItem, fetchItemsById } from "../api/contentApi";
import type { Downloads } from "../downloads/downloads";
import { withDownloadedMedia } from "../downloads/downloadsState";
import type { Player } from "./player";
import { isSounding } from "./playerState";
import type { RecentTalks } from "./recentTalks";
import type { UpNext } from "./upNext";

const RECHECK_SPACING_MS = 5000;

interface Dependencies {
  api: ApiClient;
  downloads: Downloads;
  i18n: I18n;
  overlays: Overlays;
  phoneStorage: StorageArea;
  player: Player;
  queryClient: QueryClient;
  recentTalks: RecentTalks;
  states: SyncedRecords<"playbackStates">;
  upNext: UpNext;
}

/** Keeps the talks that the phone remembers in step with what editors change, remove and restore. */
export class TalkChecks {
  /** When the server last answered 404 for each talk. */
  readonly unpublished: StoredCollection<number>;
  private recheckedAtMs = 0;

  constructor(private readonly deps: Dependencies) {
    this.unpublished = deps.phoneStorage.collection("unpublishedTalks", z.number());
    // An editor may have replaced the audio, and then the address that was playing is gone.
    deps.player.store.subscribe(({ item, status }, before) => {
      if (item && status === "failed" && before.status !== "failed") void this.check(item.id);
    });
    deps.queryClient.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === "updated" && event.action.type === "success";
      if (hasNewData && event.query.queryKey[0] === "content") void this.recheckUnpublished();
    });
  }

  /** False if the server gave no answer. */
  async check(itemId: string): Promise<boolean> {
    try {
      this.notePublished(await fetchContentItem(this.deps.api, itemId));
    } catch (error) {
      if (!hasStatus(error, 404)) return false;
      this.noteUnpublished(itemId);
    }
    return true;
  }

  /** Asks for many talks at once. Undefined if the server gave no answer. */
  async fetchPublished(itemIds: string[]): Promise<ContentSummary[] | undefined> {
    const items = await fetchItemsById(this.deps.api, itemIds).catch(() => undefined);
    for (const itemId of itemIds) {
      if (items?.every(({ id }) => id !== itemId)) this.noteUnpublished(itemId);
    }
    return items;
  }

  isUnpublished(itemId: string): boolean {
    return this.unpublished.get(itemId) !== undefined;
  }

  notePublished(latest: ContentItem): void {
    const { downloads, player, recentTalks, upNext } = this.deps;
    const item = withDownloadedMedia(downloads.state, latest);
    this.unpublished.remove([item.id]);
    downloads.refresh(latest);
    if (this.withdrawnDownloadIds().includes(item.id)) downloads.retry([item]);
    recentTalks.update(item);
    upNext.update(item);
    player.refreshDetails(item);
  }

  noteUnpublished(itemId: string): void {
    const { downloads, i18n, overlays, player, upNext } = this.deps;
    this.unpublished.put(itemId, Date.now());
    if (downloads.isDownloaded(itemId)) return;
    upNext.remove(itemId);
    const { item, status } = player.state;
    if (item?.id !== itemId || isSounding(status)) return;
    if (status === "failed") overlays.toast(i18n.t("errors.not_found"));
    player.putAway();
  }

  /** Runs whenever the library is refreshed, because a talk may be taken down only to be mended. */
  private async recheckUnpublished(): Promise<void> {
    const begunIds = Object.keys(this.unpublished.store.getState()).filter(
      (itemId) => this.deps.states.get(itemId) !== undefined,
    );
    const itemIds = [...new Set([...begunIds, ...this.withdrawnDownloadIds()])];
    const isTooSoon = Math.abs(Date.now() - this.recheckedAtMs) < RECHECK_SPACING_MS;
    if (itemIds.length === 0 || isTooSoon) return;
    this.recheckedAtMs = Date.now();
    for (const { id } of (await this.fetchPublished(itemIds)) ?? []) void this.check(id);
  }

  private withdrawnDownloadIds(): string[] {
    const { queued } = this.deps.downloads.state;
    return queued.filter(({ status }) => status === "withdrawn").map(({ item }) => item.id);
  }
}
