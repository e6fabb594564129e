import { mdiLogout } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { signOut } from "../../services/account";
import { useUploadsLeft } from "../../stores/uploads";
import { IconButton } from "../common/Button";
import { ConfirmDialog } from "../common/ConfirmDialog";

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const uploadsLeft = useUploadsLeft();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton
        icon={mdiLogout}
        label={t("frame.signOut")}
        onClick={uploadsLeft > 0 ? () => setIsAsking(true) : signOut}
        className="-mr-2"
      />
      {isAsking && (
        <ConfirmDialog
          title={t("frame.uploadsLeft", { count: uploadsLeft })}
          text={t("frame.signOutText")}
          action={t("frame.signOut")}
          isDestructive
          onConfirm={signOut}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
