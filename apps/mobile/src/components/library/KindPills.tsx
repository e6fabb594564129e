import { CommonActions, useNavigation } from "@react-navigation/native";
import { CONTENT_KINDS, type ContentKind, type Facets } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PillRow } from "./PillRow";

/** Chooses the screen's `kind` parameter among the kinds it has, in the Library's order. */
export function KindPills({ facets, kind }: { facets?: Facets; kind: ContentKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kinds = CONTENT_KINDS.flatMap(
    (key) => facets?.kinds.find((each) => each.kind === key) ?? [],
  );
  return (
    <PillRow
      options={kinds.map(({ kind: value, count }) => ({
        value,
        label: `${t(`library.kinds.${value}`)} ${count}`,
      }))}
      selected={kind}
      onSelect={(selected) => navigation.dispatch(CommonActions.setParams({ kind: selected }))}
    />
  );
}
