import { useNavigation } from "@react-navigation/native";
import type { Target } from "@savana/core";

/** Opens a post, or a comment in its discussion. */
export function useOpenTarget(): (target: Target & { postId: string }) => void {
  const navigation = useNavigation();
  return ({ targetType, targetId, postId }) => {
    const commentId = targetType === "comment" ? targetId : undefined;
    navigation.navigate("Post", { postId, commentId });
  };
}
