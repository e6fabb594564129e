import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Discussion } from "../../hooks/community/useDiscussion";
import { Button } from "../common/Button";
import { CompactView } from "../common/CompactView";
import { Text } from "../common/Text";

interface CommentsHeadingProps {
  count: number;
  earlier: Discussion["earlier"];
  onShowEarlier(): void;
}

export function CommentsHeading({
  count,
  earlier,
  onShowEarlier,
}: CommentsHeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CompactView className="min-h-target flex-row flex-wrap content-center items-center justify-between bg-surface pl-gutter pr-2">
      <Text strong role="heading">
        {count > 0 ? t("comments.count", { count }) : t("comments.title")}
      </Text>
      {earlier && (
        <Button
          variant="plain"
          size="small"
          label={
            earlier.hasFailed
              ? t("common.retry")
              : t("comments.showEarlier", { count: earlier.count })
          }
          isBusy={earlier.isLoading}
          onPress={onShowEarlier}
        />
      )}
    </CompactView>
  );
}
