import type { Names } from "@savana/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage, useTitleOf } from "../../hooks/useLanguage";
import { cellOf, FIELD_COLUMNS, headingsIn } from "../../services/catalogue/columns";
import type { ChangedRow, ImportPreview, RefusedRow } from "../../services/catalogue/previewImport";
import { Badge } from "../common/Badge";
import { Button } from "../common/Button";

const ROWS_AT_A_TIME = 200;

function Refusal({ row: { number, problem, column, cell } }: { row: RefusedRow }): ReactElement {
  const { t } = useTranslation();
  const headings = headingsIn(useLanguage());
  return (
    <li className="bg-dangerSoft px-3 py-2">
      <p className="line-clamp-2">
        <span className="font-semibold">{t("catalogue.row", { number })}</span>
        {column && ` · ${headings[column]}: “${cell}”`}
      </p>
      <p className="font-semibold text-danger">{t(`catalogue.problems.${problem}`)}</p>
    </li>
  );
}

function Change({ row, names }: { row: ChangedRow; names: Names }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const titleOf = useTitleOf();
  const { number, item, edits, isStale } = row;
  return (
    <li className="space-y-1 px-3 py-2">
      <p className="flex flex-wrap items-center justify-between gap-x-3 font-semibold">
        {t("catalogue.row", { number })} · {titleOf(item)}
        {isStale && <Badge tone="accent">{t("catalogue.stale")}</Badge>}
      </p>
      {FIELD_COLUMNS.filter((column) => column in edits).map((column) => (
        <p
          key={column}
          className="grid items-baseline gap-x-3 gap-y-0.5 whitespace-pre-line md:grid-cols-[11rem_1fr_1fr]"
        >
          <span className="text-muted">{headingsIn(language)[column]}</span>
          <del className="min-w-0 rounded bg-control px-2 py-0.5 text-muted no-underline">
            {cellOf(item, column, names, language) || t("conflict.blank")}
          </del>
          <ins className="min-w-0 rounded bg-mint px-2 py-0.5 no-underline">
            → {cellOf({ ...item, ...edits }, column, names, language) || t("conflict.blank")}
          </ins>
        </p>
      ))}
    </li>
  );
}

/** Rows that need attention come first: the refused, then those that may undo a later save. */
export function ChangeList({
  preview,
  names,
}: {
  preview: ImportPreview;
  names: Names;
}): ReactElement {
  const { t } = useTranslation();
  const headings = headingsIn(useLanguage());
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  const { refused, changed, unchangedCount, missingColumns } = preview;
  const rows = [
    ...refused,
    ...changed.filter((row) => row.isStale),
    ...changed.filter((row) => !row.isStale),
  ];

  return (
    <>
      <p className="flex flex-wrap gap-2">
        <Badge tone="done">{t("catalogue.changed", { count: changed.length })}</Badge>
        <Badge tone="plain">{t("catalogue.unchanged", { count: unchangedCount })}</Badge>
        {refused.length > 0 && (
          <Badge tone="danger">{t("quoteImport.leftOut", { count: refused.length })}</Badge>
        )}
      </p>
      {missingColumns.length > 0 && (
        <p className="text-secondary text-muted">
          {t("catalogue.missingColumns", {
            columns: missingColumns.map((column) => headings[column]).join(", "),
          })}
        </p>
      )}
      <ul className="max-h-[50dvh] divide-y divide-line overflow-auto rounded-control border border-line text-secondary">
        {rows.length === 0 && (
          <li className="p-6 text-center text-muted">{t("catalogue.noChanges")}</li>
        )}
        {rows
          .slice(0, shownCount)
          .map((row) =>
            "problem" in row ? (
              <Refusal key={row.number} row={row} />
            ) : (
              <Change key={row.number} row={row} names={names} />
            ),
          )}
        {rows.length > shownCount && (
          <li className="p-2">
            <Button className="w-full" onClick={() => setShownCount(shownCount + ROWS_AT_A_TIME)}>
              {t("common.showMore")}
            </Button>
          </li>
        )}
      </ul>
    </>
  );
}
