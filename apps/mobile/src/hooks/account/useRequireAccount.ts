import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices } from "../useServices";

/** Runs an action at once for a member. A guest is asked to sign in, and it runs on their return. */
export function useRequireAccount(): (action: () => void) => void {
  const { account, owner } = useServices();
  const navigation = useNavigation();
  return useCallback(
    (action) => {
      if (!owner.isGuest) return action();
      account.holdForSignIn(action);
      navigation.navigate("SignIn");
    },
    [account, navigation, owner],
  );
}
