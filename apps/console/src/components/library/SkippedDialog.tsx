import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { useTitleOf } from "../../hooks/useLanguage";
import type { BulkOutcome } from "../../services/items/changeMany";
import { Dialog } from "../common/Dialog";

interface SkippedDialogProps extends BulkOutcome {
  onClose: () => void;
}

/** Names each item that a change for many could not be made to, and why. */
export function SkippedDialog({
  items,
  skipped,
  doneCount,
  onClose,
}: SkippedDialogProps): ReactElement {
  const { t } = useTranslation();
  const titleOf = useTitleOf();
  const reasonsById = new Map(skipped.map(({ id, reasons }) => [id, reasons]));
  const title = t("bulk.done", { done: doneCount, total: items.length });

  return (
    <Dialog title={title} width="wide" onClose={onClose}>
      <p className="text-muted">{t("bulk.skipped")}</p>
      <ul className="space-y-2">
        {items
          .filter(({ id }) => reasonsById.has(id))
          .map((item) => (
            <li key={item.id}>
              <Link
                to={`/items/${item.id}`}
                className="block rounded-control bg-faint p-3 hover:bg-soft"
              >
                <p className="font-semibold">{titleOf(item)}</p>
                {reasonsById.get(item.id)?.map((reason) => (
                  <p key={reason} className="text-secondary text-accentText">
                    {t(`gaps.${reason}`)}
                  </p>
                ))}
              </Link>
            </li>
          ))}
      </ul>
    </Dialog>
  );
}
