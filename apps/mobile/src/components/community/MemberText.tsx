import { type ContentSummary, splitText, type TextPart } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useServices } from "../../hooks/useServices";
import { Text } from "../common/Text";

interface MemberTextProps {
  text: string;
  /** The talk in which a time such as "23:10" is a moment. */
  talk: ContentSummary | null;
  selectable?: boolean;
}

/** A member's words, in which web addresses and moments can be pressed. */
export function MemberText({ text, talk, selectable }: MemberTextProps): ReactNode {
  const { t } = useTranslation();
  const { device, overlays, playback } = useServices();
  const openItem = useOpenItem();

  function playFrom(positionSec: number): void {
    if (!talk) return;
    playback.player.play(talk, positionSec);
    openItem(talk);
  }

  async function openLink(url: string, host: string): Promise<void> {
    const isConfirmed = await overlays.confirm({
      title: t("community.openLinkQuestion", { host }),
      message: t("community.openLinkHint"),
      confirmLabel: t("community.openLink"),
    });
    if (isConfirmed) await device.openUrl(url).catch(() => overlays.toast(t("errors.unknown")));
  }

  function draw(part: TextPart, index: number): ReactNode {
    if (part.kind === "plain") return part.text;
    if (part.kind === "link") {
      return (
        <Text
          key={index}
          role="link"
          tone="accentText"
          className="underline"
          onPress={() => openLink(part.url, part.host)}
        >
          {part.text}
        </Text>
      );
    }
    return (
      <Text
        key={index}
        role="link"
        strong
        tone="accentText"
        aria-label={t("community.listenFrom", { time: part.text })}
        onPress={() => playFrom(part.positionSec)}
      >
        {`▸\u00A0${part.text}`}
      </Text>
    );
  }

  return (
    <Text selectable={selectable}>{splitText(text, talk?.durationSec ?? null).map(draw)}</Text>
  );
}
