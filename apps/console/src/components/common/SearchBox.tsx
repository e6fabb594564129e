import { mdiMagnify } from "@mdi/js";
import { normaliseText, SEARCH_LIMITS } from "@savana/core";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Icon } from "./Icon";

const PAUSE_MS = 250;

interface SearchBoxProps {
  label: string;
  search: string;
  /** Called once typing pauses. */
  onSearch: (text: string) => void;
}

export function SearchBox({ label, search, onSearch }: SearchBoxProps): ReactElement {
  // While the box is in use it shows what is typed. Otherwise it follows `search`.
  const [typed, setTyped] = useState<string>();

  function report(): void {
    if (typed !== undefined && normaliseText(typed) !== search) onSearch(normaliseText(typed));
  }

  const reportAfterPause = useEffectEvent(report);
  useEffect(() => {
    const timer = setTimeout(() => reportAfterPause(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <div className="relative">
      <Icon
        path={mdiMagnify}
        className="pointer-events-none absolute left-4 top-[13px] text-muted"
      />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={SEARCH_LIMITS.max}
        value={typed ?? search}
        onChange={(event) => setTyped(event.target.value)}
        onBlur={() => {
          report();
          setTyped(undefined);
        }}
        className="field text-ellipsis border-transparent bg-control pl-12"
      />
    </div>
  );
}
