import { mdiFastForward15, mdiPlay, mdiRewind15 } from "@mdi/js";
import { formatClock, formatDate, inLanguage, pictureOf } from "@savana/core";
import type { ReactElement } from "react";
import { useNameOf } from "../../hooks/useNames";
import { Badge } from "../common/Badge";
import { Icon } from "../common/Icon";
import { Scene } from "../common/Scene";
import type { PreviewProps } from "./PhonePreview";

export function PlayerPreview({ item, language }: PreviewProps): ReactElement {
  const nameOf = useNameOf(language);
  const day = item.givenOn ?? item.publishedAt;
  const byline = [nameOf("speaker", item.speaker), day && formatDate(day, language)];

  return (
    <div className="overflow-y-auto">
      <Scene name={pictureOf(item).scene} coverUrl={item.coverUrl} className="h-64 w-full" />
      <div className="relative -mt-gutter space-y-4 rounded-t-sheet bg-surface p-gutter">
        <div>
          {item.seriesId && (
            <p className="text-secondary font-semibold text-accentText">
              {nameOf("series", item.seriesId)}
            </p>
          )}
          <p className="font-display text-heading font-bold">
            {inLanguage(item, "title", language)}
          </p>
          <p className="text-secondary text-muted">{byline.filter(Boolean).join(" · ")}</p>
        </div>
        <div aria-hidden>
          <div className="flex h-1 items-center rounded-full bg-selected">
            <div className="size-4 rounded-full bg-progress" />
          </div>
          <div className="mt-2 flex justify-between text-caption text-muted">
            <span>{formatClock(0)}</span>
            <span>−{formatClock(item.durationSec ?? 0)}</span>
          </div>
          <div className="flex items-center justify-center gap-7">
            <Icon path={mdiRewind15} size={36} />
            <span className="grid size-16 place-items-center rounded-full bg-accent text-onAccent">
              <Icon path={mdiPlay} size={36} />
            </span>
            <Icon path={mdiFastForward15} size={36} />
          </div>
        </div>
        <p className="whitespace-pre-line">{inLanguage(item, "description", language)}</p>
        <div className="flex flex-wrap gap-1.5">
          {item.topics.map((topic) => (
            <Badge key={topic} tone="plain">
              {nameOf("topic", topic)}
            </Badge>
          ))}
        </div>
      </div>
    </div>
  );
}
