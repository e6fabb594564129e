import { type Bilingual, type DayFields, isAudioKind } from "@savana/core";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useItems } from "../../hooks/useItems";
import { useTitleOf } from "../../hooks/useLanguage";
import { Chip, Combobox } from "../common/Combobox";
import { Field } from "../common/Field";
import { ItemFacts } from "../library/ItemRow";

/** Finds a talk in the library, and puts its id in the form's `itemId`. */
export function TalkField({ savedTitle }: { savedTitle: Bilingual<"title"> }): ReactElement {
  const { t } = useTranslation();
  const titleOf = useTitleOf();
  const { field } = useController<DayFields, "itemId">({ name: "itemId" });
  const [title, setTitle] = useState(savedTitle);
  const [search, setSearch] = useState("");
  const found = useItems({ q: search }).data?.items ?? [];

  const suggestions = found
    .filter((item) => isAudioKind(item.kind))
    .map((talk) => ({
      key: talk.id,
      content: (
        <>
          <span className="font-semibold">{titleOf(talk)}</span> <ItemFacts item={talk} />
        </>
      ),
      onChoose: (): void => {
        field.onChange(talk.id);
        setTitle(talk);
      },
    }));

  return (
    <Field name="itemId" label={t("days.talk")}>
      {(control) => (
        <Combobox
          {...control}
          placeholder={field.value ? "" : t("days.findTalk")}
          suggest={() => suggestions}
          onType={setSearch}
        >
          {field.value && <Chip text={titleOf(title)} onRemove={() => field.onChange(null)} />}
        </Combobox>
      )}
    </Field>
  );
}
