import { type ContentSummary, formatClock, inLanguage, talkPagePath } from "@savana/core";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../useLanguage";
import { useServices } from "../useServices";

/** Offers a link to a talk, or to one moment of it, to other apps. */
export function useShareTalk(item: ContentSummary): (atSec?: number) => void {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api, device, overlays } = useServices();
  return (atSec) => {
    const heading = [
      inLanguage(item, "title", language),
      inLanguage(item, "speaker", language),
      atSec && t("shareTalk.from", { time: formatClock(atSec) }),
    ];
    const url = api.urlOf(talkPagePath(item.id, language, atSec));
    device
      .shareText(`${heading.filter(Boolean).join(" · ")}\n${url}`)
      .catch(() => overlays.toast(t("errors.unknown")));
  };
}
