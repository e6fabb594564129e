import { type ContentSummary, isUnderWay, type PlaybackState } from "@savana/core";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Records } from "../../stores/records";
import type { Connection } from "../connection";
import type { Downloads } from "../downloads/downloads";
import type { RecentTalks } from "./recentTalks";
import type { TalkChecks } from "./talkChecks";

const MOST_UNFINISHED = 100;
// A completed talk may be in a second listen, and only its length can tell.
const MOST_COMPLETED = 20;

function newestFirst(first: PlaybackState, second: PlaybackState): number {
  return first.updatedAt < second.updatedAt ? 1 : -1;
}

interface Dependencies {
  connection: Connection;
  records: Records;
}

/** The talks begun and not finished, on this phone or another. */
export class ContinueListening {
  /** The one heard last comes first. Saving the place of that one changes nothing here. */
  readonly store = createStore<ContentSummary[]>(() => []);
  private missingIds: string[] = [];
  private isFetching = false;

  constructor(
    private readonly deps: Dependencies,
    private readonly recentTalks: RecentTalks,
    private readonly checks: TalkChecks,
    private readonly downloads: Downloads,
  ) {
    const { connection, records } = deps;
    this.relist();
    connection.cameOnline.subscribe(() => void this.fetchMissingDetails());
    recentTalks.talks.store.subscribe(() => this.relist());
    checks.missedAtMs.store.subscribe(() => this.relist());
    downloads.store.subscribe(() => this.relist());
    records.playbackStates.store.subscribe((entries, before) => {
      this.relist();
      // This phone's own saves come every ten seconds, and need no look through all the places.
      const firstId = this.store.getState()[0]?.id ?? "";
      const isOwnSave = entries[firstId] !== before[firstId] && entries[firstId]?.sync === "queued";
      if (!isOwnSave) this.findMissingDetails();
    });
  }

  /** Goes through the kept details, which are few however many places there are. */
  private relist(): void {
    const { checks, downloads, deps, recentTalks } = this;
    const talks = recentTalks.talks
      .all()
      .filter(({ item }) => !checks.isUnpublished(item.id) || downloads.isDownloaded(item.id))
      .flatMap(({ item }) => {
        const state = deps.records.playbackStates.get(item.id);
        return state && isUnderWay(state.positionSec, item.durationSec ?? 0) ? { item, state } : [];
      })
      .sort((first, second) => newestFirst(first.state, second.state))
      .map(({ item }) => item);
    if (!shallow(talks, this.store.getState())) this.store.setState(talks, true);
  }

  findMissingDetails(): void {
    const { checks, recentTalks } = this;
    const begun = this.deps.records.playbackStates
      .all()
      .filter((state) => state.positionSec > 0)
      .sort(newestFirst);
    const wantedIds = [
      ...begun.filter((state) => !state.completed).slice(0, MOST_UNFINISHED),
      ...begun.filter((state) => state.completed).slice(0, MOST_COMPLETED),
    ].map((state) => state.itemId);

    recentTalks.prune(new Set(wantedIds));
    this.missingIds = wantedIds.filter((id) =>
      checks.isUnpublished(id) ? checks.mayBeBack(id) : !recentTalks.get(id),
    );
    void this.fetchMissingDetails();
  }

  /** One at a time. The list may be replaced meanwhile, by a sync or for another owner. */
  private async fetchMissingDetails(): Promise<void> {
    const [itemId] = this.missingIds;
    if (!itemId || this.isFetching) return;
    this.isFetching = true;
    const result = await this.checks.check(itemId);
    this.isFetching = false;
    if (result === "noAnswer") return;

    if (result !== "unpublished" && this.missingIds.includes(itemId)) this.recentTalks.keep(result);
    this.missingIds = this.missingIds.filter((id) => id !== itemId);
    await this.fetchMissingDetails();
  }
}
