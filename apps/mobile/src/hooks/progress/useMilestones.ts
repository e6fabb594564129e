import {
  formatCount,
  formatDate,
  type Milestone,
  milestoneProgress,
  MILESTONES,
} from "@savana/core";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useLanguage } from "../useLanguage";
import { useServices } from "../useServices";
import { useStreak } from "./useStreak";

export interface MilestoneStanding extends Milestone {
  name: string;
  isEarned: boolean;
  /** Zero while it is locked. */
  earnedAtMs: number;
  fraction: number;
  /** When it was reached, or how far along it is. */
  status: string;
}

export function useMilestones(): MilestoneStanding[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { practice, records } = useServices();
  const earned = useStore(records.milestones.store);
  const progress = {
    ...useStore(practice.progress, useShallow(milestoneProgress)),
    // Only the streak that is running can grow into the next one.
    streak: useStreak().current,
  };

  return MILESTONES.map((milestone) => {
    const earnedAt = earned[milestone.code]?.earnedAt;
    const done = progress[milestone.type];
    const target = formatCount(milestone.threshold);
    return {
      ...milestone,
      name: t(`milestones.names.${milestone.type}`, { target }),
      isEarned: earnedAt !== undefined,
      earnedAtMs: earnedAt ? Date.parse(earnedAt) : 0,
      fraction: done / milestone.threshold,
      status: earnedAt
        ? t("milestones.earnedOn", { date: formatDate(earnedAt, language) })
        : t("milestones.soFar", { done: formatCount(done), target }),
    };
  });
}
