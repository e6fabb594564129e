import { type ContentSummary, partAfter, type Series } from "@savana/core";
import { type QueryClient, QueryObserver, type QueryObserverOptions } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";
import type { ApiClient } from "../api/apiClient";
import type { Connection } from "../connection";
import type { Downloads } from "../downloads/downloads";
import { downloadedParts } from "../downloads/downloadsState";
import { seriesQuery } from "../library/seriesQuery";
import type { SavedQueries } from "../queries/savedQueries";
import type { Player } from "./player";
import type { Positions } from "./positions";
import type { UpNext } from "./upNext";

export type NextTalkSource = "upNext" | "series";

interface NextTalkState {
  item: ContentSummary | undefined;
  source: NextTalkSource;
  /** Whether Play would start the current talk again. */
  isCurrentOver: boolean;
}

interface Dependencies {
  api: ApiClient;
  connection: Connection;
  downloads: Downloads;
  player: Player;
  positions: Positions;
  queryClient: QueryClient;
  savedQueries: SavedQueries;
  upNext: UpNext;
}

/**
 * What comes after the current talk: the first of Up next, or else its series' next part. Offline,
 * only downloads count. It is known beforehand, because a locked phone may suspend a silent app.
 */
export class NextTalk {
  readonly store = createStore<NextTalkState>(() => ({
    item: undefined,
    source: "series",
    isCurrentOver: false,
  }));
  private readonly series: QueryObserver<Series>;

  constructor(private readonly deps: Dependencies) {
    const { connection, downloads, player, positions, queryClient, upNext } = deps;
    this.series = new QueryObserver(queryClient, this.seriesOptions());
    this.series.subscribe(() => this.update());
    for (const { store } of [connection, downloads, positions, upNext.talks]) {
      store.subscribe(() => this.update());
    }
    player.store.subscribe(({ item }, before) => {
      if (item?.seriesId !== before.item?.seriesId) this.series.setOptions(this.seriesOptions());
      this.update();
    });
  }

  /** What a lone Play button plays: the current talk, or the next one once that is over. */
  get talkToPlay(): ContentSummary | null {
    const { item, isCurrentOver } = this.store.getState();
    return isCurrentOver && item ? item : this.deps.player.state.item;
  }

  private seriesOptions(): QueryObserverOptions<Series> {
    const seriesId = this.deps.player.state.item?.seriesId;
    return { ...seriesQuery(this.deps, seriesId ?? ""), enabled: Boolean(seriesId) };
  }

  private update(): void {
    const { player } = this.deps;
    const current = player.state.item;
    if (!current) return this.store.setState({ item: undefined, isCurrentOver: false });
    // A queued talk must not break the silence after a meditation.
    const queued = current.kind === "meditation" ? undefined : this.firstQueued();
    this.store.setState({
      item: queued ?? this.nextPart(current),
      source: queued ? "upNext" : "series",
      isCurrentOver: player.positionOf(current) === current.durationSec,
    });
  }

  private firstQueued(): ContentSummary | undefined {
    const { connection, downloads, upNext } = this.deps;
    return upNext.items().find(({ id }) => connection.isOnline || downloads.isDownloaded(id));
  }

  private nextPart({ id, seriesId }: ContentSummary): ContentSummary | undefined {
    const { connection, downloads } = this.deps;
    if (!seriesId) return undefined;
    const streamable = connection.isOnline ? this.series.getCurrentResult().data?.items : undefined;
    return partAfter(streamable ?? downloadedParts(downloads.state, seriesId), id);
  }
}
