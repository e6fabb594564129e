import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useLanguage } from "../../hooks/useLanguage";
import { Button } from "../common/Button";
import { DownloadControl } from "./DownloadControl";

/** Offered when a stream fails. Once it is pressed, the Player's own button shows the progress. */
export function DownloadInsteadButton({ item }: { item: ContentSummary }): ReactNode {
  return (
    <DownloadControl items={[item]} title={inLanguage(item, "title", useLanguage())}>
      {({ status, icon, spokenLabel, onPress }) =>
        status === "none" && (
          <Button
            variant="plain"
            size="small"
            className="grow border border-progress"
            icon={icon}
            label={spokenLabel}
            onPress={onPress}
          />
        )
      }
    </DownloadControl>
  );
}
