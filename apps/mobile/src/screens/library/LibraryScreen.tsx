import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { CONTENT_KINDS, type ContentKind } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/common/Screen";
import { UnderlineTabs } from "../../components/common/UnderlineTabs";
import { FacetTiles } from "../../components/library/FacetTiles";
import { ItemList } from "../../components/library/ItemList";
import { LibraryHeader } from "../../components/library/LibraryHeader";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";

// The gap is wider than the room that shrinking frees, so a short list cannot flip between the two.
const SHRINK_AFTER = 120;
const GROW_BEFORE = 20;

export function LibraryScreen({
  route,
}: StaticScreenProps<{ kind: ContentKind } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const kind = route.params?.kind ?? "talk";
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen>
      <LibraryHeader isShrunk={isScrolled || isTextLarge} />
      <UnderlineTabs
        tabs={CONTENT_KINDS.map((key) => ({ key, label: t(`library.kinds.${key}`) }))}
        selected={kind}
        onSelect={(selected) => {
          navigation.dispatch(CommonActions.setParams({ kind: selected }));
          setIsScrolled(false);
        }}
      />
      <ItemList
        key={kind}
        scope={{ kind }}
        header={<FacetTiles kind={kind} />}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > (isScrolled ? GROW_BEFORE : SHRINK_AFTER))
        }
      />
    </Screen>
  );
}
