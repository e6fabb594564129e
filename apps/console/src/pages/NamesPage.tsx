import {
  mdiAccountVoice,
  mdiCallMerge,
  mdiChevronRight,
  mdiPencil,
  mdiPlaylistPlay,
  mdiPlus,
  mdiTag,
} from "@mdi/js";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate, useSearchParams } from "react-router";
import { Button } from "../components/common/Button";
import { Card } from "../components/common/Card";
import { Choices } from "../components/common/Choices";
import { EmptyState } from "../components/common/EmptyState";
import { Icon } from "../components/common/Icon";
import { Loaded } from "../components/common/Loaded";
import { PageHeader } from "../components/common/PageHeader";
import { MissingTranslationBadge } from "../components/library/ItemBadges";
import { BothNames } from "../components/names/BothNames";
import { MergeDialog } from "../components/names/MergeDialog";
import { NameDialog } from "../components/names/NameDialog";
import { NAME_TYPES, type NameChoice, useNames } from "../hooks/useNames";

const ICONS = { speaker: mdiAccountVoice, topic: mdiTag, series: mdiPlaylistPlay };

function NameRow({ choice, onEdit }: { choice: NameChoice; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { nameSi, nameEn } = choice;
  return (
    <button
      type="button"
      onClick={onEdit}
      className="flex w-full items-center gap-4 rounded-control px-3 py-2.5 text-left hover:bg-grouped active:bg-control"
    >
      <span className="grid size-11 shrink-0 place-items-center rounded-full bg-soft text-accentText">
        <Icon path={ICONS[choice.type]} />
      </span>
      <span className="flex min-w-0 grow flex-wrap items-center gap-x-4">
        <span className="flex min-w-0 grow basis-60 flex-col">
          <BothNames choice={choice} />
        </span>
        {(!nameSi || !nameEn || nameSi === nameEn) && <MissingTranslationBadge />}
        <span className="text-secondary text-muted">
          {t("names.itemCount", { count: choice.itemCount })}
        </span>
      </span>
      <Icon path={choice.series ? mdiChevronRight : mdiPencil} size={20} className="text-idle" />
    </button>
  );
}

export function NamesPage(): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const navigate = useNavigate();
  const [parameters, setParameters] = useSearchParams();
  const type = NAME_TYPES.find((each) => each === parameters.get("type")) ?? "speaker";
  const [isMerging, setIsMerging] = useState(false);
  const [editing, setEditing] = useState<{ existing?: NameChoice }>();
  const shown = names.data?.filter((choice) => choice.type === type) ?? [];

  function edit(existing: NameChoice): void {
    if (existing.series) void navigate(`/names/series/${existing.value}`);
    else setEditing({ existing });
  }

  return (
    <>
      <PageHeader title={t("names.title")} about={t("names.about")}>
        {type !== "series" && shown.length > 1 && (
          <Button variant="soft" icon={mdiCallMerge} onClick={() => setIsMerging(true)}>
            {t("names.merge")}
          </Button>
        )}
        <Button variant="primary" icon={mdiPlus} onClick={() => setEditing({})}>
          {t(`names.add.${type}`)}
        </Button>
      </PageHeader>
      <Card>
        <Choices
          look="tabs"
          label={t("item.kind")}
          values={NAME_TYPES}
          chosen={type}
          textOf={(each) => t(`names.list.${each}`)}
          onChoose={(chosen) => setParameters({ type: chosen }, { replace: true })}
        />
        <Loaded query={names}>
          {() =>
            shown.length === 0 ? (
              <EmptyState
                scene="olaBook"
                title={t("names.emptyTitle")}
                text={t("names.emptyText")}
              />
            ) : (
              <ul className="-mx-3">
                {shown.map((existing) => (
                  <li key={existing.value}>
                    <NameRow choice={existing} onEdit={() => edit(existing)} />
                  </li>
                ))}
              </ul>
            )
          }
        </Loaded>
      </Card>
      {isMerging && type !== "series" && (
        <MergeDialog type={type} onClose={() => setIsMerging(false)} />
      )}
      {editing && <NameDialog type={type} {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
