import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { EmptyState } from "../../components/common/EmptyState";
import { IconButton } from "../../components/common/IconButton";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { Screen } from "../../components/common/Screen";
import { TabHeader } from "../../components/common/TabHeader";
import { UnderlineTabs } from "../../components/common/UnderlineTabs";
import { Feed } from "../../components/community/Feed";
import { GuidelinesSheet } from "../../components/community/GuidelinesSheet";
import { InboxButton } from "../../components/community/InboxButton";
import { useProfile } from "../../hooks/account/useProfile";

const VIEWS = ["all", "mine"] as const;

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useProfile() === null;
  const [view, setView] = useState<(typeof VIEWS)[number]>("all");
  const [isShowingGuidelines, setIsShowingGuidelines] = useState(false);

  return (
    <Screen background="grouped">
      <TabHeader title={t("community.title")}>
        <IconButton
          icon="information-outline"
          label={t("guidelines.title")}
          onPress={() => setIsShowingGuidelines(true)}
        />
        <InboxButton />
      </TabHeader>
      <UnderlineTabs
        tabs={VIEWS.map((key) => ({ key, label: t(`community.${key}`) }))}
        selected={view}
        onSelect={(key) => setView(key)}
      />
      <OfflineBanner message={t("community.offline")} />
      {view === "mine" && isGuest ? (
        <ScrollView>
          <EmptyState
            scene="lotus"
            title={t("community.mineGuest")}
            message={t("community.mineGuestHint")}
            action={{ label: t("account.signIn"), onPress: () => navigation.navigate("SignIn") }}
          />
        </ScrollView>
      ) : (
        <Feed key={view} isMine={view === "mine"} />
      )}
      {isShowingGuidelines && <GuidelinesSheet onClose={() => setIsShowingGuidelines(false)} />}
    </Screen>
  );
}
