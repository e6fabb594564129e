import { type Post, REACTION_TYPES, type ReactionType } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReactionList } from "../../hooks/community/useReactionList";
import { Icon } from "../common/Icon";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { UnderlineTabs } from "../common/UnderlineTabs";
import { AuthorName } from "./AuthorName";
import { Avatar } from "./Avatar";
import { MoreOfList } from "./MoreOfList";
import { REACTION_ICONS } from "./reactionIcons";

/** Who gave which reaction. */
export function ReactionsSheet({ post, onClose }: { post: Post; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<ReactionType | "all">("all");
  const list = useReactionList(post.id, selected === "all" ? undefined : selected);
  const typeTabs = REACTION_TYPES.map((type) => ({
    key: type,
    label: `${t(`reactions.types.${type}`)} ${post.reactions[type]}`,
  }));

  return (
    <Sheet title={t("reactions.title")} onClose={onClose}>
      <UnderlineTabs
        tabs={[{ key: "all", label: t("community.all") }, ...typeTabs]}
        selected={selected}
        onSelect={(key) => setSelected(key)}
      />
      <View className="min-h-[45vh] pt-2">
        {list.items?.map(({ member, type }) => (
          <View key={member.id} accessible className="flex-row items-center gap-3 px-gutter py-2">
            <Avatar author={member} />
            <View className="flex-1">
              <AuthorName author={member} />
            </View>
            <Icon
              name={REACTION_ICONS[type]}
              tone="accentIcon"
              label={t(`reactions.types.${type}`)}
            />
          </View>
        ))}
        {list.items?.length === 0 && (
          <Text tone="muted" className="p-8 text-center">
            {t("reactions.none")}
          </Text>
        )}
        <MoreOfList list={list} />
      </View>
    </Sheet>
  );
}
