import { type Author, isNeutralName } from "@savana/core";
import type { TFunction } from "i18next";

/** A name that the member did not choose is shown in the reader's language. */
export function authorName(author: Pick<Author, "id" | "displayName">, t: TFunction): string {
  if (author.id === null) return t("community.formerMember");
  return isNeutralName(author.displayName) ? t("account.neutralName") : author.displayName;
}
