import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsModerator } from "../../hooks/account/useProfile";
import { useWaitingCount } from "../../hooks/inbox/useNewsCounts";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";

/** Leads a moderator to the queue, and says how much is waiting. */
export function ModerationEntry(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useWaitingCount();
  if (!useIsModerator()) return null;
  return (
    <Card>
      <ListRow
        icon="shield-check-outline"
        label={t("moderation.title")}
        hint={count > 0 ? t("moderation.waitingCount", { count }) : undefined}
        trailing={
          <>
            {count > 0 && <Icon name="circle" size={10} tone="danger" />}
            <Icon name="chevron-right" tone="idle" />
          </>
        }
        onPress={() => navigation.navigate("Moderation")}
      />
    </Card>
  );
}
