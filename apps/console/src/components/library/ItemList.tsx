import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFilters } from "../../hooks/useFilters";
import { useIdsWithUnsavedWork, useItems } from "../../hooks/useItems";
import { useSelection } from "../../hooks/useSelection";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { Loaded, ShowMore } from "../common/Loaded";
import { BulkBar } from "./BulkBar";
import { ItemFilters, OrderSelect } from "./ItemFilters";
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
  const selection = useSelection(filters, list.data);

  return (
    <>
      <Card>
        <ItemFilters />
        <Loaded query={list}>
          {({ items, total }) =>
            items.length === 0 ? (
              <NoItems />
            ) : (
              <div className="-mx-3">
                <div className="flex flex-wrap items-center justify-between gap-x-4 px-3 pb-1">
                  <label className="inline-flex min-h-target cursor-pointer items-center gap-3.5 px-0.5 text-secondary text-muted">
                    <input
                      type="checkbox"
                      checked={selection.count === total}
                      onChange={({ target }) =>
                        target.checked ? selection.selectAll() : selection.clear()
                      }
                      className="size-5 accent-accent"
                    />
                    {t("library.selectAll")}
                  </label>
                  <p aria-live="polite" className="font-semibold sm:mr-auto">
                    {t("names.itemCount", { count: total })}
                  </p>
                  <OrderSelect />
                </div>
                <ul className="space-y-0.5">
                  {items.map((item) => (
                    <ItemRow
                      key={item.id}
                      item={item}
                      hasUnsavedWork={unsavedIds.includes(item.id)}
                      isSelected={selection.includes(item.id)}
                      onToggle={() => selection.toggle(item.id)}
                    />
                  ))}
                </ul>
              </div>
            )
          }
        </Loaded>
        <ShowMore list={list} />
      </Card>
      <BulkBar selection={selection} unsavedIds={unsavedIds} />
    </>
  );
}
