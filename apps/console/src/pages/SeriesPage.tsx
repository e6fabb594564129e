import { mdiPencil, mdiTrashCanOutline } from "@mdi/js";
import { inLanguage } from "@savana/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate, useParams } from "react-router";
import { BackLink } from "../components/common/BackLink";
import { Button } from "../components/common/Button";
import { Card } from "../components/common/Card";
import { ConfirmedButton } from "../components/common/ConfirmedButton";
import { EmptyState } from "../components/common/EmptyState";
import { Loaded } from "../components/common/Loaded";
import { PageHeader } from "../components/common/PageHeader";
import { CoverCard } from "../components/item/CoverCard";
import { NameDialog } from "../components/names/NameDialog";
import { SeriesParts } from "../components/series/SeriesParts";
import { useLanguage } from "../hooks/useLanguage";
import { type NameChoice, useNames } from "../hooks/useNames";
import { loadCatalogue } from "../services/api/itemsApi";
import { deleteSeries } from "../services/api/namesApi";

const ALL_SERIES = "/names?type=series";

function Series({ choice }: { choice: NameChoice }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigate = useNavigate();
  const [isEditing, setIsEditing] = useState(false);
  const { value: seriesId, series } = choice;
  const parts = useQuery({
    queryKey: ["items", "series", seriesId],
    queryFn: () => loadCatalogue({ seriesId }),
  });
  const deleting = useMutation({
    mutationFn: deleteSeries,
    onSuccess: () => navigate(ALL_SERIES, { replace: true }),
  });

  return (
    <>
      <PageHeader
        title={inLanguage(choice, "name", language)}
        about={series && inLanguage(series, "description", language)}
      >
        <Button variant="soft" icon={mdiPencil} onClick={() => setIsEditing(true)}>
          {t("item.words")}
        </Button>
      </PageHeader>
      {series && <CoverCard owner="series" item={series} />}
      <Card title={t("series.parts")}>
        <Loaded query={parts}>
          {(items) =>
            items.length > 0 ? (
              <>
                <p className="text-secondary text-muted">{t("series.howToMove")}</p>
                <SeriesParts items={items} />
              </>
            ) : (
              <EmptyState scene="lotus" title={t("series.emptyTitle")} text={t("series.emptyText")}>
                <ConfirmedButton
                  icon={mdiTrashCanOutline}
                  isDestructive
                  action={t("series.delete")}
                  title={t("series.deleteTitle")}
                  text={t("series.deleteText")}
                  progress={deleting}
                  onConfirm={() => deleting.mutate(seriesId)}
                />
              </EmptyState>
            )
          }
        </Loaded>
      </Card>
      {isEditing && (
        <NameDialog type="series" existing={choice} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

export function SeriesPage(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams();
  const names = useNames();
  const choice = names.data?.find(({ series }) => series?.id === id);
  return (
    <>
      <BackLink to={ALL_SERIES} text={t("series.back")} />
      <Loaded query={names}>
        {() =>
          choice ? (
            <Series choice={choice} />
          ) : (
            <EmptyState scene="moon" text={t("problems.not_found")} />
          )
        }
      </Loaded>
    </>
  );
}
