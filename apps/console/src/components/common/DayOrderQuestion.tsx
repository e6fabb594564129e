import type { DayOrder } from "@savana/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Choices } from "./Choices";

const DAY_ORDERS: DayOrder[] = ["dayFirst", "monthFirst"];

interface DayOrderQuestionProps {
  chosen: DayOrder | undefined;
  onChoose: (order: DayOrder) => void;
}

/** Asks how a sheet's dates are written, when one such as 03/02/2027 can be read in two ways. */
export function DayOrderQuestion(props: DayOrderQuestionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="flex flex-wrap items-center justify-between gap-3 rounded-control border border-accent p-3 pl-4">
      <p className="font-semibold">{t("quoteImport.whichOrder")}</p>
      <Choices
        {...props}
        look="pills"
        label={t("quoteImport.whichOrder")}
        values={DAY_ORDERS}
        textOf={(order) => t(`quoteImport.${order}`)}
      />
    </div>
  );
}
