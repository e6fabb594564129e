import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { timeAgo } from "../../services/community/timeAgo";
import { Text } from "../common/Text";

export interface WrittenAtProps {
  createdAt: string;
  editedAt?: string | null;
  isShort?: boolean;
}

export function WrittenAt({ createdAt, editedAt, isShort }: WrittenAtProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useLanguage();
  const length = isShort ? "short" : "long";
  const when = useNow(() => timeAgo(createdAt, clock.nowMs(), { t, language, length }));
  return (
    <Text variant="caption" tone="muted">
      {editedAt ? `${when} · ${t("community.edited")}` : when}
    </Text>
  );
}
