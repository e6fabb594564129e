import { cappedCount } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { fetchPostCount } from "../../services/api/communityApi";
import { communityKeys } from "../../services/community/queryKeys";
import { useServices } from "../useServices";

export function useReflectionsTabLabel(itemId: string): string {
  const { t } = useTranslation();
  const { api } = useServices();
  const { data: count } = useQuery({
    queryKey: communityKeys.reflectionCount(itemId),
    queryFn: () => fetchPostCount(api, { linkedItemId: itemId }),
  });
  const label = t("community.talkTab");
  return count ? `${label} ${cappedCount(count)}` : label;
}
