import { type ContentSummary, formatClock } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRequireAccount } from "../../hooks/account/useRequireAccount";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";

export function SadhuButton({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { device, notes, overlays, playback } = useServices();
  const requireAccount = useRequireAccount();

  function saySadhu(): void {
    // The position is taken first, because the talk plays on while a guest signs in.
    const positionSec = playback.player.positionOf(item);
    requireAccount(() => {
      const mark = notes.sadhuMarks.add(item, positionSec);
      device.tapLightly();
      overlays.toast(t("sadhu.saidAt", { time: formatClock(mark.positionSec) }));
    });
  }

  if (item.kind === "meditation") return null;
  return (
    <Button
      variant="soft"
      size="small"
      icon="hands-pray"
      label={t("sadhu.say")}
      spokenLabel={t("sadhu.sayHere")}
      onPress={saySadhu}
      className="grow"
    />
  );
}
