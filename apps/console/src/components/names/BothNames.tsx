import { type Bilingual, inLanguage } from "@savana/core";
import type { ReactElement } from "react";
import { useLanguage } from "../../hooks/useLanguage";

/** A name in the console's language, followed by the other language's where that differs. */
export function BothNames({ choice }: { choice: Bilingual<"name"> }): ReactElement {
  const shown = inLanguage(choice, "name", useLanguage());
  const other = [choice.nameSi, choice.nameEn].find((name) => name !== shown);
  return (
    <>
      <span className="min-w-0 font-semibold">{shown}</span>{" "}
      <span className="min-w-0 text-secondary text-muted">{other}</span>
    </>
  );
}
