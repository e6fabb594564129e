import { daySchema, formatDate } from "@savana/core";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useLanguage } from "../../hooks/useLanguage";
import { type FieldProps, TextField } from "./Field";

/** The browser decides whether the day or the month comes first, so the date is spelt out too. */
export function DayField(field: FieldProps): ReactElement {
  const language = useLanguage();
  const { data: day } = daySchema.safeParse(useWatch({ name: field.name }));
  return (
    <div className="min-w-0">
      <TextField {...field} input={{ type: "date" }} toValue={(typed) => typed || null} />
      {day && <p className="mt-1 text-secondary text-muted">{formatDate(day, language)}</p>}
    </div>
  );
}
