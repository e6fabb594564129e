import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Icon } from "../common/Icon";
import { ItemMenuButton } from "../library/ItemMenu";
import { ItemRow } from "../library/ItemRow";
import { ShortDetails } from "../library/ShortDetails";

interface HandleProps {
  item: ContentSummary;
  index: number;
}

/** A screen reader cannot drag, so the handle also has an action for each direction. */
function Handle({ item, index }: HandleProps): ReactNode {
  const { t } = useTranslation();
  const { upNext } = useServices().playback;
  const title = inLanguage(item, "title", useLanguage());
  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t("upNext.move", { title, number: index + 1 })}
        accessibilityActions={[
          { name: "up", label: t("upNext.moveUp") },
          { name: "down", label: t("upNext.moveDown") },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          upNext.move(item.id, nativeEvent.actionName === "up" ? index - 1 : index + 1)
        }
        className="h-button w-target items-center justify-center"
      >
        <Icon name="drag-horizontal-variant" tone="muted" />
      </View>
    </Sortable.Handle>
  );
}

interface QueuedRowProps extends HandleProps {
  hasPlayButton: boolean;
}

export function QueuedRow({ item, index, hasPlayButton }: QueuedRowProps): ReactNode {
  return (
    <View className="-ml-3 bg-surface">
      <ItemRow
        item={item}
        leading={<Handle item={item} index={index} />}
        details={<ShortDetails item={item} />}
        trailing={hasPlayButton ? undefined : <ItemMenuButton item={item} />}
      />
    </View>
  );
}
