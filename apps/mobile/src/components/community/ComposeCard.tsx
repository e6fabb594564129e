import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCanRespond } from "../../hooks/community/useStanding";
import type { PostDraft } from "../../services/community/postDraft";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

/** Opens the editor on a waiting draft, or else on a new post. */
export function ComposeCard({ draft }: { draft?: PostDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A draft can be read and changed even when it cannot be sent.
  const canWrite = useCanRespond() || draft !== undefined;
  return (
    <Card className="mx-gutter mb-3">
      <Touchable
        disabled={!canWrite}
        onPress={() => navigation.navigate("PostEditor", { draftId: draft?.id })}
        className="flex-row items-center gap-3 py-2.5 pl-4 pr-2.5"
      >
        <View className="flex-1">
          {draft && (
            <Text variant="caption" strong tone="accentText">
              {t("community.continueDraft")}
            </Text>
          )}
          <Text tone="muted" numberOfLines={draft ? 1 : undefined}>
            {draft ? draft.title.trim() || draft.body.trim() : t("community.sharePrompt")}
          </Text>
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-accent">
          <Icon name="pencil" size={22} tone="onAccent" />
        </View>
      </Touchable>
    </Card>
  );
}
