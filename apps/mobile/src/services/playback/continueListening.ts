import { type ContentSummary, isUnderWay, type PlaybackState } from "@savana/core";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { SyncedRecords } from "../../stores/syncedRecords";
import type { Connection } from "../connection";
import type { Downloads } from "../downloads/downloads";
import type { RecentTalks } from "./recentTalks";
import type { TalkChecks } from "./talkChecks";

const MOST_UNFINISHED = 100;
// A completed talk may be in a second listen, and only its length can tell.
const MOST_COMPLETED = 20;

/** In both lists, the talk heard last comes first. */
interface HeardTalks {
  all: ContentSummary[];
  underWay: ContentSummary[];
}

interface Dependencies {
  checks: TalkChecks;
  connection: Connection;
  downloads: Downloads;
  recentTalks: RecentTalks;
  states: SyncedRecords<"playbackStates">;
}

function newestFirst(first: PlaybackState, second: PlaybackState): number {
  return first.updatedAt < second.updatedAt ? 1 : -1;
}

/** The talks heard lately on any of the listener's phones. It fetches the details that it lacks. */
export class ContinueListening {
  readonly store = createStore<HeardTalks>(() => ({ all: [], underWay: [] }));
  private isFetching = false;

  constructor(private readonly deps: Dependencies) {
    const { checks, connection, downloads, recentTalks, states } = deps;
    this.updateLists();
    for (const { store } of [recentTalks.talks, checks.unpublished, downloads, states]) {
      store.subscribe(() => this.updateLists());
    }
    connection.cameOnline.subscribe(() => void this.fetchMissingDetails());
    checks.unpublished.store.subscribe(() => void this.fetchMissingDetails());
    states.store.subscribe((entries, before) => {
      // The playing talk is saved every ten seconds, and that needs no search of all positions.
      const itemId = recentTalks.last()?.id ?? "";
      const isOwnSave = entries[itemId] !== before[itemId] && entries[itemId]?.sync === "queued";
      if (!isOwnSave) void this.fetchMissingDetails();
    });
  }

  async fetchMissingDetails(): Promise<void> {
    const { checks, recentTalks, states } = this.deps;
    if (this.isFetching) return;
    const wantedIds = this.wantedIds();
    recentTalks.prune(new Set(wantedIds));
    const missingIds = wantedIds.filter((id) => !recentTalks.get(id) && !checks.isUnpublished(id));
    if (missingIds.length === 0) return;

    this.isFetching = true;
    const items = await checks.fetchPublished(missingIds);
    this.isFetching = false;
    if (!items) return;
    // A sync or a change of owner may have replaced the positions meanwhile.
    for (const item of items) if (states.get(item.id)) recentTalks.keep(item);
    await this.fetchMissingDetails();
  }

  private wantedIds(): string[] {
    const begun = this.deps.states
      .all()
      .filter((state) => state.positionSec > 0)
      .sort(newestFirst);
    return [
      ...begun.filter((state) => !state.completed).slice(0, MOST_UNFINISHED),
      ...begun.filter((state) => state.completed).slice(0, MOST_COMPLETED),
    ].map((state) => state.itemId);
  }

  /** Goes through the kept details, which are few however many positions there are. */
  private updateLists(): void {
    const { checks, downloads, recentTalks, states } = this.deps;
    const heard = recentTalks.talks
      .all()
      .filter(({ item }) => !checks.isUnpublished(item.id) || downloads.isDownloaded(item.id))
      .flatMap(({ item }) => {
        const state = states.get(item.id);
        return state && state.positionSec > 0 ? { item, state } : [];
      })
      .sort((first, second) => newestFirst(first.state, second.state));
    const all = heard.map(({ item }) => item);
    const underWay = heard
      .filter(({ item, state }) => isUnderWay(state.positionSec, item.durationSec ?? 0))
      .map(({ item }) => item);

    if (!shallow(all, this.store.getState().all)) this.store.setState({ all });
    if (!shallow(underWay, this.store.getState().underWay)) this.store.setState({ underWay });
  }
}
