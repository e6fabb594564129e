import { formatDate } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNotedTalk } from "../../hooks/notes/useNotedTalk";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import type { NoteGroup } from "../../services/notes/noteGroups";
import { notesAsText, talkTitleOf } from "../../services/notes/noteText";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Cover } from "../library/Cover";

/** Names the talk that the notes below it belong to. */
export function NoteGroupHeading({ group }: { group: NoteGroup }): ReactNode {
  const { t } = useTranslation();
  const { device, downloads } = useServices();
  const language = useLanguage();
  const isTextLarge = useIsTextLarge();
  const { itemId, createdAt } = group.newest;
  const { talk, isUnpublished } = useNotedTalk(itemId);
  const title = talkTitleOf(group.newest, language);
  const noteCount = group.notes.length;
  const markCount = group.moments.length - noteCount;
  const facts = [
    noteCount > 0 && t("notes.count", { count: noteCount }),
    markCount > 0 && t("sadhu.count", { count: markCount }),
    formatDate(createdAt, language),
  ];

  return (
    <View className="mx-2 mb-1 mt-3 gap-2 rounded-card bg-grouped py-3 pl-3">
      <View className="flex-row items-center">
        {!isTextLarge && (
          <Cover
            item={talk ?? { id: itemId, coverKey: null }}
            className="mr-3 h-14 w-14 rounded-thumbnail"
          />
        )}
        <View className="flex-1">
          <Text strong role="heading" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {facts.filter(Boolean).join(" · ")}
          </Text>
        </View>
        {noteCount > 0 && (
          <IconButton
            icon="share-variant-outline"
            tone="muted"
            iconSize={22}
            label={t("notes.shareAll", { title })}
            onPress={() => void device.shareText(notesAsText(group, language))}
          />
        )}
      </View>
      {isUnpublished && !downloads.isDownloaded(itemId) && (
        <Text variant="secondary" tone="muted" className="pr-3">
          {t("notes.talkUnpublished")}
        </Text>
      )}
    </View>
  );
}
