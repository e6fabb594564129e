import { useNavigation } from "@react-navigation/native";
import { formatClock, type SadhuMark } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useServices } from "../../hooks/useServices";
import { ActionSheet } from "../common/ActionSheet";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { TimePill } from "../notes/TimePill";

function SadhuMenu({ mark, onClose }: { mark: SadhuMark; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { notes, overlays } = useServices();
  const navigation = useNavigation();

  function turnIntoNote(): void {
    navigation.navigate("NoteEditor", { anchor: notes.beginInPlaceOf(mark) });
  }

  function remove(): void {
    notes.sadhuMarks.remove(mark);
    overlays.toast(t("sadhu.removed"));
  }

  return (
    <ActionSheet
      title={t("sadhu.saidAt", { time: formatClock(mark.positionSec) })}
      actions={[
        { icon: "pencil-plus-outline", label: t("sadhu.turnIntoNote"), onPress: turnIntoNote },
        {
          icon: "trash-can-outline",
          label: t("sadhu.remove"),
          isDestructive: true,
          onPress: remove,
        },
      ]}
      onClose={onClose}
    />
  );
}

interface SadhuRowProps {
  mark: SadhuMark;
  isBusy?: boolean;
  onPlay(): void;
}

/** A member's own Sadhu, among their notes. */
export function SadhuRow({ mark, isBusy, onPlay }: SadhuRowProps): ReactNode {
  const { t } = useTranslation();
  // It names its mark, because a list may hand this row another one.
  const [menuMark, setMenuMark] = useState<SadhuMark>();
  const time = formatClock(mark.positionSec);

  return (
    <View className="flex-row items-center py-1 pr-2">
      <Touchable
        aria-label={t("notes.playFrom", { time, text: t("sadhu.say") })}
        aria-busy={isBusy}
        onPress={onPlay}
        className="min-h-target flex-1 flex-row items-center gap-3 pl-gutter"
      >
        <TimePill positionSec={mark.positionSec} isBusy={isBusy} />
        <View className="flex-row items-center gap-1.5">
          <Icon name="hands-pray" tone="accentText" size={20} />
          <Text tone="accentText">{t("sadhu.say")}</Text>
        </View>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        tone="muted"
        iconSize={22}
        label={t("sadhu.options", { time })}
        onPress={() => setMenuMark(mark)}
      />
      {menuMark && <SadhuMenu mark={menuMark} onClose={() => setMenuMark(undefined)} />}
    </View>
  );
}
