import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useLibraryAction } from "../../hooks/listening/useLibraryAction";
import { useQueueActions, useUpNext } from "../../hooks/listening/useUpNext";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Button, type ButtonProps } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { Notice } from "../common/Notice";
import { OfflineBanner } from "../common/OfflineBanner";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { ItemRow } from "../library/ItemRow";

interface UpNextSheetProps {
  item: ContentSummary;
  onClose(): void;
}

function FindTalksButton({ item: { seriesId }, onClose }: UpNextSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLibrary = useLibraryAction();
  const action: ButtonProps = seriesId
    ? {
        label: t("upNext.chooseFromSeries"),
        onPress: () => navigation.navigate("Series", { seriesId }),
      }
    : openLibrary;
  function leave(): void {
    onClose();
    action.onPress();
  }
  return <Button {...action} variant="soft" className="mx-gutter mt-2" onPress={leave} />;
}

/** The queue, and the ways to add the talk whose page this is. */
export function UpNextSheet({ item, onClose }: UpNextSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openItem = useOpenItem();
  const { upNext } = useServices().playback;
  const queue = useUpNext();
  const actions = useQueueActions(item);
  const titleOf = (talk: ContentSummary): string => inLanguage(talk, "title", language);

  return (
    <Sheet title={t("upNext.title")} onClose={onClose}>
      {actions.length > 0 && !queue.some(({ id }) => id === item.id) && (
        <Notice icon="headphones" title={titleOf(item)} className="mx-gutter mb-3">
          {actions.map((action) => (
            <Button key={action.label} size="small" className="max-w-full grow" {...action} />
          ))}
        </Notice>
      )}
      <Text variant="secondary" tone="muted" className="px-gutter pb-2">
        {t(queue.length > 0 ? "upNext.hint" : "upNext.empty")}
      </Text>
      {queue.length > 0 ? (
        <OfflineBanner message={t("upNext.offline")} />
      ) : (
        <FindTalksButton item={item} onClose={onClose} />
      )}
      {queue.map((talk, index) => (
        <ItemRow
          key={talk.id}
          item={talk}
          onPress={() => {
            onClose();
            openItem(talk);
          }}
          trailing={
            <>
              {index > 0 && (
                <IconButton
                  icon="arrow-collapse-up"
                  iconSize={22}
                  tone="muted"
                  label={t("upNext.moveFirst", { title: titleOf(talk) })}
                  onPress={() => upNext.add(talk, "first")}
                />
              )}
              <IconButton
                icon="minus-circle-outline"
                iconSize={22}
                tone="muted"
                label={t("upNext.remove", { title: titleOf(talk) })}
                onPress={() => upNext.remove(talk.id)}
              />
            </>
          }
        />
      ))}
    </Sheet>
  );
}
