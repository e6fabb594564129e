import type { Post } from "@savana/core";
import type { ReactNode } from "react";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useServices } from "../../hooks/useServices";
import { linkOf } from "../../services/community/postDraft";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { TalkLinkCard } from "./TalkLinkCard";

/** Plays a post's talk from its moment, or from the reader's own place if it names none. */
export function LinkedTalk({ post }: { post: Post }): ReactNode {
  const { player } = useServices().playback;
  const openItem = useOpenItem();
  const link = linkOf(post);
  if (!link) return null;
  return (
    <Touchable
      onPress={() => {
        player.play(link.item, link.positionSec ?? undefined);
        openItem(link.item);
      }}
    >
      <TalkLinkCard link={link}>
        <Icon name="play-circle" size={34} tone="accentIcon" />
      </TalkLinkCard>
    </Touchable>
  );
}
