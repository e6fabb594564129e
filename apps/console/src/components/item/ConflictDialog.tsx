import { formatDate, type ItemFields } from "@savana/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { useNameOf } from "../../hooks/useNames";
import { aroundDifference, type FieldName } from "../../services/items/edits";
import { Button } from "../common/Button";
import { Dialog, DialogActions } from "../common/Dialog";
import { FieldPair } from "../common/Field";

const SIDES = ["mine", "theirs"] as const;
type Side = (typeof SIDES)[number];
type Versions = Record<Side, ItemFields>;

const TRANSLATED_FIELDS = {
  titleSi: ["title", "si"],
  titleEn: ["title", "en"],
  descriptionSi: ["description", "si"],
  descriptionEn: ["description", "en"],
  bodySi: ["body", "si"],
  bodyEn: ["body", "en"],
} as const;

function isTranslated(name: FieldName): name is keyof typeof TRANSLATED_FIELDS {
  return name in TRANSLATED_FIELDS;
}

interface ConflictProps extends Versions {
  name: FieldName;
  chosen: Side | undefined;
  onChoose: (side: Side) => void;
}

function Conflict({ name, chosen, onChoose, ...versions }: ConflictProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const nameOf = useNameOf(language);

  function label(): string {
    if (!isTranslated(name)) return t(`item.${name}`);
    const [field, side] = TRANSLATED_FIELDS[name];
    return t("common.inLanguage", { field: t(`item.${field}`), language: t(`languages.${side}`) });
  }

  function textIn(item: ItemFields): string {
    if (name === "kind") return t(`kind.${item.kind}`);
    if (name === "speaker") return nameOf("speaker", item.speaker);
    if (name === "topics") return item.topics.map((topic) => nameOf("topic", topic)).join(", ");
    if (name === "seriesId" && item.seriesId) return nameOf("series", item.seriesId);
    if (name === "spokenLanguage" && item[name]) return t(`languages.${item[name]}`);
    if (name === "givenOn" && item.givenOn) return formatDate(item.givenOn, language);
    return String(item[name] ?? "");
  }

  const excerpts = aroundDifference(textIn(versions.mine), textIn(versions.theirs));
  return (
    <fieldset className="min-w-0">
      <legend className="mb-1.5 text-secondary font-semibold">{label()}</legend>
      <FieldPair>
        {SIDES.map((side, index) => (
          <label
            key={side}
            className="flex min-w-0 cursor-pointer gap-3 rounded-control border-2 border-line p-3 has-[:checked]:border-progress has-[:checked]:bg-faint"
          >
            <input
              type="radio"
              name={name}
              checked={side === chosen}
              onChange={() => onChoose(side)}
              className="size-5 shrink-0 accent-accentText"
            />
            <span className="min-w-0 whitespace-pre-line">
              <span className="block text-secondary font-semibold text-accentText">
                {t(`conflict.${side}`)}
              </span>{" "}
              {excerpts[index] || t("conflict.blank")}
            </span>
          </label>
        ))}
      </FieldPair>
    </fieldset>
  );
}

interface ConflictDialogProps extends Versions {
  conflicts: FieldName[];
  /** Given the fields in which the other editor's side was chosen. */
  onResolve: (theirFields: FieldName[]) => void;
  onClose: () => void;
}

export function ConflictDialog({
  conflicts,
  onResolve,
  onClose,
  ...versions
}: ConflictDialogProps): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Partial<Record<FieldName, Side>>>({});

  return (
    <Dialog title={t("conflict.title")} width="wide" onClose={onClose}>
      <p className="text-muted">{t("conflict.text")}</p>
      {conflicts.map((name) => (
        <Conflict
          key={name}
          name={name}
          chosen={chosen[name]}
          onChoose={(side) => setChosen({ ...chosen, [name]: side })}
          {...versions}
        />
      ))}
      <DialogActions>
        <Button onClick={onClose}>{t("common.cancel")}</Button>
        <Button
          variant="primary"
          disabled={conflicts.some((name) => !chosen[name])}
          onClick={() => onResolve(conflicts.filter((name) => chosen[name] === "theirs"))}
        >
          {t("common.save")}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
