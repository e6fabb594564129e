import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

type Area = "items" | "names" | "quotes" | "days" | "members";

/** A request that changes an area. Its queries are loaded again, even after a refusal. */
export function useChange<Input = void, Result = void>(
  area: Area,
  send: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  const reload = (): Promise<void> => queryClient.invalidateQueries({ queryKey: [area] });
  return useMutation({ mutationFn: send, onSuccess: reload, onError: () => void reload() });
}
