import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "../../hooks/useServices";
import { Notice } from "./Notice";

/** Shown while the network or the server is down. `message` says what this screen can still do. */
export function OfflineBanner({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const { isOnline, isConnected, isServerAtFault } = useStore(useServices().connection.store);
  if (isOnline) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      variant="neutral"
      title={t(isConnected && isServerAtFault ? "common.serverDown" : "common.offline")}
      message={message}
      className="mx-gutter my-2"
    />
  );
}
