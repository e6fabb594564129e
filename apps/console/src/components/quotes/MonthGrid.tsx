import { mdiPlus } from "@mdi/js";
import { type EditorQuote, formatDate, inLanguage } from "@savana/core";
import clsx from "clsx";
import dayjs, { type Dayjs } from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { Icon } from "../common/Icon";

export interface CalendarDay {
  day: string;
  quote?: EditorQuote;
}

const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function DayCell({ day, quote, onOpen }: CalendarDay & { onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isToday = dayjs().isSame(day, "day");
  const text = quote ? inLanguage(quote, "text", language) : t("quotes.empty");

  return (
    <button
      type="button"
      aria-label={`${formatDate(day, language)}: ${text}`}
      aria-current={isToday ? "date" : undefined}
      onClick={onOpen}
      className={clsx(
        "flex min-h-target min-w-0 items-center gap-x-3 gap-y-0.5 rounded-control border p-2 text-left transition-colors active:brightness-95",
        "md:min-h-[104px] md:flex-col md:items-stretch",
        quote
          ? "border-transparent bg-soft hover:bg-selected"
          : "border-dashed border-idle hover:bg-grouped",
      )}
    >
      <span
        className={clsx(
          "grid size-7 shrink-0 place-items-center rounded-full text-secondary font-semibold",
          isToday && "bg-accent text-onAccent",
        )}
      >
        {dayjs(day).date()}
      </span>
      <span
        className={clsx(
          "flex min-w-0 items-center gap-1 px-1 text-secondary md:text-caption",
          !quote && "text-muted",
        )}
      >
        {!quote && <Icon path={mdiPlus} size={16} />}
        <span className="line-clamp-2 md:line-clamp-3">{text}</span>
      </span>
    </button>
  );
}

interface MonthGridProps {
  month: Dayjs;
  quotes: EditorQuote[];
  onOpen: (day: CalendarDay) => void;
}

/** Weeks in rows on a laptop, and a plain list of days on a narrow screen. */
export function MonthGrid({ month, quotes, onOpen }: MonthGridProps): ReactElement {
  const language = useLanguage();
  const skippedWeekdays = WEEK_FROM_MONDAY.slice(0, WEEK_FROM_MONDAY.indexOf(month.date(1).day()));
  const days = Array.from({ length: month.daysInMonth() }, (_day, index) => {
    const day = month.date(index + 1).format("YYYY-MM-DD");
    return { day, quote: quotes.find(({ showOn }) => showOn === day) };
  });

  return (
    <div className="grid gap-1.5 md:grid-cols-7">
      {WEEK_FROM_MONDAY.map((weekday) => (
        <p
          key={weekday}
          aria-hidden
          className="truncate px-3 text-caption text-muted max-md:hidden"
        >
          {formatDate(month.day(weekday).toDate(), language, "weekday")}
        </p>
      ))}
      {skippedWeekdays.map((weekday) => (
        <div key={weekday} className="max-md:hidden" />
      ))}
      {days.map((each) => (
        <DayCell key={each.day} {...each} onOpen={() => onOpen(each)} />
      ))}
    </div>
  );
}
