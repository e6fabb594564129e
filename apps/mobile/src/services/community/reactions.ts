import type { ReactionType } from "@savana/core";
import { notifyManager } from "@tanstack/react-query";
import type { i18n as I18n } from "i18next";
import { createStore } from "zustand/vanilla";
import type { Device } from "../../device/device";
import type { Overlays } from "../../stores/overlays";
import type { Owner } from "../../stores/owner";
import type { ApiClient } from "../api/apiClient";
import { setReaction, setSadhu } from "../api/communityApi";
import type { CommunityCache } from "./communityCache";
import { communityKeys } from "./queryKeys";
import { refusalMessage } from "./refusalMessage";

/** The reaction that the reader last asked for. Null asks for none. */
type Wish = ReactionType | null;

/** A comment, or a post, which is its own `postId`. */
interface Item {
  id: string;
  postId: string;
}

interface Dependencies {
  api: ApiClient;
  device: Pick<Device, "tapLightly">;
  i18n: I18n;
  overlays: Overlays;
  owner: Owner;
}

/**
 * Screens draw a wish over whatever the server last said, so a refetch cannot undo a tap. Each item
 * has one request in flight, and taps made meanwhile only replace the wish that is sent next.
 */
export class Reactions {
  readonly wishes = createStore<Record<string, Wish | undefined>>(() => ({}));
  private readonly sending = new Set<string>();

  constructor(
    private readonly deps: Dependencies,
    private readonly cache: CommunityCache,
  ) {}

  afterOwnerChange(): void {
    this.sending.clear();
    this.wishes.setState({}, true);
  }

  set(postId: string, wish: Wish): void {
    this.want({ id: postId, postId }, wish);
  }

  setOnComment(comment: Item, isGiven: boolean): void {
    this.want(comment, isGiven ? "sadhu" : null);
  }

  private want(item: Item, wish: Wish): void {
    this.deps.device.tapLightly();
    this.wishes.setState({ [item.id]: wish });
    if (!this.sending.has(item.id)) void this.send(item, wish);
  }

  private async send(item: Item, wish: Wish): Promise<void> {
    const { abortSignal } = this.deps.owner;
    this.sending.add(item.id);
    const [outcome] = await Promise.allSettled([this.save(item, wish)]);
    if (abortSignal.aborted) return;

    const latest = this.wishes.getState()[item.id] ?? null;
    if (latest !== wish) return this.send(item, latest);
    if (outcome.status === "rejected") this.explain(outcome.reason);
    this.finish(item.id);
  }

  private async save(item: Item, wish: Wish): Promise<void> {
    const { api } = this.deps;
    if (item.id === item.postId)
      this.cache.changePost(item.id, await setReaction(api, item.id, wish));
    else this.cache.changeComment(item, await setSadhu(api, item.id, wish !== null));
  }

  private explain(error: unknown): void {
    const { i18n, overlays } = this.deps;
    overlays.toast(i18n.t("reactions.notSaved", { reason: refusalMessage(error, i18n) }));
    // The item may be gone, or the request may have arrived and only its reply been lost.
    this.cache.refreshAllButFeeds();
  }

  private finish(id: string): void {
    this.sending.delete(id);
    this.cache.refresh(communityKeys.reactions(id));
    // Screens hear of the cache's change a moment later, and would show the old count until then.
    notifyManager.schedule(() => {
      if (this.sending.has(id)) return;
      this.wishes.setState(({ [id]: _finished, ...others }) => others, true);
    });
  }
}
