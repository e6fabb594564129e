import type { Author } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { authorName } from "../../services/community/authorName";
import { Badge } from "../common/Badge";
import { Text } from "../common/Text";

interface AuthorNameProps {
  author: Author;
  /** Follows the name on its line. */
  children?: ReactNode;
}

export function AuthorName({ author, children }: AuthorNameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      <Text variant="secondary" strong tone={author.id ? "ink" : "muted"} className="shrink">
        {authorName(author, t)}
      </Text>
      {author.isMonastery && <Badge label={t("community.monastery")} />}
      {children}
    </View>
  );
}
