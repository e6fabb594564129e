import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { ButtonProps } from "../../components/common/Button";

/** The next step from a page that has nothing to play. */
export function useLibraryAction(): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = { screen: "LibraryTab", params: { screen: "Library", pop: true } } as const;
  return {
    label: t("listening.openLibrary"),
    icon: "headphones",
    onPress: () => navigation.navigate("Tabs", library, { pop: true }),
  };
}
