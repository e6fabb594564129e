import { formatDate, LANGUAGES } from "@savana/core";
import clsx from "clsx";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import type { CheckedRow } from "../../services/quotes/checkRows";

const EXAMPLE: CheckedRow = {
  number: 2,
  cells: {
    showOn: "2027-01-31",
    textSi: "සියලු දේට සිත පෙරටු වෙයි.",
    textEn: "Mind goes before all things.",
    sourceSi: "ධම්මපදය 1",
    source: "Dhammapada 1",
  },
  isBroken: false,
  days: [],
};

function Cell({ children }: { children: ReactNode }): ReactElement {
  return (
    <td className="px-3 py-2 align-top">
      <div className="line-clamp-3">{children}</div>
    </td>
  );
}

function Row({ row: { number, cells, days, problem } }: { row: CheckedRow }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [first, second] = days.map((day) => formatDate(day, language));
  return (
    <tbody className={clsx("border-t border-line", problem && "bg-dangerSoft")}>
      <tr>
        <th
          scope="rowgroup"
          rowSpan={problem ? 2 : 1}
          className="px-3 py-2 align-top font-semibold"
        >
          {number}
        </th>
        <Cell>{days.length === 1 ? first : cells.showOn}</Cell>
        <Cell>{cells.textSi}</Cell>
        <Cell>{cells.textEn}</Cell>
        <Cell>{cells.sourceSi}</Cell>
        <Cell>{cells.source}</Cell>
      </tr>
      {problem && (
        <tr>
          <td colSpan={5} className="px-3 pb-2 font-semibold text-danger">
            <p className="max-w-[calc(100vw-170px)]">
              {t(`quoteImport.${problem}`, { written: cells.showOn, first, second })}
            </p>
          </td>
        </tr>
      )}
    </tbody>
  );
}

/** Rows with a problem come first, so that none hides in a year of quotes. */
export function SheetPreview({ rows }: { rows: CheckedRow[] }): ReactElement {
  const { t } = useTranslation();
  const ordered = [...rows.filter((row) => row.problem), ...rows.filter((row) => !row.problem)];
  return (
    <div className="max-h-[50dvh] overflow-auto rounded-control border border-line">
      <table className="w-full min-w-[880px] table-fixed text-left text-secondary">
        <thead className="sticky top-0 bg-control">
          <tr className="*:px-3 *:py-2 *:font-semibold">
            <th className="w-20 text-muted">{t("quoteImport.row")}</th>
            <th className="w-44">{t("quotes.day")}</th>
            <th>{t("languages.si")}</th>
            <th>{t("languages.en")}</th>
            {LANGUAGES.map((side) => (
              <th key={side} className="w-40">
                {t("common.inLanguage", {
                  field: t("quotes.source"),
                  language: t(`languages.${side}`),
                })}
              </th>
            ))}
          </tr>
        </thead>
        {ordered.map((row) => (
          <Row key={row.number} row={row} />
        ))}
      </table>
    </div>
  );
}

export function ExampleSheet(): ReactElement {
  return <SheetPreview rows={[EXAMPLE]} />;
}
