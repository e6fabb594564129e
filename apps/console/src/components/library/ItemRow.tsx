import { mdiCircleEditOutline } from "@mdi/js";
import {
  type EditorSummary,
  formatClock,
  formatDate,
  inLanguage,
  isAudioKind,
  pictureOf,
} from "@savana/core";
import clsx from "clsx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link, useLocation } from "react-router";
import { useLanguage, useTitleOf } from "../../hooks/useLanguage";
import { Badge } from "../common/Badge";
import { Scene } from "../common/Scene";
import { ItemBadges } from "./ItemBadges";

export function ItemFacts({ item }: { item: EditorSummary }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const facts = [
    t(`kind.${item.kind}`),
    inLanguage(item, "speaker", language),
    item.seriesId && `${inLanguage(item, "seriesTitle", language)} (${item.seriesPosition})`,
    item.durationSec && formatClock(item.durationSec),
    formatDate(item.givenOn ?? item.publishedAt ?? item.createdAt, language),
  ];
  return <p className="text-secondary text-muted">{facts.filter(Boolean).join(" · ")}</p>;
}

interface ItemRowProps {
  item: EditorSummary;
  hasUnsavedWork: boolean;
  isSelected: boolean;
  onToggle: () => void;
}

export function ItemRow({
  item,
  hasUnsavedWork,
  isSelected,
  onToggle,
}: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { search } = useLocation();
  const title = useTitleOf()(item);

  return (
    <li
      className={clsx(
        "flex items-center rounded-control",
        isSelected ? "bg-faint" : "hover:bg-grouped",
      )}
    >
      <label className="grid w-target shrink-0 cursor-pointer place-items-center self-stretch">
        <input
          type="checkbox"
          aria-label={t("library.select", { title })}
          checked={isSelected}
          onChange={onToggle}
          className="size-5 accent-accent"
        />
      </label>
      <Link
        to={{ pathname: `/items/${item.id}`, search }}
        className="flex min-w-0 grow items-center gap-3 rounded-control py-2.5 pr-3 sm:gap-4"
      >
        <Scene
          name={pictureOf(item).scene}
          coverUrl={item.coverUrl}
          className="size-10 rounded-thumbnail sm:size-14"
        />
        <div className="flex min-w-0 grow flex-wrap items-center gap-x-4 gap-y-1 md:flex-nowrap">
          <div className="w-full min-w-0">
            <p className="line-clamp-2 font-semibold">{title}</p>
            <ItemFacts item={item} />
            {item.recording && <p className="text-caption text-muted">{item.recording.fileName}</p>}
          </div>
          <div className="flex max-w-full shrink-0 flex-wrap gap-1.5 md:max-w-72 md:flex-row-reverse">
            <ItemBadges item={item} />
            {hasUnsavedWork && (
              <Badge tone="danger" icon={mdiCircleEditOutline}>
                {t("library.unsaved")}
              </Badge>
            )}
          </div>
          <p className="shrink-0 text-secondary tabular-nums text-muted md:w-32 md:text-right">
            {isAudioKind(item.kind) &&
              item.publishedAt &&
              t("library.minutesHeard", { minutes: item.minutesHeard })}
          </p>
        </div>
      </Link>
    </li>
  );
}
