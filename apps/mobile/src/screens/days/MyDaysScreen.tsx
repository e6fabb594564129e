import { localDay } from "@savana/core";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NotPulledYet } from "../../components/account/NotPulledYet";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { IconButton } from "../../components/common/IconButton";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { SearchField } from "../../components/common/SearchField";
import { AddSittingSheet } from "../../components/days/AddSittingSheet";
import { HistoryList } from "../../components/days/HistoryList";
import { MonthCalendar } from "../../components/days/MonthCalendar";
import { useIsAwaitingPull } from "../../hooks/account/useProfile";
import type { Action } from "../../hooks/action";
import { useMonasteryDays } from "../../hooks/daily/useMonasteryDays";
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
  const monasteryDays = useMonasteryDays().filter(({ heldOn }) => heldOn.startsWith(month));
  const isAwaitingPull = useIsAwaitingPull();
  const entries = useMemo(
    () => monthEntries.filter((entry) => entry.day <= day),
    [day, monthEntries],
  );

  const addSitting: Action = {
    icon: "plus",
    label: t("myDays.addSitting"),
    onPress: () => setIsAdding(true),
  };

  return (
    <>
      <HistoryList
        entries={entries}
        header={
          <MonthCalendar day={day} today={today} monasteryDays={monasteryDays} onSelect={setDay} />
        }
        afterFirstDay={
          <Button variant="soft" size="small" className="mx-gutter mt-2" {...addSitting} />
        }
        empty={
          isAwaitingPull ? (
            <NotPulledYet title={t("myDays.notLoaded")} />
          ) : (
            <EmptyState
              scene="lamp"
              title={t("myDays.empty")}
              message={t("myDays.emptyHint")}
              action={addSitting}
            />
          )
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
  // Null while the search field is closed.
  const [search, setSearch] = useState<string | null>(null);
  const query = useSettledValue(search?.trim() ?? "");
  return (
    <Screen background="grouped">
      {search === null ? (
        <PageHeader title={t("myDays.title")}>
          <IconButton icon="magnify" label={t("myDays.search")} onPress={() => setSearch("")} />
        </PageHeader>
      ) : (
        <View className="py-1">
          <SearchField
            label={t("myDays.search")}
            value={search}
            onChange={setSearch}
            onBack={() => setSearch(null)}
          />
        </View>
      )}
      {query === "" ? <Month /> : <Matches query={query} />}
    </Screen>
  );
}
