import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { CONTENT_KINDS, type ContentKind } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/common/EmptyState";
import { PagedList } from "../../components/common/PagedList";
import { Screen } from "../../components/common/Screen";
import { SearchField } from "../../components/common/SearchField";
import { TabHeader } from "../../components/common/TabHeader";
import { UnderlineTabs } from "../../components/common/UnderlineTabs";
import { ItemRow } from "../../components/library/ItemRow";
import { NothingPublished } from "../../components/library/NothingPublished";
import { TopicFilter } from "../../components/library/TopicFilter";
import { useLibrary, useTopics } from "../../hooks/library/useLibrary";
import { useSettledValue } from "../../hooks/useSettledValue";

export function LibraryScreen({
  route,
}: StaticScreenProps<{ kind: ContentKind } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kind = route.params?.kind ?? "talk";
  const [search, setSearch] = useState("");
  const [chosenTopic, setChosenTopic] = useState<string>();

  const topics = useTopics(kind);
  // A topic chosen under another tab may have nothing under this one.
  const topic = topics.find(({ name }) => name === chosenTopic)?.name;
  const query = useSettledValue(search.trim()) || undefined;
  const list = useLibrary({ kind, topic, q: query });

  function clearFilters(): void {
    setSearch("");
    setChosenTopic(undefined);
  }

  const empty =
    query || topic ? (
      <EmptyState
        scene="lotus"
        title={t("library.noMatches")}
        message={t("library.noMatchesHint")}
        action={{ label: t("library.showAll"), onPress: clearFilters }}
      />
    ) : (
      <NothingPublished onCheckAgain={list.refresh} />
    );

  return (
    <Screen>
      <TabHeader title={t("library.title")} />
      <SearchField label={t("library.search")} value={search} onChange={setSearch} />
      <UnderlineTabs
        tabs={CONTENT_KINDS.map((key) => ({ key, label: t(`library.kinds.${key}`) }))}
        selected={kind}
        onSelect={(selected) => navigation.dispatch(CommonActions.setParams({ kind: selected }))}
      />
      <TopicFilter topics={topics} selected={topic} onSelect={setChosenTopic} />
      <PagedList
        // A new list starts at its top.
        key={[kind, topic, query].join()}
        list={list}
        empty={empty}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemRow item={item} />}
      />
    </Screen>
  );
}
