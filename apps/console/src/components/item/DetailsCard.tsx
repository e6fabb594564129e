import { CONTENT_KINDS, isAudioKind, type ItemFields, SPOKEN_LANGUAGES } from "@savana/core";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "../common/Card";
import { DayField } from "../common/DayField";
import { Field, FieldPair, TextField } from "../common/Field";
import { Select } from "../common/Select";
import { NameField } from "../names/NameField";

export function DetailsCard({ isAudio }: { isAudio: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, register, setValue } = useFormContext<ItemFields>();
  const seriesId = useWatch({ control, name: "seriesId" });

  return (
    <Card title={t("item.details")}>
      <FieldPair>
        <NameField
          name="speaker"
          type="speaker"
          label={t(isAudio ? "item.speaker" : "item.author")}
          blank=""
        />
        <DayField name="givenOn" label={t("item.givenOn")} />
        <NameField name="topics" type="topic" label={t("item.topics")} />
        <Field name="kind" label={t("item.kind")}>
          {(select) => (
            <Select {...select} {...register("kind")}>
              {CONTENT_KINDS.filter((kind) => isAudioKind(kind) === isAudio).map((kind) => (
                <option key={kind} value={kind}>
                  {t(`kind.${kind}`)}
                </option>
              ))}
            </Select>
          )}
        </Field>
        {isAudio && (
          <Field name="spokenLanguage" label={t("item.spokenLanguage")}>
            {(select) => (
              <Select
                {...select}
                {...register("spokenLanguage", { setValueAs: (code: string) => code || null })}
              >
                <option value="">{t("item.notSet")}</option>
                {SPOKEN_LANGUAGES.map((language) => (
                  <option key={language} value={language}>
                    {t(`languages.${language}`)}
                  </option>
                ))}
              </Select>
            )}
          </Field>
        )}
        <NameField
          name="seriesId"
          type="series"
          label={t("item.seriesId")}
          blank={null}
          onChange={() => setValue("seriesPosition", null)}
        />
        {seriesId && (
          <TextField
            name="seriesPosition"
            label={t("item.seriesPosition")}
            input={{ type: "number", min: 1, placeholder: t("item.seriesEnd") }}
            toValue={(place) => (place ? Number(place) : null)}
          />
        )}
      </FieldPair>
    </Card>
  );
}
