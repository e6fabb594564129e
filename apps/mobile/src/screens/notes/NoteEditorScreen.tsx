import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { NoteEditor } from "../../components/notes/NoteEditor";
import type { NoteAnchor } from "../../services/notes/notes";

export function NoteEditorScreen({ route }: StaticScreenProps<{ anchor: NoteAnchor }>): ReactNode {
  const { t } = useTranslation();
  const { anchor } = route.params;
  return (
    <Screen>
      <PageHeader title={t("notes.editorTitle")} />
      <NoteEditor key={anchor.id} anchor={anchor} />
    </Screen>
  );
}
