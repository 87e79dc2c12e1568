import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../core/api/getErrorMessage";
import { Notice } from "./Notice";

type Props = { error: Error | null; onRetry?: () => void };

/** Explains why an action failed. Renders nothing while `error` is null. */
export function ErrorNotice({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const action = onRetry && { label: t("actions.retry"), onPress: onRetry };

  return error && <Notice tone="error" message={getErrorMessage(error)} action={action} />;
}
