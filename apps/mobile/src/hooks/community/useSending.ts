import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useRequireAccount } from "../account/useRequireAccount";
import { useServices } from "../useServices";

export interface Sending<Draft> {
  send(draft: Draft): void;
  isSending: boolean;
  error: Error | null;
  clearError(): void;
  /** The props of a `GuidelinesSheet`, while the draft waits for the member to agree. */
  guidelines: { onAccept(): void; onClose(): void } | null;
}

interface SendingOptions<Draft, Sent> {
  deliver(draft: Draft): Promise<Sent>;
  /** Neither is called once the screen has been left. */
  onSuccess(sent: Sent): void;
  onError?(error: Error): void;
}

/** Sends a draft, after sign-in for a guest and after the guidelines the first time. */
export function useSending<Draft, Sent>({
  deliver,
  ...outcomes
}: SendingOptions<Draft, Sent>): Sending<Draft> {
  const { hasAcceptedGuidelines } = useServices().community;
  const requireAccount = useRequireAccount();
  const [waiting, setWaiting] = useState<Draft | null>(null);
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: deliver });

  function accept(draft: Draft): void {
    hasAcceptedGuidelines.set(true);
    setWaiting(null);
    mutate(draft, outcomes);
  }

  return {
    send: (draft) =>
      requireAccount(() => {
        if (hasAcceptedGuidelines.get()) mutate(draft, outcomes);
        else setWaiting(draft);
      }),
    isSending: isPending,
    error,
    clearError: () => error && reset(),
    guidelines: waiting
      ? { onAccept: () => accept(waiting), onClose: () => setWaiting(null) }
      : null,
  };
}
