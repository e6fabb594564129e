import { mdiArrowDown, mdiArrowUp, mdiDrag } from "@mdi/js";
import { type CatalogueItem, formatDate } from "@savana/core";
import clsx from "clsx";
import { type ReactElement, type SyntheticEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { useChange } from "../../hooks/useChange";
import { useLanguage, useTitleOf } from "../../hooks/useLanguage";
import { changeItem } from "../../services/api/itemsApi";
import { showToast } from "../../stores/toast";
import { ErrorAlert } from "../common/Alert";
import { IconButton } from "../common/Button";
import { Dock } from "../common/Dock";
import { Icon } from "../common/Icon";
import { StatusBadge } from "../library/ItemBadges";

type Position = number | null | undefined;

interface PartProps {
  part: CatalogueItem;
  positionAbove: Position;
  positionBelow: Position;
  onMove: (position: Position) => void;
}

function Part({ part, positionAbove, positionBelow, onMove }: PartProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = useTitleOf()(part);
  const [typedPosition, setTypedPosition] = useState<string>();
  const facts = [part.givenOn && formatDate(part.givenOn, language), part.fileName];

  function moveToTypedPosition(event: SyntheticEvent): void {
    event.preventDefault();
    onMove(Number(typedPosition));
    setTypedPosition(undefined);
  }

  return (
    <>
      <Icon path={mdiDrag} className="cursor-grab text-idle max-sm:hidden" />
      <form onSubmit={moveToTypedPosition} className="w-14 shrink-0">
        <input
          inputMode="numeric"
          pattern="[1-9][0-9]{0,3}"
          aria-label={t("series.positionOf", { title })}
          value={typedPosition ?? String(part.seriesPosition)}
          onChange={({ target }) => setTypedPosition(target.value)}
          onBlur={() => setTypedPosition(undefined)}
          className="field px-1 text-center font-semibold tabular-nums"
        />
      </form>
      <Link
        to={`/items/${part.id}`}
        draggable={false}
        className="flex min-h-target min-w-0 grow flex-wrap items-center gap-x-3 rounded-control"
      >
        <span className="min-w-0 grow basis-48">
          <span className="block font-semibold">{title}</span>
          <span className="block text-secondary text-muted">
            {facts.filter(Boolean).join(" · ")}
          </span>
        </span>
        {part.status !== "published" && <StatusBadge item={part} />}
      </Link>
      {/* `disabled` would take the focus away from a part that reaches either end. */}
      <div className="flex max-sm:flex-col">
        <IconButton
          icon={mdiArrowUp}
          label={t("series.moveUp", { title })}
          aria-disabled={!positionAbove}
          className="aria-disabled:opacity-30"
          onClick={() => onMove(positionAbove)}
        />
        <IconButton
          icon={mdiArrowDown}
          label={t("series.moveDown", { title })}
          aria-disabled={!positionBelow}
          className="aria-disabled:opacity-30"
          onClick={() => onMove(positionBelow)}
        />
      </div>
    </>
  );
}

/** Each move is saved at once, and the list shows only the order that the server has. */
export function SeriesParts({ items }: { items: CatalogueItem[] }): ReactElement {
  const { t } = useTranslation();
  const titleOf = useTitleOf();
  const [dragged, setDragged] = useState<CatalogueItem>();
  const [dropTargetId, setDropTargetId] = useState<string>();
  const parts = items.toSorted(
    (first, second) => Number(first.seriesPosition) - Number(second.seriesPosition),
  );
  const moving = useChange("items", async ({ id, position }: { id: string; position: number }) => {
    const moved = await changeItem(id, { seriesPosition: position });
    showToast(t("series.moved", { title: titleOf(moved), position: moved.seriesPosition }));
  });

  function move({ id, seriesPosition }: CatalogueItem, position: Position): void {
    if (position && position !== seriesPosition && !moving.isPending)
      moving.mutate({ id, position });
  }

  return (
    <>
      <ol aria-busy={moving.isPending} className="-mx-2">
        {parts.map((part, index) => (
          <li
            key={part.id}
            draggable
            onDragStart={() => setDragged(part)}
            onDragOver={(event) => {
              event.preventDefault();
              setDropTargetId(part.id);
            }}
            onDrop={(event) => {
              event.preventDefault();
              if (dragged) move(dragged, part.seriesPosition);
            }}
            onDragEnd={() => setDragged(undefined)}
            className={clsx(
              "flex items-center gap-3 rounded-control px-2 py-1.5",
              dragged && part.id === dropTargetId ? "bg-selected" : "hover:bg-grouped",
              part.id === dragged?.id && "opacity-50",
            )}
          >
            <Part
              part={part}
              positionAbove={parts[index - 1]?.seriesPosition}
              positionBelow={parts[index + 1]?.seriesPosition}
              onMove={(position) => move(part, position)}
            />
          </li>
        ))}
      </ol>
      {moving.isError && (
        <Dock>
          <ErrorAlert error={moving.error} />
        </Dock>
      )}
    </>
  );
}
