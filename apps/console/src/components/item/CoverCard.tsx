import { mdiImage } from "@mdi/js";
import { type Pictured, pictureOf } from "@savana/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import { type CoverOwner, removeCover, setCover } from "../../services/api/itemsApi";
import { ErrorAlert } from "../common/Alert";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { FileButton } from "../common/FileButton";
import { Scene } from "../common/Scene";

interface CoverCardProps {
  owner: CoverOwner;
  item: Pictured & { coverUrl: string | null };
}

export function CoverCard({ owner, item }: CoverCardProps): ReactElement {
  const { t } = useTranslation();
  const changing = useChange(owner === "series" ? "names" : "items", (picture: File | null) =>
    picture ? setCover(owner, item.id, picture) : removeCover(owner, item.id),
  );

  return (
    <Card title={t("cover.title")}>
      <div className="flex flex-wrap items-center gap-4">
        <Scene
          name={pictureOf(item).scene}
          coverUrl={item.coverUrl}
          className="size-28 rounded-control"
        />
        <div className="flex grow basis-60 flex-wrap gap-x-2 gap-y-3">
          <p className="w-full text-secondary text-muted">{t("cover.hint")}</p>
          <FileButton
            variant="soft"
            icon={mdiImage}
            accept="image/jpeg,image/png,image/webp"
            isBusy={changing.isPending}
            onFiles={([picture]) => changing.mutate(picture)}
          >
            {t("cover.choose")}
          </FileButton>
          {item.coverUrl && (
            <Button disabled={changing.isPending} onClick={() => changing.mutate(null)}>
              {t("common.remove")}
            </Button>
          )}
        </div>
      </div>
      <ErrorAlert error={changing.error} />
    </Card>
  );
}
