import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NotPulledYet } from "../../components/account/NotPulledYet";
import { EmptyState } from "../../components/common/EmptyState";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { SearchField } from "../../components/common/SearchField";
import { ExportNotesButton } from "../../components/notes/ExportNotesButton";
import { NoteList } from "../../components/notes/NoteList";
import { SignInForNotes } from "../../components/notes/SignInForNotes";
import { useIsAwaitingPull, useProfile } from "../../hooks/account/useProfile";
import { useNoteGroups } from "../../hooks/notes/useNoteGroups";
import { useNotes, useSadhuMarks } from "../../hooks/notes/useNotes";
import { useServices } from "../../hooks/useServices";
import { useSettledValue } from "../../hooks/useSettledValue";

export function MyNotesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const profile = useProfile();
  const isAwaitingPull = useIsAwaitingPull();
  const notes = useNotes();
  const [search, setSearch] = useState("");
  const query = useSettledValue(search.trim());
  const groups = useNoteGroups(notes, useSadhuMarks(), query);

  // Another phone may have added notes while this one stayed open.
  useFocusEffect(useCallback(() => void sync.now(), [sync]));

  function openLibrary(): void {
    navigation.navigate("Tabs", { screen: "LibraryTab" }, { pop: true });
  }

  function whyEmpty(): ReactElement {
    if (!profile) return <SignInForNotes />;
    if (notes.length === 0 && isAwaitingPull) return <NotPulledYet title={t("notes.notLoaded")} />;
    return notes.length === 0 ? (
      <EmptyState
        scene="olaBook"
        title={t("notes.none")}
        message={t("notes.howToAdd")}
        action={{ label: t("notes.findTalk"), onPress: openLibrary }}
      />
    ) : (
      <EmptyState
        scene="lotus"
        title={t("notes.noMatches")}
        message={t("notes.noMatchesHint")}
        action={{ label: t("notes.showAll"), onPress: () => setSearch("") }}
      />
    );
  }

  return (
    <Screen>
      <PageHeader title={t("notes.title")}>
        <ExportNotesButton notes={notes} />
      </PageHeader>
      {notes.length > 0 && (
        <View className="pb-1">
          <SearchField label={t("notes.search")} value={search} onChange={setSearch} />
        </View>
      )}
      {/* Each search starts at the top of its list. */}
      <NoteList key={query} groups={groups} empty={whyEmpty()} />
    </Screen>
  );
}
