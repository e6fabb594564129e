import type { ContentSummary } from "@savana/core";
import { useStore } from "zustand";
import { useTalksUnderWay } from "../player/useTalksUnderWay";
import { useServices } from "../useServices";
import { usePartsAfter } from "./usePartsAfter";

const MOST_SERIES = 3;

interface HomeTalks {
  /** What follows from the latest listening: a talk under way, or a series' next part. */
  lead: ContentSummary | undefined;
  othersUnderWay: ContentSummary[];
  otherNextParts: ContentSummary[];
}

function firstOfEachSeries(talks: ContentSummary[]): ContentSummary[] {
  return talks.filter(
    (talk) => talk.seriesId && talk === talks.find(({ seriesId }) => seriesId === talk.seriesId),
  );
}

/** No talk is in two of these. */
export function useHomeTalks(): HomeTalks {
  const heard = useStore(useServices().playback.continueListening.store);
  const underWay = useTalksUnderWay();
  const endedParts = firstOfEachSeries(heard.all)
    .slice(0, MOST_SERIES)
    .filter((part) => !heard.underWay.includes(part));
  const nextParts = usePartsAfter(endedParts);

  const lead = heard.all
    .map((talk) =>
      endedParts.includes(talk)
        ? nextParts.find(({ seriesId }) => seriesId === talk.seriesId)
        : underWay.find(({ id }) => id === talk.id),
    )
    .find((talk) => talk !== undefined);
  const shownIds = [lead, ...underWay].map((talk) => talk?.id);
  return {
    lead,
    othersUnderWay: underWay.filter(({ id }) => id !== lead?.id),
    otherNextParts: nextParts.filter(({ id }) => !shownIds.includes(id)),
  };
}
