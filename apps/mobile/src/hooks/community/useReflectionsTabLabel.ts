import { HIGHEST_COUNT } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { fetchReflectionCount } from "../../services/api/communityApi";
import { communityKeys } from "../../services/community/queryKeys";
import { useServices } from "../useServices";

export function useReflectionsTabLabel(itemId: string): string {
  const { t } = useTranslation();
  const { api } = useServices();
  const { data: count } = useQuery({
    queryKey: communityKeys.reflectionCount(itemId),
    queryFn: () => fetchReflectionCount(api, itemId),
  });
  const label = t("community.talkTab");
  if (!count) return label;
  return count < HIGHEST_COUNT ? `${label} ${count}` : `${label} ${HIGHEST_COUNT - 1}+`;
}
