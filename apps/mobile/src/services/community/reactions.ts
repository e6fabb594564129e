import type { ReactionType } from "@savana/core";
import { notifyManager } from "@tanstack/react-query";
import type { i18n as I18n } from "i18next";
import { createStore } from "zustand/vanilla";
import type { Device } from "../../device/device";
import type { Overlays } from "../../stores/overlays";
import type { Owner } from "../../stores/owner";
import type { ApiClient } from "../api/apiClient";
import { setReaction } from "../api/communityApi";
import type { CommunityCache } from "./communityCache";
import { communityKeys } from "./queryKeys";
import { refusalMessage } from "./refusalMessage";

/** The reaction that the reader last asked for. Null asks for none. */
type Wish = ReactionType | null;

interface Dependencies {
  api: ApiClient;
  device: Pick<Device, "tapLightly">;
  i18n: I18n;
  overlays: Overlays;
  owner: Owner;
}

/**
 * Screens draw a wish over whatever the server last said, so a refetch cannot undo a tap. Each post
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
    this.deps.device.tapLightly();
    this.wishes.setState({ [postId]: wish });
    if (!this.sending.has(postId)) void this.send(postId, wish);
  }

  private async send(postId: string, wish: Wish): Promise<void> {
    const { abortSignal } = this.deps.owner;
    this.sending.add(postId);
    const [outcome] = await Promise.allSettled([setReaction(this.deps.api, postId, wish)]);
    if (abortSignal.aborted) return;

    if (outcome.status === "fulfilled") this.cache.changePost(postId, outcome.value);
    const latest = this.wishes.getState()[postId] ?? null;
    if (latest !== wish) return this.send(postId, latest);
    if (outcome.status === "rejected") this.explain(postId, outcome.reason);
    this.finish(postId);
  }

  private explain(postId: string, error: unknown): void {
    const { i18n, overlays } = this.deps;
    overlays.toast(i18n.t("reactions.notSaved", { reason: refusalMessage(error, i18n) }));
    // The post may be gone, or the request may have arrived and only its reply been lost.
    this.cache.refresh(communityKeys.feeds, communityKeys.post(postId));
  }

  private finish(postId: string): void {
    this.sending.delete(postId);
    this.cache.refresh(communityKeys.reactions(postId));
    // Screens hear of the cache's change a moment later, and would show the old count until then.
    notifyManager.schedule(() => {
      if (this.sending.has(postId)) return;
      this.wishes.setState(({ [postId]: _finished, ...others }) => others, true);
    });
  }
}
