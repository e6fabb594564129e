import { useQuery } from "@tanstack/react-query";
import { unreachable } from "../../services/api/apiError";
import { useServices } from "../useServices";

const TRUSTED_MS = 6 * 60 * 60_000;

/** Now and then, and on a pull to refresh, finds out whether a remembered talk is still published. */
export function useTalkCheck(itemId: string): void {
  const { checks } = useServices().playback;
  useQuery({
    queryKey: ["content", "check", itemId],
    queryFn: async () => {
      if (!(await checks.check(itemId))) throw unreachable();
      return null;
    },
    staleTime: TRUSTED_MS,
    gcTime: TRUSTED_MS,
    notifyOnChangeProps: [],
  });
}
