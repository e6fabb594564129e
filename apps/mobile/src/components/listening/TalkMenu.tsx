import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../../hooks/action";
import { useQueueActions } from "../../hooks/listening/useUpNext";
import { useHeardActions } from "../../hooks/player/useHeardActions";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { ActionSheet } from "../common/ActionSheet";

export function TalkMenu({ item, onClose }: { item: ContentSummary; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const queueActions = useQueueActions(item);
  const heardActions = useHeardActions(item);
  const fromStart: Action = {
    icon: "restart",
    label: t("player.fromStart"),
    onPress: () => playback.player.play(item, 0),
  };
  return (
    <ActionSheet
      title={inLanguage(item, "title", useLanguage())}
      actions={[...queueActions, fromStart, ...heardActions]}
      onClose={onClose}
    />
  );
}
