import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { progressOf } from "../../services/downloads/downloadsState";
import { FAILURES } from "../../services/downloads/downloadStatus";
import { Icon } from "../common/Icon";
import { STATUS_ICONS } from "./statusIcons";

/** Green once an item is on the phone, and grey while it is on its way. */
export function DownloadBadge({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const status = useDownloads((state) =>
    state.finished[item.id] ? "done" : progressOf(state, [item]).status,
  );
  if (["none", ...FAILURES].includes(status)) return null;
  return (
    <Icon
      name={STATUS_ICONS[status === "done" ? "done" : "downloading"]}
      size={18}
      tone={status === "done" ? "done" : "muted"}
      label={t(`downloads.status.${status}`)}
    />
  );
}
