import { useNavigation } from "@react-navigation/native";
import type { ContentKind } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import { useFacets } from "../../hooks/library/useFacets";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

const GUTTER = 20;
const GAP = 8;

const TILES = [
  { facet: "teachers", icon: "account-voice", fill: "bg-selected" },
  { facet: "series", icon: "format-list-numbered", fill: "bg-mint" },
  { facet: "topics", icon: "tag-outline", fill: "bg-blush" },
  { facet: "years", icon: "calendar-blank-outline", fill: "bg-control" },
] as const;

/** The ways to browse one kind. With large text they lie flat, to leave the list its room. */
export function FacetTiles({ kind }: { kind: ContentKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFlat = useIsTextLarge() || kind === "book";
  // The Sinhala labels are longer, and all four must fit a small phone.
  const isSinhala = useLanguage() === "si";
  const { facets } = useFacets({ kind });
  const tiles = TILES.filter(({ facet }) => facets?.[facet].length !== 0);
  const evenWidth = (useWindowDimensions().width - 2 * GUTTER + GAP) / tiles.length - GAP;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingTop: 12 }}
    >
      {tiles.map(({ facet, icon, fill }) => (
        <Touchable
          key={facet}
          onPress={() => navigation.navigate("Browse", { facet, kind })}
          style={!isSinhala && { minWidth: evenWidth }}
          className={`min-h-target min-w-target grow items-center justify-center rounded-control ${fill} ${isFlat ? "flex-row gap-2 px-3" : "px-1 py-2"}`}
        >
          {!isFlat && <Icon name={icon} />}
          <Text variant={isSinhala ? "caption" : "secondary"} strong>
            {t(`library.facets.${facet}`)}
          </Text>
          <Text variant="secondary" tone="muted">
            {String(facets?.[facet].length ?? " ")}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
