import { mdiChevronLeft, mdiChevronRight, mdiTableArrowUp } from "@mdi/js";
import { formatDate } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import dayjs from "dayjs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../components/common/Badge";
import { Button, IconButton } from "../components/common/Button";
import { Card } from "../components/common/Card";
import { Loaded } from "../components/common/Loaded";
import { PageHeader } from "../components/common/PageHeader";
import { ImportDialog } from "../components/quotes/ImportDialog";
import { type CalendarDay, MonthGrid } from "../components/quotes/MonthGrid";
import { QuoteDialog } from "../components/quotes/QuoteDialog";
import { useLanguage } from "../hooks/useLanguage";
import { loadMonth } from "../services/api/quotesApi";

function EmptyDays({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  if (count === 0) return <Badge tone="done">{t("quotes.full")}</Badge>;
  return <Badge tone="accent">{t("quotes.emptyDays", { count })}</Badge>;
}

export function QuotesPage(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [month, setMonth] = useState(() => dayjs());
  const [openDay, setOpenDay] = useState<CalendarDay>();
  const [isImporting, setIsImporting] = useState(false);
  const monthKey = month.format("YYYY-MM");
  const quotes = useQuery({ queryKey: ["quotes", monthKey], queryFn: () => loadMonth(monthKey) });

  return (
    <>
      <PageHeader title={t("quotes.title")} about={t("quotes.about")}>
        <Button variant="primary" icon={mdiTableArrowUp} onClick={() => setIsImporting(true)}>
          {t("quoteImport.title")}
        </Button>
      </PageHeader>
      <Card>
        <div className="flex flex-wrap items-center gap-x-1">
          <IconButton
            icon={mdiChevronLeft}
            label={t("quotes.previousMonth")}
            onClick={() => setMonth(month.subtract(1, "month"))}
          />
          <h2
            aria-live="polite"
            className="min-w-40 text-center font-display text-heading font-bold"
          >
            {formatDate(month.toDate(), language, "monthAndYear")}
          </h2>
          <IconButton
            icon={mdiChevronRight}
            label={t("quotes.nextMonth")}
            onClick={() => setMonth(month.add(1, "month"))}
          />
          <div className="grow">
            {!month.isSame(dayjs(), "month") && (
              <Button variant="quiet" onClick={() => setMonth(dayjs())}>
                {t("quotes.thisMonth")}
              </Button>
            )}
          </div>
          {quotes.data && <EmptyDays count={month.daysInMonth() - quotes.data.length} />}
        </div>
        <Loaded query={quotes}>
          {(loaded) => <MonthGrid month={month} quotes={loaded} onOpen={setOpenDay} />}
        </Loaded>
      </Card>
      {openDay && <QuoteDialog {...openDay} onClose={() => setOpenDay(undefined)} />}
      {isImporting && (
        <ImportDialog
          onImported={(firstDay) => setMonth(dayjs(firstDay))}
          onClose={() => setIsImporting(false)}
        />
      )}
    </>
  );
}
