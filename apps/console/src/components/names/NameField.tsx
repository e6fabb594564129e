import { mdiPlus } from "@mdi/js";
import { normaliseText, searchEntry, searchItems } from "@savana/core";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { type NameChoice, type NameType, useNameOf, useNames } from "../../hooks/useNames";
import { Chip, Combobox, type Suggestion } from "../common/Combobox";
import { Field, type FieldProps } from "../common/Field";
import { Icon } from "../common/Icon";
import { BothNames } from "./BothNames";
import { NameDialog } from "./NameDialog";

interface NameFieldProps extends FieldProps {
  type: NameType;
  /** The field's value when nothing is chosen. Not needed for a field that holds a list. */
  blank?: "" | null;
  isAlwaysOpen?: boolean;
  onChange?: () => void;
}

function isNamed({ nameSi, nameEn }: NameChoice, text: string): boolean {
  return [nameSi, nameEn].some((name) => name?.toLowerCase() === text.toLowerCase());
}

/** Picks speakers, topics or a series from those in use, in either language, or adds a new one. */
export function NameField({
  type,
  blank,
  isAlwaysOpen,
  onChange,
  ...props
}: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<Record<string, string | string[] | null>>({ name: props.name });
  const choices = useNames().data?.filter((choice) => choice.type === type) ?? [];
  const nameOf = useNameOf(useLanguage());
  const [newName, setNewName] = useState<string>();
  const chosen = [field.value || []].flat();

  function setChosen(values: string[]): void {
    field.onChange(Array.isArray(field.value) ? values : (values.at(-1) ?? blank));
    onChange?.();
  }

  function suggest(typed: string): Suggestion[] {
    const text = normaliseText(typed);
    const others = choices.filter(({ value }) => !chosen.includes(value));
    const matches = text
      ? searchItems(others, text, ({ nameSi, nameEn }) => searchEntry([nameSi, nameEn]))
      : others;
    const suggestions = matches.map((choice) => ({
      key: choice.value,
      content: <BothNames choice={choice} />,
      onChoose: () => setChosen([...chosen, choice.value]),
    }));
    if (!text || choices.some((choice) => isNamed(choice, text))) return suggestions;

    const content = (
      <span className="flex items-center gap-2 font-semibold text-accentText">
        <Icon path={mdiPlus} />
        {t("names.addNamed", { name: text })}
      </span>
    );
    return [...suggestions, { key: "", content, onChoose: () => setNewName(text) }];
  }

  return (
    <>
      <Field {...props}>
        {(control) => (
          <Combobox
            {...control}
            placeholder={chosen.length > 0 ? "" : t("names.findOrAdd")}
            suggest={suggest}
            isAlwaysOpen={isAlwaysOpen}
          >
            {chosen.map((value) => (
              <Chip
                key={value}
                text={nameOf(type, value)}
                onRemove={() => setChosen(chosen.filter((each) => each !== value))}
              />
            ))}
          </Combobox>
        )}
      </Field>
      {newName && (
        <NameDialog
          type={type}
          typed={newName}
          onSaved={(value) => setChosen([...chosen, value])}
          onClose={() => setNewName(undefined)}
        />
      )}
    </>
  );
}
