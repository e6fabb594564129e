import { mdiAlertCircleOutline, mdiTranslate } from "@mdi/js";
import { CONTENT_KINDS, EDITOR_ORDERS, EDITOR_STATUSES, inLanguage } from "@savana/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFilters } from "../../hooks/useFilters";
import { useLanguage } from "../../hooks/useLanguage";
import { type NameType, useNames, useYears } from "../../hooks/useNames";
import { Choices, Pill } from "../common/Choices";
import { Icon } from "../common/Icon";
import { SearchBox } from "../common/SearchBox";
import { Select } from "../common/Select";

const MISSING_FILTERS = [
  { missing: "audio", icon: mdiAlertCircleOutline, label: "library.missingAudio" },
  { missing: "translation", icon: mdiTranslate, label: "library.missingTranslation" },
] as const;

interface Option {
  value: string;
  text: string;
}

interface FilterSelectProps {
  name: "speaker" | "seriesId" | "topic" | "year";
  options: Option[];
}

function FilterSelect({ name, options }: FilterSelectProps): ReactElement {
  const { t } = useTranslation();
  const { filters, changeFilters } = useFilters();
  return (
    <Select
      aria-label={t(`library.filterBy.${name}`)}
      value={filters[name] ?? ""}
      onChange={({ target }) => changeFilters({ [name]: target.value })}
    >
      <option value="">{t(`library.any.${name}`)}</option>
      {options.map(({ value, text }) => (
        <option key={value} value={value}>
          {text}
        </option>
      ))}
    </Select>
  );
}

export function OrderSelect(): ReactElement {
  const { t } = useTranslation();
  const { filters, changeFilters } = useFilters();
  return (
    <Select
      aria-label={t("library.order")}
      value={filters.order ?? "added"}
      onChange={({ target }) => changeFilters({ order: target.value })}
    >
      {EDITOR_ORDERS.map((order) => (
        <option key={order} value={order}>
          {t(`library.orders.${order}`)}
        </option>
      ))}
    </Select>
  );
}

export function ItemFilters(): ReactElement {
  const { t } = useTranslation();
  const { filters, changeFilters } = useFilters();
  const language = useLanguage();
  const names = useNames().data ?? [];
  const years = useYears();

  function optionsOf(type: NameType): Option[] {
    return names
      .filter((choice) => choice.type === type)
      .map((choice) => ({ value: choice.value, text: inLanguage(choice, "name", language) }))
      .sort((first, second) => first.text.localeCompare(second.text, language));
  }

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
      <div className="grid grid-cols-2 gap-2 text-secondary md:grid-cols-4">
        <FilterSelect name="speaker" options={optionsOf("speaker")} />
        <FilterSelect name="seriesId" options={optionsOf("series")} />
        <FilterSelect name="topic" options={optionsOf("topic")} />
        <FilterSelect
          name="year"
          options={years.map(String).map((year) => ({ value: year, text: year }))}
        />
      </div>
      <div className="flex justify-between gap-2 max-sm:overflow-x-auto max-sm:*:shrink-0 sm:flex-wrap">
        <Choices
          look="pills"
          label={t("library.status")}
          values={[undefined, ...EDITOR_STATUSES]}
          chosen={filters.status}
          textOf={(status) => t(status ? `status.${status}` : "library.anyStatus")}
          onChoose={(status) => changeFilters({ status })}
        />
        <div className="flex flex-wrap gap-2">
          {MISSING_FILTERS.map(({ missing, icon, label }) => (
            <Pill
              key={missing}
              aria-pressed={filters.missing === missing}
              onClick={() => changeFilters({ missing: filters.missing === missing ? "" : missing })}
            >
              <Icon path={icon} size={18} />
              {t(label)}
            </Pill>
          ))}
        </div>
      </div>
    </div>
  );
}
