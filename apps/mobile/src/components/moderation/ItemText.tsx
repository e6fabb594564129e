import { formatClock, hasSinhalaLetters, inLanguage, type ModerationItem } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenTarget } from "../../hooks/moderation/useOpenTarget";
import { useLanguage } from "../../hooks/useLanguage";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Quotation } from "./Quotation";

/** The words in full, since all of them are being judged, under what they were answering. */
function WordsInContext({ item }: { item: ModerationItem }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { context, title, body, linkedTalk } = item;
  return (
    <>
      {context && item.postStatus !== "deleted" && (
        <Quotation label={t("moderation.under")} text={context.postText} lines={2} />
      )}
      {context && context.answeredText !== null && (
        <Quotation label={t("moderation.answering")} text={context.answeredText} lines={3} />
      )}
      {title !== null && (
        <Text variant={hasSinhalaLetters(title) ? "heading" : "title"}>{title}</Text>
      )}
      {item.status === "deleted" ? (
        <Text tone="muted">{t("moderation.deletedCase")}</Text>
      ) : (
        <Text>{body}</Text>
      )}
      {linkedTalk && (
        <Quotation
          label={
            linkedTalk.positionSec === null
              ? t("moderation.linkedTalk")
              : t("moderation.linkedMoment", { time: formatClock(linkedTalk.positionSec) })
          }
          text={inLanguage(linkedTalk, "title", language)}
        />
      )}
    </>
  );
}

export function ItemText({ item }: { item: ModerationItem }): ReactNode {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  if (item.status === "deleted") return <WordsInContext item={item} />;
  return (
    <Touchable
      accessibilityHint={t("moderation.open")}
      onPress={() => openTarget(item)}
      className="min-h-target justify-center gap-1.5"
    >
      <WordsInContext item={item} />
    </Touchable>
  );
}
