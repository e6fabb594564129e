import { mdiChevronLeft } from "@mdi/js";
import type { ReactElement } from "react";
import { Link, type To } from "react-router";
import { Icon } from "./Icon";

export function BackLink({ to, text }: { to: To; text: string }): ReactElement {
  return (
    <Link
      to={to}
      className="-mb-3 -ml-2 -mt-4 inline-flex min-h-target items-center rounded-control pr-3 text-secondary font-semibold text-accentText hover:underline"
    >
      <Icon path={mdiChevronLeft} />
      {text}
    </Link>
  );
}
