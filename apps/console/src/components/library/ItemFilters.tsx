import { mdiTranslate } from "@mdi/js";
import { CONTENT_KINDS, contentStatusSchema } from "@savana/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFilters } from "../../hooks/useFilters";
import { Choices, Pill } from "../common/Choices";
import { Icon } from "../common/Icon";
import { SearchBox } from "../common/SearchBox";

export function ItemFilters(): ReactElement {
  const { t } = useTranslation();
  const { filters, changeFilters } = useFilters();
  return (
    <div className="space-y-3">
      <SearchBox
        label={t("library.search")}
        search={filters.q ?? ""}
        onSearch={(q) => changeFilters({ q })}
      />
      <Choices
        look="tabs"
        label={t("item.kind")}
        values={[undefined, ...CONTENT_KINDS]}
        chosen={filters.kind}
        textOf={(kind) => t(kind ? `kinds.${kind}` : "library.all")}
        onChoose={(kind) => changeFilters({ kind })}
      />
      <div className="flex flex-wrap justify-between gap-2">
        <Choices
          look="pills"
          label={t("library.status")}
          values={[undefined, ...contentStatusSchema.options]}
          chosen={filters.status}
          textOf={(status) => t(status ? `status.${status}` : "library.anyStatus")}
          onChoose={(status) => changeFilters({ status })}
        />
        <Pill
          aria-pressed={filters.missing !== undefined}
          onClick={() => changeFilters({ missing: filters.missing ? undefined : "translation" })}
        >
          <Icon path={mdiTranslate} size={18} />
          {t("library.missingTranslation")}
        </Pill>
      </div>
    </div>
  );
}
