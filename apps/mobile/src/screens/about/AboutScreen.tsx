import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { AppIdentity } from "../../components/about/AppIdentity";
import { ContactRow } from "../../components/about/ContactRow";
import { Card } from "../../components/common/Card";
import { ListRow } from "../../components/common/ListRow";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { Text } from "../../components/common/Text";
import { GuidelinesSheet } from "../../components/community/GuidelinesSheet";
import { useContactEmail } from "../../hooks/about/useContactEmail";

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactEmail = useContactEmail();
  const [showsGuidelines, setShowsGuidelines] = useState(false);

  return (
    <Screen background="grouped">
      <PageHeader title={t("about.title")} />
      <ScrollView contentContainerClassName="gap-5 px-gutter pb-6 pt-4">
        <AppIdentity />
        <Card className="py-1">
          {contactEmail !== null && <ContactRow address={contactEmail} />}
          <ListRow
            icon="hand-heart-outline"
            label={t("guidelines.title")}
            onPress={() => setShowsGuidelines(true)}
          />
          <ListRow
            icon="script-text-outline"
            label={t("licences.title")}
            onPress={() => navigation.navigate("Licences")}
          />
        </Card>
        {contactEmail !== null && (
          <Text variant="secondary" tone="muted" className="px-1 text-center">
            {t("about.sinhalaWording")}
          </Text>
        )}
      </ScrollView>
      {showsGuidelines && <GuidelinesSheet onClose={() => setShowsGuidelines(false)} />}
    </Screen>
  );
}
