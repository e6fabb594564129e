import { type AuthorRecord, formatDate } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { suspensionWording } from "../../services/moderation/suspensions";
import { Text } from "../common/Text";

const CONCERNS = ["hiddenItems", "removedItems", "suspensions"] as const;

/** How long someone has been a member and how their writing has fared. */
export function AuthorRecordLines({ record }: { record: AuthorRecord }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const standing = [
    t("moderation.record.joined", { date: formatDate(record.memberSince, language) }),
    t("moderation.record.approvedPosts", { count: record.approvedPosts }),
  ];
  const concerns: string[] = CONCERNS.filter((name) => record[name] > 0).map((name) =>
    t(`moderation.record.${name}`, { count: record[name] }),
  );
  if (record.suspendedUntil) concerns.push(suspensionWording(record.suspendedUntil, language, t));

  return (
    <>
      <Text variant="caption" tone="muted">
        {standing.join(" · ")}
      </Text>
      {concerns.length > 0 && (
        <Text variant="caption" strong tone="danger">
          {concerns.join(" · ")}
        </Text>
      )}
    </>
  );
}
