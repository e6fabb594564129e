import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { errorMessage } from "../../i18n/errorMessage";
import { ApiError } from "../../services/api/apiError";
import { Text } from "../common/Text";

const WORDED_CODES = ["wrong_code", "mail_unavailable", "deletion_unconfirmed"] as const;

/** Why the last request failed, in a line above the button that tries again. */
export function RequestProblem({ error }: { error: Error | null }): ReactNode {
  const { t, i18n } = useTranslation();
  if (!error) return null;
  const code = WORDED_CODES.find((worded) => error instanceof ApiError && error.code === worded);
  return (
    <Text role="alert" variant="secondary" tone="danger">
      {code ? t(`signIn.${code}`) : errorMessage(error, i18n)}
    </Text>
  );
}
