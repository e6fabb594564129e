import { useNavigation } from "@react-navigation/native";
import type { ContentKind } from "@savana/core";

/** Goes to one of Library's tabs, from anywhere. */
export function useOpenLibrary(): (kind: ContentKind) => void {
  const navigation = useNavigation();
  return (kind) =>
    navigation.navigate(
      "Tabs",
      { screen: "LibraryTab", params: { screen: "Library", params: { kind }, pop: true } },
      { pop: true },
    );
}
