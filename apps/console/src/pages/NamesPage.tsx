import { mdiAccountVoice, mdiPencil, mdiPlaylistPlay, mdiPlus, mdiTag } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../components/common/Button";
import { Card } from "../components/common/Card";
import { Choices } from "../components/common/Choices";
import { EmptyState } from "../components/common/EmptyState";
import { Icon } from "../components/common/Icon";
import { Loaded } from "../components/common/Loaded";
import { PageHeader } from "../components/common/PageHeader";
import { MissingTranslationBadge } from "../components/library/ItemBadges";
import { BothNames } from "../components/names/BothNames";
import { NameDialog } from "../components/names/NameDialog";
import { NAME_TYPES, type NameChoice, type NameType, useNames } from "../hooks/useNames";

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
      <Icon path={mdiPencil} size={20} className="text-idle" />
    </button>
  );
}

export function NamesPage(): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const [type, setType] = useState<NameType>("speaker");
  const [editing, setEditing] = useState<{ existing?: NameChoice }>();
  const shown = names.data?.filter((choice) => choice.type === type) ?? [];

  return (
    <>
      <PageHeader title={t("names.title")} about={t("names.about")}>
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
          onChoose={setType}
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
                    <NameRow choice={existing} onEdit={() => setEditing({ existing })} />
                  </li>
                ))}
              </ul>
            )
          }
        </Loaded>
      </Card>
      {editing && <NameDialog type={type} {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
