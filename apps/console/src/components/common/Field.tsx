import { type Language, toFieldProblem } from "@savana/core";
import clsx from "clsx";
import { type ComponentProps, type ReactElement, type ReactNode, useId } from "react";
import { type FieldError, get, useFormContext, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

export const FIELD_SUFFIXES = { si: "Si", en: "En" } as const;

export interface FieldProps {
  /** The field's name in the form around it. */
  name: string;
  label: string;
  /** Given for one side of a pair, such as `titleSi`. */
  language?: Language;
  /** The most characters it takes. The schema checks this; here it is only for the error message. */
  max?: number;
}

export interface ControlProps {
  id: string;
  lang?: Language;
  "aria-invalid": boolean;
  "aria-describedby": string;
}

function useProblemText({ name, language, max }: FieldProps): string | undefined {
  const { t } = useTranslation();
  const error = get(useFormState({ name }).errors, name) as FieldError | undefined;
  if (!error) return undefined;

  const problem = toFieldProblem(error.message);
  if (problem === "too_long" && max) return t("fieldProblems.atMost", { max });
  return t(`fieldProblems.${problem === "required" && language ? "eitherLanguage" : problem}`);
}

/** A control with its label above and its problem below. */
export function Field({
  children,
  ...field
}: FieldProps & { children: (control: ControlProps) => ReactNode }): ReactElement {
  const { t } = useTranslation();
  const id = useId();
  const problem = useProblemText(field);
  const { label, language } = field;
  return (
    <div className="min-w-0">
      <label htmlFor={id} className="mb-1.5 block text-secondary font-semibold">
        {language
          ? t("common.inLanguage", { field: label, language: t(`languages.${language}`) })
          : label}
      </label>
      {children({
        id,
        lang: language,
        "aria-invalid": !!problem,
        "aria-describedby": `${id}-problem`,
      })}
      <p
        id={`${id}-problem`}
        aria-live="polite"
        className="mt-1 text-secondary text-danger empty:mt-0"
      >
        {problem}
      </p>
    </div>
  );
}

interface TextFieldProps extends FieldProps {
  /** Makes it a box of several lines. */
  rows?: number;
  input?: ComponentProps<"input">;
  /** Turns what is typed into the form's value. */
  toValue?: (text: string) => unknown;
}

export function TextField({ rows, input, toValue, ...field }: TextFieldProps): ReactElement {
  const registration = useFormContext().register(field.name, { setValueAs: toValue });
  return (
    <Field {...field}>
      {(control) =>
        rows ? (
          <textarea
            rows={rows}
            className="field max-h-96 min-h-32 [field-sizing:content]"
            {...control}
            {...registration}
          />
        ) : (
          <input
            {...input}
            className={clsx("field", input?.className)}
            {...control}
            {...registration}
          />
        )
      }
    </Field>
  );
}

export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  return <div className="grid gap-4 md:grid-cols-2">{children}</div>;
}

/** A field's Sinhala and English sides, side by side. */
export function BilingualField({ name, ...field }: TextFieldProps): ReactElement {
  return (
    <FieldPair>
      <TextField {...field} name={name + FIELD_SUFFIXES.si} language="si" />
      <TextField {...field} name={name + FIELD_SUFFIXES.en} language="en" />
    </FieldPair>
  );
}
