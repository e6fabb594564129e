import { mdiChevronLeft, mdiChevronRight, mdiCircle, mdiHeadphones, mdiPlus } from "@mdi/js";
import { type EditorDay, formatDate, inLanguage } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import clsx from "clsx";
import dayjs from "dayjs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../components/common/Badge";
import { Button, IconButton } from "../components/common/Button";
import { Card } from "../components/common/Card";
import { EmptyState } from "../components/common/EmptyState";
import { Loaded } from "../components/common/Loaded";
import { PageHeader } from "../components/common/PageHeader";
import { DayDialog } from "../components/days/DayDialog";
import { useLanguage } from "../hooks/useLanguage";
import { loadDays } from "../services/api/daysApi";

function DayRow({ day, onEdit }: { day: EditorDay; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isPast = dayjs().isAfter(day.heldOn, "day");
  return (
    <button
      type="button"
      onClick={onEdit}
      className="flex w-full items-center gap-4 rounded-control px-3 py-2.5 text-left hover:bg-grouped active:bg-control"
    >
      <span
        className={clsx(
          "grid size-16 shrink-0 place-content-center rounded-thumbnail text-center",
          isPast ? "bg-control text-muted" : "bg-selected",
        )}
      >
        <span className="text-heading font-semibold leading-6">
          {formatDate(day.heldOn, language, "day")}
        </span>{" "}
        <span className="text-caption">{formatDate(day.heldOn, language, "shortMonth")}</span>
      </span>
      <span className="flex min-w-0 grow flex-wrap items-center gap-x-2 gap-y-1">
        <span className="min-w-0 grow basis-60">
          <span className="block font-semibold">{inLanguage(day, "title", language)}</span>
          <span className="line-clamp-2 text-secondary text-muted">
            {[
              formatDate(day.heldOn, language, "weekday"),
              inLanguage(day, "description", language).split("\n")[0],
            ]
              .filter(Boolean)
              .join(" · ")}
          </span>
        </span>
        {day.itemId && (
          <Badge tone="plain" icon={mdiHeadphones}>
            {inLanguage(day, "itemTitle", language)}
          </Badge>
        )}
        {day.isPoya && (
          <Badge tone="accent" icon={mdiCircle}>
            {t("days.poya")}
          </Badge>
        )}
      </span>
    </button>
  );
}

export function DaysPage(): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState(() => dayjs().year());
  const [editing, setEditing] = useState<{ day?: EditorDay }>();
  const days = useQuery({ queryKey: ["days", year], queryFn: () => loadDays(year) });

  function showSavedDay(heldOn: string): void {
    setYear(dayjs(heldOn).year());
    setEditing(undefined);
  }

  return (
    <>
      <PageHeader title={t("days.title")} about={t("days.about")}>
        <Button variant="primary" icon={mdiPlus} onClick={() => setEditing({})}>
          {t("days.add")}
        </Button>
      </PageHeader>
      <Card>
        <div className="flex items-center gap-x-3">
          <IconButton
            icon={mdiChevronLeft}
            label={t("days.previousYear")}
            onClick={() => setYear(year - 1)}
          />
          <h2 aria-live="polite" className="font-display text-heading font-bold">
            {year}
          </h2>
          <IconButton
            icon={mdiChevronRight}
            label={t("days.nextYear")}
            onClick={() => setYear(year + 1)}
          />
        </div>
        <Loaded query={days}>
          {(loaded) =>
            loaded.length === 0 ? (
              <EmptyState scene="moon" title={t("days.emptyTitle")} text={t("days.emptyText")} />
            ) : (
              <ul className="-mx-3">
                {loaded.map((day) => (
                  <li key={day.id}>
                    <DayRow day={day} onEdit={() => setEditing({ day })} />
                  </li>
                ))}
              </ul>
            )
          }
        </Loaded>
      </Card>
      {editing && (
        <DayDialog {...editing} onSaved={showSavedDay} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
