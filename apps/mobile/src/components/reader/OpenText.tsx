import { useFocusEffect } from "@react-navigation/native";
import { type ContentItem, inLanguage, type ReadingText } from "@savana/core";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReaderLook } from "../../hooks/reader/useReaderLook";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { IconButton } from "../common/IconButton";
import { PageHeader } from "../common/PageHeader";
import { Text } from "../common/Text";
import { Contents } from "./Contents";
import { NewVersionBar, PositionOfferBar } from "./OfferBars";
import { ReaderFooter } from "./ReaderFooter";
import { TextPages } from "./TextPages";

export function OpenText({ item, text }: { item: ContentItem; text: ReadingText }): ReactNode {
  const { t } = useTranslation();
  const { reading } = useServices();
  const language = useLanguage();
  const { ink, quiet, fillColor } = useReaderLook();
  const [isInContents, setIsInContents] = useState(false);
  const bookmark = useMemo(() => reading.bookmarkIn(item.id, text), [item.id, reading, text]);
  // Only while it is in front: the same text may be opened again from its teacher's page.
  useFocusEffect(useCallback(() => bookmark.open(), [bookmark]));

  return (
    <View className="flex-1">
      <View aria-hidden={isInContents} collapsable={false} className="flex-1">
        <PageHeader title={inLanguage(item, "title", language)} tone={ink}>
          {text.headings.length > 1 && (
            <IconButton
              icon="format-list-bulleted"
              tone={ink}
              label={t("reader.contents")}
              onPress={() => setIsInContents(true)}
            />
          )}
        </PageHeader>
        {text.language !== language && (
          <Text variant="caption" tone={quiet} className="px-6 pb-2 text-center">
            {t(`reader.onlyIn.${text.language}`)}
          </Text>
        )}
        <View className="h-px" style={{ backgroundColor: fillColor }} />
        <TextPages item={item} bookmark={bookmark} />
        <NewVersionBar item={item} />
        <PositionOfferBar bookmark={bookmark} />
        <ReaderFooter item={item} bookmark={bookmark} />
      </View>
      {isInContents && <Contents bookmark={bookmark} onClose={() => setIsInContents(false)} />}
    </View>
  );
}
