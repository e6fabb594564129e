import { PRIVACY_TEXT, PRIVACY_TOPICS } from "@savana/core";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { ContactRow } from "../../components/about/ContactRow";
import { PrivacyCard } from "../../components/about/PrivacyCard";
import { Card } from "../../components/common/Card";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { Text } from "../../components/common/Text";
import { useContactEmail } from "../../hooks/about/useContactEmail";
import { useLanguage } from "../../hooks/useLanguage";

export function PrivacyScreen(): ReactNode {
  const { title, summary } = PRIVACY_TEXT[useLanguage()];
  const contactEmail = useContactEmail();
  return (
    <Screen background="grouped">
      <PageHeader title={title} />
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-6 pt-2">
        <Text tone="muted" className="px-1 pb-1">
          {summary}
        </Text>
        {PRIVACY_TOPICS.map((topic) => (
          <PrivacyCard key={topic} topic={topic} />
        ))}
        {contactEmail !== null && (
          <Card className="py-1">
            <ContactRow address={contactEmail} />
          </Card>
        )}
      </ScrollView>
    </Screen>
  );
}
