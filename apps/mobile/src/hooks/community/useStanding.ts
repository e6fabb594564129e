import type { Standing } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { fetchStanding } from "../../services/api/communityApi";
import { communityKeys } from "../../services/community/queryKeys";
import { useServices } from "../useServices";

/** For a signed-in member: whether their posts wait for approval, and why they are suspended. */
export function useStanding(): Standing | undefined {
  const { api } = useServices();
  const queryKey = communityKeys.standing;
  return useQuery({ queryKey, queryFn: () => fetchStanding(api), staleTime: 0 }).data;
}
