import { localDay } from "@savana/core";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { SearchField } from "../../components/common/SearchField";
import { AddSittingSheet } from "../../components/days/AddSittingSheet";
import { HistoryList } from "../../components/days/HistoryList";
import { MonthCalendar } from "../../components/days/MonthCalendar";
import { useHistorySearch, useMonthHistory } from "../../hooks/days/useHistory";
import { useNow } from "../../hooks/useNow";
import { useSettledValue } from "../../hooks/useSettledValue";

/** The calendar, and the month's practice from the selected day backwards. */
function Month(): ReactNode {
  const { t } = useTranslation();
  const today = useNow(localDay);
  const [day, setDay] = useState(today);
  const [isAdding, setIsAdding] = useState(false);
  const month = day.slice(0, "YYYY-MM".length);
  const monthEntries = useMonthHistory(month);
  const poyaDays: string[] = [];
  const entries = useMemo(
    () => monthEntries.filter((entry) => entry.day <= day),
    [day, monthEntries],
  );

  return (
    <>
      <HistoryList
        entries={entries}
        header={
          <View className="gap-3">
            <MonthCalendar day={day} today={today} poyaDays={poyaDays} onSelect={setDay} />
            <Button
              variant="soft"
              size="small"
              icon="plus"
              label={t("myDays.addSitting")}
              className="mx-gutter"
              onPress={() => setIsAdding(true)}
            />
          </View>
        }
        empty={
          <EmptyState scene="lamp" title={t("myDays.empty")} message={t("myDays.emptyHint")} />
        }
      />
      {isAdding && (
        <AddSittingSheet
          firstDay={day}
          today={today}
          onAdded={setDay}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

function Matches({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <HistoryList
      entries={useHistorySearch(query)}
      empty={
        <EmptyState
          scene="lotus"
          title={t("myDays.noMatches")}
          message={t("myDays.noMatchesHint")}
        />
      }
    />
  );
}

export function MyDaysScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const query = useSettledValue(search.trim());
  return (
    <Screen background="grouped">
      <PageHeader title={t("myDays.title")} />
      <View className="pb-2">
        <SearchField label={t("myDays.search")} value={search} onChange={setSearch} />
      </View>
      {query === "" ? <Month /> : <Matches query={query} />}
    </Screen>
  );
}
