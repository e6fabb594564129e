import { StackActions, useNavigation } from "@react-navigation/native";
import { CONTENT_KINDS, type ContentKind, type ContentSummary, isAudioKind } from "@savana/core";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "../../components/common/EmptyState";
import { PagedList } from "../../components/common/PagedList";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { SearchField } from "../../components/common/SearchField";
import { Text } from "../../components/common/Text";
import { UnderlineTabs } from "../../components/common/UnderlineTabs";
import { ItemRow } from "../../components/library/ItemRow";
import { useLibrary } from "../../hooks/library/useLibrary";
import { useCurrentTalk } from "../../hooks/player/usePlayer";
import { useSettledValue } from "../../hooks/useSettledValue";
import { linkTo } from "../../services/community/postDraft";

const AUDIO_KINDS = CONTENT_KINDS.filter(isAudioKind);

export function TalkPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastHeard = useCurrentTalk();
  const [kind, setKind] = useState<ContentKind>("talk");
  const [search, setSearch] = useState("");
  const query = useSettledValue(search.trim()) || undefined;
  const list = useLibrary({ kind, q: query });

  function rowOf(item: ContentSummary): ReactElement {
    const pick = (): void =>
      navigation.dispatch(
        StackActions.popTo("PostEditor", { picked: linkTo(item) }, { merge: true }),
      );
    return <ItemRow item={item} onPress={pick} trailing={null} />;
  }

  return (
    <Screen>
      <PageHeader title={t("postEditor.linkTalk")} />
      <SearchField label={t("library.search")} value={search} onChange={setSearch} />
      <UnderlineTabs
        tabs={AUDIO_KINDS.map((key) => ({ key, label: t(`library.kinds.${key}`) }))}
        selected={kind}
        onSelect={(key) => setKind(key)}
      />
      <PagedList
        key={[kind, query].join()}
        list={list}
        ListHeaderComponent={
          <View className="pb-2">
            {lastHeard && !query && (
              <View className="bg-faint pb-1 pt-2">
                <Text variant="secondary" strong tone="accentText" className="px-gutter">
                  {t("postEditor.lastHeard")}
                </Text>
                {rowOf(lastHeard)}
              </View>
            )}
          </View>
        }
        empty={
          <EmptyState
            scene="lotus"
            title={t(query ? "library.noMatches" : "library.empty")}
            message={t(query ? "library.noMatchesHint" : "library.emptyHint")}
          />
        }
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => rowOf(item)}
      />
    </Screen>
  );
}
