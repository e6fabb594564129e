import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFilters } from "../../hooks/useFilters";
import { useIdsWithUnsavedWork, useItems } from "../../hooks/useItems";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { Loaded, ShowMore } from "../common/Loaded";
import { BulkBar } from "./BulkBar";
import { ItemFilters } from "./ItemFilters";
import { ItemRow } from "./ItemRow";

function NoItems(): ReactElement {
  const { t } = useTranslation();
  const { filters, clearFilters } = useFilters();
  if (Object.keys(filters).length === 0) {
    return (
      <EmptyState scene="lotus" title={t("library.emptyTitle")} text={t("library.emptyText")} />
    );
  }
  return (
    <EmptyState scene="forest" title={t("library.noMatchTitle")} text={t("library.noMatchText")}>
      <Button onClick={clearFilters}>{t("library.clearFilters")}</Button>
    </EmptyState>
  );
}

export function ItemList(): ReactElement {
  const { t } = useTranslation();
  const { filters } = useFilters();
  const list = useItems(filters);
  const unsavedIds = useIdsWithUnsavedWork();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  // Only what is on show: a filter must never hide something that a change would reach.
  const selected = list.data?.filter(({ id }) => tickedIds.includes(id)) ?? [];

  function toggle(id: string): void {
    setTickedIds(
      tickedIds.includes(id) ? tickedIds.filter((each) => each !== id) : [...tickedIds, id],
    );
  }

  return (
    <>
      <Card>
        <ItemFilters />
        <Loaded query={list}>
          {(items) =>
            items.length === 0 ? (
              <NoItems />
            ) : (
              <div className="-mx-3">
                <label className="inline-flex min-h-target cursor-pointer items-center gap-3.5 px-3.5 text-secondary text-muted">
                  <input
                    type="checkbox"
                    checked={selected.length === items.length}
                    onChange={({ target }) =>
                      setTickedIds(target.checked ? items.map(({ id }) => id) : [])
                    }
                    className="size-5 accent-accent"
                  />
                  {t("library.selectAll")}
                </label>
                <ul className="space-y-0.5">
                  {items.map((item) => (
                    <ItemRow
                      key={item.id}
                      item={item}
                      hasUnsavedWork={unsavedIds.includes(item.id)}
                      isSelected={selected.includes(item)}
                      onToggle={() => toggle(item.id)}
                    />
                  ))}
                </ul>
              </div>
            )
          }
        </Loaded>
        <ShowMore list={list} />
      </Card>
      <BulkBar selected={selected} onClear={() => setTickedIds([])} />
    </>
  );
}
