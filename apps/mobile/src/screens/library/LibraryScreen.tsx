import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { CONTENT_KINDS, type ContentKind } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { SearchField } from "../../components/common/SearchField";
import { TabHeader } from "../../components/common/TabHeader";
import { UnderlineTabs } from "../../components/common/UnderlineTabs";
import { LibraryResults } from "../../components/library/LibraryResults";
import { TopicFilter } from "../../components/library/TopicFilter";
import { useTopics } from "../../hooks/library/useLibrary";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSettledValue } from "../../hooks/useSettledValue";

export function LibraryScreen({
  route,
}: StaticScreenProps<{ kind: ContentKind } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const kind = route.params?.kind ?? "talk";
  const [search, setSearch] = useState("");
  const [chosenTopic, setChosenTopic] = useState<string>();

  const topics = useTopics(kind);
  // A topic chosen under another tab may have nothing under this one.
  const topic = topics.find(({ name }) => name === chosenTopic)?.name;
  const query = useSettledValue(search.trim()) || undefined;

  function clearFilters(): void {
    setSearch("");
    setChosenTopic(undefined);
  }

  return (
    <Screen>
      <TabHeader title={t("library.title")}>
        <IconButton
          icon="tray-arrow-down"
          label={t("downloads.title")}
          onPress={() => navigation.navigate("Downloads")}
        />
      </TabHeader>
      <SearchField label={t("library.search")} value={search} onChange={setSearch} />
      <UnderlineTabs
        tabs={CONTENT_KINDS.map((key) => ({ key, label: t(`library.kinds.${key}`) }))}
        selected={kind}
        onSelect={(selected) => navigation.dispatch(CommonActions.setParams({ kind: selected }))}
      />
      <TopicFilter topics={topics} selected={topic} onSelect={setChosenTopic} />
      <LibraryResults
        // Another tab, or the change between library and downloads, starts a list afresh.
        key={[kind, isOnline].join()}
        filter={{ kind, topic, q: query }}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
