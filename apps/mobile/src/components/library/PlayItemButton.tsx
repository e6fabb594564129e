import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTalkStatus } from "../../hooks/player/usePlayer";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { isSounding } from "../../services/playback/playerState";
import { IconButton, type IconButtonProps } from "../common/IconButton";

interface PlayItemButtonProps extends Pick<IconButtonProps, "variant"> {
  item: ContentSummary;
}

/** Resumes or pauses a talk from a list, without opening its page. */
export function PlayItemButton({ item, variant = "soft" }: PlayItemButtonProps): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices().playback;
  const title = inLanguage(item, "title", useLanguage());
  const isPlaying = isSounding(useTalkStatus(item.id));
  return (
    <IconButton
      variant={variant}
      icon={isPlaying ? "pause" : "play"}
      label={t(isPlaying ? "library.pauseItem" : "library.playItem", { title })}
      onPress={() => player.toggle(item)}
    />
  );
}
