import clsx from "clsx";
import type { ComponentProps, ReactElement } from "react";

interface ChoicesProps<Value> {
  label: string;
  values: readonly Value[];
  chosen: Value | undefined;
  textOf: (value: Value) => string;
  onChoose: (value: Value) => void;
}

export function Pill(props: ComponentProps<"button">): ReactElement {
  return (
    <button
      type="button"
      className={clsx(
        "inline-flex min-h-target items-center gap-1.5 rounded-full px-4 text-secondary transition-colors",
        "bg-control hover:bg-line active:brightness-90",
        "aria-pressed:bg-selected aria-pressed:font-semibold aria-pressed:text-onAccent",
      )}
      {...props}
    />
  );
}

function Tab(props: ComponentProps<"button">): ReactElement {
  return (
    <button
      type="button"
      className={clsx(
        "min-h-target min-w-target shrink-0 border-b-2 border-transparent text-muted hover:text-ink",
        "aria-pressed:border-ink aria-pressed:font-semibold aria-pressed:text-ink",
      )}
      {...props}
    />
  );
}

const LOOKS = {
  pills: { Choice: Pill, className: "flex flex-wrap gap-2" },
  tabs: { Choice: Tab, className: "flex flex-wrap gap-x-6 border-b border-control" },
};

/** One choice among a few, as pills or as underlined tabs. */
export function Choices<Value extends string | undefined>({
  look,
  label,
  values,
  chosen,
  textOf,
  onChoose,
}: ChoicesProps<Value> & { look: keyof typeof LOOKS }): ReactElement {
  const { Choice, className } = LOOKS[look];
  return (
    <div role="group" aria-label={label} className={className}>
      {values.map((value) => (
        <Choice key={value ?? ""} aria-pressed={value === chosen} onClick={() => onChoose(value)}>
          {textOf(value)}
        </Choice>
      ))}
    </div>
  );
}
