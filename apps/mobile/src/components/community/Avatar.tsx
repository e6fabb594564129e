import type { Author } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { authorName } from "../../services/community/authorName";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

const SIZES = { regular: "h-10 w-10", small: "h-8 w-8" };
const MEMBER_FILLS = ["bg-mint", "bg-blush", "bg-soft"];

function fillOf({ id, isMonastery }: Author): string | undefined {
  if (id === null) return "bg-control";
  if (isMonastery) return "bg-selected";
  return MEMBER_FILLS[parseInt(id.slice(-4), 16) % MEMBER_FILLS.length];
}

interface AvatarProps {
  author: Author;
  size?: keyof typeof SIZES;
}

/** A member's first letter, on a colour that never changes. */
export function Avatar({ author, size = "regular" }: AvatarProps): ReactNode {
  const { t } = useTranslation();
  const [initial = ""] = Array.from(authorName(author, t));
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${SIZES[size]} ${fillOf(author)}`}
    >
      {author.id === null ? (
        <Icon name="account" size={20} tone="idle" />
      ) : (
        <Text variant="secondary" strong allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}
