import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "../../constants/colors";
import { useLanguage } from "../../hooks/useLanguage";
import { IconButton } from "../common/IconButton";
import { ProgressBar } from "../common/ProgressBar";
import { DownloadControl } from "./DownloadControl";

interface DownloadIconButtonProps {
  item: ContentSummary;
  tone?: ColorName;
}

/** For a header. An icon cannot show the size, so it opens the sheet before anything is fetched. */
export function DownloadIconButton({ item, tone }: DownloadIconButtonProps): ReactNode {
  return (
    <DownloadControl items={[item]} title={inLanguage(item, "title", useLanguage())}>
      {({ status, icon, percent, spokenLabel, openSheet }) => (
        <View>
          <IconButton icon={icon} tone={tone} label={spokenLabel} onPress={openSheet} />
          {status === "downloading" && (
            <ProgressBar fraction={percent / 100} className="absolute inset-x-2.5 bottom-0.5" />
          )}
        </View>
      )}
    </DownloadControl>
  );
}
