import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { EmptyState } from "../../components/common/EmptyState";
import { IconButton } from "../../components/common/IconButton";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { Screen } from "../../components/common/Screen";
import { SearchField } from "../../components/common/SearchField";
import { TabHeader } from "../../components/common/TabHeader";
import { UnderlineTabs } from "../../components/common/UnderlineTabs";
import { Feed, type FeedView } from "../../components/community/Feed";
import { GuidelinesSheet } from "../../components/community/GuidelinesSheet";
import { InboxButton } from "../../components/community/InboxButton";
import { useProfile } from "../../hooks/account/useProfile";
import { useServices } from "../../hooks/useServices";
import { useSettledValue } from "../../hooks/useSettledValue";

const VIEWS: FeedView[] = ["all", "following", "mine", "answered"];

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lifecycle } = useServices().device;
  const isGuest = useProfile() === null;
  const [view, setView] = useState<FeedView>("all");
  const [isShowingGuidelines, setIsShowingGuidelines] = useState(false);
  /** Null while the search field is closed. */
  const [typed, setTyped] = useState<string | null>(null);
  const search = useSettledValue(typed?.trim() ?? "");
  const isSearchShown = useIsFocused() && typed !== null;

  useEffect(
    () => (isSearchShown ? lifecycle.onBackPress(() => setTyped(null)) : undefined),
    [isSearchShown, lifecycle],
  );

  return (
    <Screen background="grouped">
      {typed === null ? (
        <TabHeader title={t("tabs.Community")}>
          <IconButton icon="magnify" label={t("community.search")} onPress={() => setTyped("")} />
          <IconButton
            icon="information-outline"
            label={t("guidelines.title")}
            onPress={() => setIsShowingGuidelines(true)}
          />
          <InboxButton />
        </TabHeader>
      ) : (
        <View className="py-1">
          <SearchField
            label={t("community.search")}
            value={typed}
            onChange={setTyped}
            onBack={() => setTyped(null)}
          />
        </View>
      )}
      <UnderlineTabs
        tabs={VIEWS.map((key) => ({ key, label: t(`community.${key}`) }))}
        selected={view}
        onSelect={(key) => setView(key)}
      />
      <OfflineBanner message={t("community.offline")} />
      {(view === "mine" || view === "following") && isGuest ? (
        <ScrollView>
          <EmptyState
            scene="lotus"
            title={t(`community.guest.${view}`)}
            message={t("community.guestHint")}
            action={{ label: t("account.signIn"), onPress: () => navigation.navigate("SignIn") }}
          />
        </ScrollView>
      ) : (
        <Feed key={`${view} ${search}`} view={view} search={search} />
      )}
      {isShowingGuidelines && <GuidelinesSheet onClose={() => setIsShowingGuidelines(false)} />}
    </Screen>
  );
}
