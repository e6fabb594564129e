import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Discussion } from "../../hooks/community/useDiscussion";
import type { DiscussionRow } from "../../services/community/discussionRows";
import { Button } from "../common/Button";

interface GapButtonProps {
  row: Exclude<DiscussionRow, { kind: "comment" }>;
  discussion: Discussion;
  /** A screen reader presses without touching, so the list cannot notice by itself. */
  onOpen(): void;
}

/** Stands where comments or replies have not been fetched yet. */
export function GapButton({ row, discussion, onOpen }: GapButtonProps): ReactNode {
  const { t } = useTranslation();
  const { list, replies, loadThreads } = discussion;

  function open(): void {
    onOpen();
    if (row.kind === "moreThreads") loadThreads();
    else replies.load(row.range);
  }

  if (row.kind === "moreThreads") {
    return (
      <Button
        variant="soft"
        size="small"
        label={t(list.error ? "common.retry" : "comments.moreComments")}
        onPress={open}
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
      onPress={open}
      className="ml-14 self-start"
    />
  );
}
