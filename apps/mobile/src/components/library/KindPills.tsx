import { CommonActions, useNavigation } from "@react-navigation/native";
import type { ContentKind, Facets } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PillRow } from "./PillRow";

/** Chooses the screen's `kind` parameter among the kinds that it has items of. */
export function KindPills({ facets, kind }: { facets?: Facets; kind: ContentKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PillRow
      options={(facets?.kinds ?? []).map(({ kind: value, count }) => ({
        value,
        label: `${t(`library.kinds.${value}`)} ${count}`,
      }))}
      selected={kind}
      onSelect={(selected) => navigation.dispatch(CommonActions.setParams({ kind: selected }))}
    />
  );
}
