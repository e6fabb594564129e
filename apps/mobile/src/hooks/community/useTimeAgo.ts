import { useTranslation } from "react-i18next";
import { timeAgo, type TimeAgoWording } from "../../services/community/timeAgo";
import { useLanguage } from "../useLanguage";
import { useNow } from "../useNow";
import { useServices } from "../useServices";

/** Measured on the server's clock, which stamped the moment. */
export function useTimeAgo(moment: string, length: TimeAgoWording["length"] = "long"): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useLanguage();
  return useNow(() => timeAgo(moment, clock.nowMs(), { t, language, length }));
}
