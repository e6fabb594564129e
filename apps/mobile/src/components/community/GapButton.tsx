import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Discussion } from "../../hooks/community/useDiscussion";
import type { DiscussionRow } from "../../services/community/discussionRows";
import { Button } from "../common/Button";

interface GapButtonProps {
  row: Exclude<DiscussionRow, { kind: "comment" }>;
  discussion: Discussion;
}

/** Stands where comments or replies have not been fetched yet. */
export function GapButton({ row, discussion }: GapButtonProps): ReactNode {
  const { t } = useTranslation();
  const { list, replies, loadThreads } = discussion;
  if (row.kind === "moreThreads") {
    return (
      <Button
        variant="soft"
        size="small"
        label={t(list.error ? "common.retry" : "comments.moreComments")}
        onPress={loadThreads}
        className="mx-gutter mb-3"
      />
    );
  }
  return (
    <Button
      variant="plain"
      size="small"
      icon="chevron-down"
      label={t(replies.hasFailed(row.range) ? "common.retry" : "comments.moreReplies")}
      isBusy={replies.isLoading(row.range)}
      onPress={() => replies.load(row.range)}
      className="ml-14 self-start"
    />
  );
}
