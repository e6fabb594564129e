import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { EmptyState } from "../../components/common/EmptyState";
import { PagedList } from "../../components/common/PagedList";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { WritingSkeleton } from "../../components/community/WritingSkeleton";
import { InboxRow } from "../../components/inbox/InboxRow";
import { useProfile } from "../../hooks/account/useProfile";
import { useInbox } from "../../hooks/inbox/useInbox";

function Entries(): ReactNode {
  const { t } = useTranslation();
  const list = useInbox();
  return (
    <PagedList
      list={list}
      skeleton={<WritingSkeleton count={3} />}
      empty={<EmptyState scene="lotus" title={t("inbox.empty")} message={t("inbox.emptyHint")} />}
      keyExtractor={(entry) => String(entry.id)}
      renderItem={({ item }) => <InboxRow entry={item} />}
    />
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useProfile() !== null;
  return (
    <Screen>
      <PageHeader title={t("community.inbox")} />
      {isMember ? (
        <Entries />
      ) : (
        <ScrollView>
          <EmptyState
            scene="lotus"
            title={t("inbox.guest")}
            message={t("inbox.guestHint")}
            action={{ label: t("account.signIn"), onPress: () => navigation.navigate("SignIn") }}
          />
        </ScrollView>
      )}
    </Screen>
  );
}
