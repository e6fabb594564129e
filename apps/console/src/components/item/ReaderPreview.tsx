import { mdiChevronLeft, mdiChevronRight } from "@mdi/js";
import { inLanguage } from "@savana/core";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { splitForPreview } from "../../services/items/markdown";
import { IconButton } from "../common/Button";
import type { PreviewProps } from "./PhonePreview";
import { PreviewBlock } from "./PreviewBlock";

export function ReaderPreview({ item, language }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const body = useDeferredValue(inLanguage(item, "body", language));
  const parts = useMemo(() => splitForPreview(body), [body]);
  const [wantedPart, setWantedPart] = useState(1);
  const part = Math.min(wantedPart, parts.length);

  return (
    <div className="flex min-h-0 grow flex-col bg-sepiaPage text-sepiaInk">
      <p className="shrink-0 truncate px-gutter py-4 text-center font-semibold">
        {inLanguage(item, "title", language)}
      </p>
      <div key={part} className="grow overflow-y-auto px-gutter pb-gutter">
        {parts[part - 1]?.map(({ markdown, isCutShort }, index) => (
          <div key={index} className={isCutShort ? "" : "mb-4"}>
            <PreviewBlock markdown={markdown} />
          </div>
        ))}
      </div>
      {parts.length > 1 && (
        <div className="flex items-center justify-between border-t border-sepiaInk/10 px-2 text-secondary">
          <IconButton
            icon={mdiChevronLeft}
            label={t("preview.previous")}
            disabled={part === 1}
            onClick={() => setWantedPart(part - 1)}
          />
          <label className="flex grow flex-col items-center">
            {t("preview.part", { part, total: parts.length })}
            <input
              type="range"
              min={1}
              max={parts.length}
              value={part}
              onChange={({ target }) => setWantedPart(target.valueAsNumber)}
              className="w-full accent-accentText"
            />
          </label>
          <IconButton
            icon={mdiChevronRight}
            label={t("preview.next")}
            disabled={part === parts.length}
            onClick={() => setWantedPart(part + 1)}
          />
        </div>
      )}
    </div>
  );
}
