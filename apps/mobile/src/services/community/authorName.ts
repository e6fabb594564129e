import type { Author } from "@savana/core";
import type { TFunction } from "i18next";

export function authorName(author: Author, t: TFunction): string {
  return author.id === null ? t("community.formerMember") : author.displayName;
}
