import type { MilestoneType } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { PageHeader } from "../../components/common/PageHeader";
import { RowGroup } from "../../components/common/RowGroup";
import { Screen } from "../../components/common/Screen";
import { MilestoneRow } from "../../components/progress/MilestoneRow";
import { useMilestones } from "../../hooks/progress/useMilestones";

const TYPES: MilestoneType[] = ["streak", "minutes", "talks"];

export function MilestonesScreen(): ReactNode {
  const { t } = useTranslation();
  const milestones = useMilestones();
  return (
    <Screen background="grouped">
      <PageHeader title={t("milestones.title")} />
      <ScrollView contentContainerClassName="gap-5 px-gutter pb-5 pt-2">
        {TYPES.map((type) => (
          <RowGroup key={type} title={t(`milestones.groups.${type}`)}>
            {milestones
              .filter((milestone) => milestone.type === type)
              .map((milestone) => (
                <MilestoneRow key={milestone.code} milestone={milestone} />
              ))}
          </RowGroup>
        ))}
      </ScrollView>
    </Screen>
  );
}
