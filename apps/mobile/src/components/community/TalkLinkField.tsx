import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useServices } from "../../hooks/useServices";
import { linkTo, type PostDraft } from "../../services/community/postDraft";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";
import { MomentPicker } from "./MomentPicker";
import { TalkLinkCard } from "./TalkLinkCard";

/** The talk that a post links, and the moment in it. */
export function TalkLinkField({ control }: { control: Control<PostDraft> }): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices().playback;
  const navigation = useNavigation();
  const {
    field: { value: link, onChange },
    fieldState,
  } = useController({ control, name: "link" });

  if (!link) {
    return (
      <Button
        variant="soft"
        icon="headphones"
        label={t("postEditor.linkTalk")}
        onPress={() => navigation.navigate("TalkPicker")}
      />
    );
  }

  const { item, positionSec } = link;
  const moveTo = (toSec: number | null): void =>
    onChange({ item, positionSec: toSec && Math.round(toSec) });
  const ownPlaceSec = (): number => linkTo(item, player.positionOf(item)).positionSec ?? 0;
  return (
    <View className="gap-1.5">
      <TalkLinkCard link={link}>
        <IconButton
          icon="close"
          iconSize={22}
          tone="muted"
          label={t("postEditor.unlinkTalk")}
          onPress={() => onChange(null)}
        />
      </TalkLinkCard>
      {fieldState.error && (
        <Text role="alert" variant="secondary" tone="danger">
          {t("postEditor.linkGone")}
        </Text>
      )}
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
        <Pill
          label={t("postEditor.wholeTalk")}
          isSelected={positionSec === null}
          onPress={() => moveTo(null)}
        />
        <Pill
          label={t("postEditor.fromMoment")}
          isSelected={positionSec !== null}
          onPress={() => moveTo(positionSec ?? ownPlaceSec())}
        />
      </View>
      {positionSec !== null && (
        <MomentPicker
          positionSec={positionSec}
          durationSec={item.durationSec ?? 0}
          onChange={moveTo}
        />
      )}
    </View>
  );
}
