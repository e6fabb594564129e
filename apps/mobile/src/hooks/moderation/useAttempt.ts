import { useTranslation } from "react-i18next";
import { refusalMessage } from "../../services/community/refusalMessage";
import type { Question } from "../../stores/overlays";
import { useServices } from "../useServices";

interface Attempt {
  /** Asked first, if there is one. */
  question?: Question;
  work(): Promise<void>;
  doneMessage: string;
}

/**
 * Does something on the server, says how it went, and resolves with whether it was done. It keeps
 * no state, so it outlives the menu that started it.
 */
export function useAttempt(): (attempt: Attempt) => Promise<boolean> {
  const { i18n } = useTranslation();
  const { overlays } = useServices();
  return async ({ question, work, doneMessage }) => {
    if (question && !(await overlays.confirm(question))) return false;
    try {
      await work();
      overlays.toast(doneMessage);
      return true;
    } catch (error) {
      overlays.toast(refusalMessage(error, i18n));
      return false;
    }
  };
}
