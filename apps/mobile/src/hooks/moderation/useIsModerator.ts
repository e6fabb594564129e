import { isModerator } from "../../services/moderation/moderation";
import { useProfile } from "../account/useProfile";

export function useIsModerator(): boolean {
  return isModerator(useProfile());
}
