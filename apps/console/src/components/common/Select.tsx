import { mdiChevronDown } from "@mdi/js";
import type { ComponentProps, ReactElement } from "react";
import { Icon } from "./Icon";

export function Select(props: ComponentProps<"select">): ReactElement {
  return (
    <div className="relative">
      <select className="field appearance-none truncate pr-11" {...props} />
      <Icon path={mdiChevronDown} className="pointer-events-none absolute right-3 top-[13px]" />
    </div>
  );
}
