import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

/** Only the library is the same for everyone. */
export function isPersonal(queryKey: QueryKey): boolean {
  return queryKey[0] !== "content";
}

/** `reset` alone would go back to the saved reply that the query began with: the last owner's. */
function empty(query: Query): void {
  void query.cancel({ silent: true });
  query.setState({ ...query.resetState, data: undefined, dataUpdatedAt: 0, status: "pending" });
}

/**
 * Forgets the last owner's replies. A query that a screen is showing is emptied and fetched again,
 * because that screen would go on showing one that was only removed.
 */
export function resetPersonalQueries(queryClient: QueryClient): void {
  const cache = queryClient.getQueryCache();
  const predicate = (query: Query): boolean => isPersonal(query.queryKey);
  for (const query of cache.findAll({ predicate })) {
    if (query.getObserversCount() > 0) empty(query);
    else cache.remove(query);
  }
  void queryClient.refetchQueries({ predicate, type: "active" });
}
