import { useTranslation } from "react-i18next";

import { Notice } from "./Notice";

type Props = { title?: string; message: string; onRetry: () => void; isRetrying: boolean };

/** A failed request, shown beside the content that is still available. */
export function RetryNotice({ title, message, onRetry, isRetrying }: Props) {
  const { t } = useTranslation();

  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={title}
      message={message}
      action={{ label: t("actions.retry"), onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
