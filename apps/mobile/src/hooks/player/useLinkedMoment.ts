import type { ContentSummary } from "@savana/core";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../useServices";

/** Shows the moment that the page was opened at, from when the talk is known until it closes. */
export function useLinkedMoment(
  item: ContentSummary | undefined,
  link: { itemId: string; atSec?: number },
): void {
  const { player } = useServices().playback;
  const isKnown = item !== undefined;
  const cueAt = useEffectEvent((atSec: number) => item && player.cueAt(item, atSec));

  useEffect(() => {
    if (!isKnown || link.atSec === undefined) return;
    cueAt(link.atSec);
    return () => player.dropCue(link.itemId);
  }, [isKnown, link, player]);
}
