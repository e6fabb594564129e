import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorAlert, useErrorText } from "./Alert";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

function Skeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <div role="progressbar" aria-label={t("common.loading")} className="motion-safe:animate-pulse">
      {["w-1/2", "w-1/3", "w-2/5", "w-1/4"].map((width) => (
        <div key={width} className="flex items-center gap-4 py-3">
          <div className="size-14 rounded-thumbnail bg-control" />
          <div className={`h-5 rounded-full bg-control ${width}`} />
        </div>
      ))}
    </div>
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error"> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A skeleton, then either the data or what went wrong with Retry. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText(query.error);
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState scene="moon" text={errorText}>
      <Button variant="primary" onClick={() => query.refetch()}>
        {t("common.retry")}
      </Button>
    </EmptyState>
  );
}

export function ShowMore({ list }: { list: UseInfiniteQueryResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {list.data !== undefined && <ErrorAlert error={list.error} />}
      {list.hasNextPage && (
        <Button
          className="w-full"
          isBusy={list.isFetchingNextPage}
          onClick={() => void list.fetchNextPage()}
        >
          {t("common.showMore")}
        </Button>
      )}
    </>
  );
}
