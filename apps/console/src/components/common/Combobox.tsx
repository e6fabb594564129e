import { mdiClose } from "@mdi/js";
import clsx from "clsx";
import { type KeyboardEvent, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ControlProps } from "./Field";
import { Icon } from "./Icon";

export interface Suggestion {
  key: string;
  content: ReactNode;
  onChoose: () => void;
}

interface ComboboxProps extends ControlProps {
  placeholder: string;
  suggest: (typed: string) => Suggestion[];
  onType?: (typed: string) => void;
  /** Shows the suggestions in the flow of the page, as suits a small dialog. */
  isAlwaysOpen?: boolean;
  /** What has been chosen so far, shown inside the box. */
  children: ReactNode;
}

// Until something is typed or an arrow pressed, Enter belongs to the form around the box.
const NONE_ACTIVE = -1;

function reveal(option: HTMLElement | null): void {
  option?.scrollIntoView({ block: "nearest" });
}

/** A chosen value inside the box. Pressing it removes the value. */
export function Chip({ text, onRemove }: { text: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <button
      type="button"
      aria-label={t("common.removeNamed", { name: text })}
      onClick={onRemove}
      className="group max-w-full rounded-full py-1.5 text-left"
    >
      <span className="flex min-h-[34px] items-center gap-1.5 rounded-sheet bg-selected px-3 text-secondary font-semibold text-onAccent group-hover:bg-accent">
        <span className="min-w-0">{text}</span>
        <Icon path={mdiClose} size={16} />
      </span>
    </button>
  );
}

/** A box that suggests as one types, after the WAI-ARIA combobox pattern. */
export function Combobox({
  suggest,
  onType,
  isAlwaysOpen,
  children,
  ...input
}: ComboboxProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [isOpened, setIsOpened] = useState(false);
  const [activeIndex, setActiveIndex] = useState(NONE_ACTIVE);
  const suggestions = isOpened || isAlwaysOpen ? suggest(typed) : [];
  const active = suggestions[activeIndex];

  function show(text: string, isOpen: boolean): void {
    setTyped(text);
    onType?.(text);
    setIsOpened(isOpen);
    setActiveIndex(text ? 0 : NONE_ACTIVE);
  }

  function moveDown(): void {
    setIsOpened(true);
    setActiveIndex(active ? (activeIndex + 1) % suggestions.length : 0);
  }

  function choose(suggestion: Suggestion): void {
    suggestion.onChoose();
    show("", false);
  }

  function followKey(event: KeyboardEvent): void {
    // A Sinhala input method uses these keys while it builds a letter.
    if (event.nativeEvent.isComposing) return;
    if (event.key === "ArrowDown") moveDown();
    else if (event.key === "ArrowUp") setActiveIndex(Math.max(0, activeIndex - 1));
    else if (event.key === "Enter" && active) choose(active);
    else if (event.key === "Escape" && isOpened) show("", false);
    else return;
    event.preventDefault();
  }

  return (
    <div className="relative">
      <div className="field flex flex-wrap items-center gap-x-1.5 px-1.5 py-0 -outline-offset-1 outline-accentText has-[input:focus]:outline has-[input:focus]:outline-2">
        {children}
        <input
          {...input}
          role="combobox"
          autoComplete="off"
          aria-autocomplete="list"
          aria-expanded={suggestions.length > 0}
          aria-controls={`${input.id}-list`}
          aria-activedescendant={active && `${input.id}-${activeIndex}`}
          value={typed}
          onChange={(event) => show(event.target.value, true)}
          onClick={() => setIsOpened(true)}
          onBlur={() => setIsOpened(false)}
          onKeyDown={followKey}
          className="h-[46px] w-8 grow text-ellipsis bg-transparent px-2.5 !outline-none placeholder:text-muted"
        />
      </div>
      <ul
        id={`${input.id}-list`}
        role="listbox"
        aria-label={input.placeholder}
        tabIndex={-1}
        // The box must keep the focus, or the list would close before the click arrives.
        onMouseDown={(event) => event.preventDefault()}
        className={clsx(
          "mt-1.5 max-h-64 overflow-y-auto rounded-control bg-surface empty:hidden",
          !isAlwaysOpen && "absolute inset-x-0 z-20 p-1.5 shadow-raised",
        )}
      >
        {suggestions.map((suggestion, index) => (
          <li
            key={suggestion.key}
            id={`${input.id}-${index}`}
            ref={suggestion === active ? reveal : undefined}
            role="option"
            aria-selected={suggestion === active}
            onClick={() => choose(suggestion)}
            className="flex min-h-target cursor-pointer flex-wrap content-center items-center gap-x-2 rounded-thumbnail px-3 py-2 hover:bg-grouped aria-selected:bg-soft"
          >
            {suggestion.content}
          </li>
        ))}
      </ul>
      {typed.trim() && !isOpened && !isAlwaysOpen && (
        <p className="mt-1 text-secondary text-danger">{t("fieldProblems.notChosen")}</p>
      )}
    </div>
  );
}
