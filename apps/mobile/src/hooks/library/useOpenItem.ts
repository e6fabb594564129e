import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, isAudioKind } from "@savana/core";

/** Opens an item's page: the Player for audio, the Reader for text. It starts no sound. */
export function useOpenItem(): (item: ContentSummary) => void {
  const navigation = useNavigation();
  return (item) => {
    if (isAudioKind(item.kind)) navigation.navigate("Player", { itemId: item.id, item });
    else navigation.navigate("Reader", { itemId: item.id });
  };
}
