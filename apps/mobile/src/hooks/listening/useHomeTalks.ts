import type { ContentSummary } from "@savana/core";
import { useNextPart } from "../player/useNextTalk";
import { useTalksUnderWay } from "../player/useTalksUnderWay";

interface HomeTalks {
  /** What follows from the latest listening: the talk under way, or its series' next part. */
  lead: ContentSummary | undefined;
  othersUnderWay: ContentSummary[];
  /** Unless it is the lead, or is under way already. */
  nextPart: ContentSummary | undefined;
}

export function useHomeTalks(): HomeTalks {
  const underWay = useTalksUnderWay();
  const next = useNextPart();
  const lead = next?.isLatest ? next.item : (underWay[0] ?? next?.item);
  const isNextShown = [lead, ...underWay].some((talk) => talk?.id === next?.item.id);
  return {
    lead,
    othersUnderWay: underWay.filter(({ id }) => id !== lead?.id),
    nextPart: isNextShown ? undefined : next?.item,
  };
}
