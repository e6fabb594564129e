import type { StaticScreenProps } from "@react-navigation/native";
import { type ContentKind, inLanguage, type Label } from "@savana/core";
import type { ReactNode } from "react";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { ItemList } from "../../components/library/ItemList";
import { KindPills } from "../../components/library/KindPills";
import { useFacets } from "../../hooks/library/useFacets";
import { useLanguage } from "../../hooks/useLanguage";

/** Everything of one topic, or of one year. */
export function TopicOrYearScreen({
  route,
}: StaticScreenProps<{ kind: ContentKind; topic?: Label; year?: number }>): ReactNode {
  const { kind, topic, year } = route.params;
  const language = useLanguage();
  const subject = topic ? { topic: topic.name } : { year };
  const { facets } = useFacets(subject);
  return (
    <Screen>
      <PageHeader title={topic ? inLanguage(topic, "name", language) : String(year)} />
      <ItemList
        key={kind}
        scope={{ ...subject, kind }}
        header={<KindPills facets={facets} kind={kind} />}
      />
    </Screen>
  );
}
