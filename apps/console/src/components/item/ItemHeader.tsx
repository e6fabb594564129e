import { mdiHeadphones, mdiTrashCanOutline } from "@mdi/js";
import { type EditorItem, isAudioKind } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLocation, useNavigate } from "react-router";
import { useTitleOf } from "../../hooks/useLanguage";
import { deleteDraft } from "../../services/api/itemsApi";
import { forgetUnsavedWork } from "../../stores/unsavedWork";
import { Badge } from "../common/Badge";
import { ConfirmedButton } from "../common/ConfirmedButton";
import { PageHeader } from "../common/PageHeader";
import { ItemBadges } from "../library/ItemBadges";

export function ItemHeader({ item }: { item: EditorItem }): ReactElement {
  const { t } = useTranslation();
  const titleOf = useTitleOf();
  const navigate = useNavigate();
  const { search } = useLocation();
  const deleting = useMutation({
    mutationFn: deleteDraft,
    onSuccess: async () => {
      await navigate({ pathname: "/", search }, { replace: true });
      await forgetUnsavedWork(item.id);
    },
  });

  const badges = (
    <div className="mt-1 flex flex-wrap gap-1.5">
      <ItemBadges item={item} />
      {isAudioKind(item.kind) && item.publishedAt && (
        <Badge tone="plain" icon={mdiHeadphones}>
          {t("library.minutesHeard", { minutes: item.minutesHeard })}
        </Badge>
      )}
    </div>
  );

  return (
    <PageHeader title={titleOf(item)} about={badges}>
      {item.publishedAt === null && (
        <ConfirmedButton
          icon={mdiTrashCanOutline}
          isDestructive
          action={t("item.deleteDraft")}
          title={t("item.deleteTitle")}
          text={t("item.deleteText")}
          progress={deleting}
          onConfirm={() => deleting.mutate(item.id)}
        />
      )}
    </PageHeader>
  );
}
