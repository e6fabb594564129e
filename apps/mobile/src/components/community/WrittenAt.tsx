import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTimeAgo } from "../../hooks/community/useTimeAgo";
import { Text } from "../common/Text";

export interface WrittenAtProps {
  createdAt: string;
  editedAt?: string | null;
  isShort?: boolean;
}

export function WrittenAt({ createdAt, editedAt, isShort }: WrittenAtProps): ReactNode {
  const { t } = useTranslation();
  const when = useTimeAgo(createdAt, isShort ? "short" : "long");
  return (
    <Text variant="caption" tone="muted">
      {editedAt ? `${when} · ${t("community.edited")}` : when}
    </Text>
  );
}
