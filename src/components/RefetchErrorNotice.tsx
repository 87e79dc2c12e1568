import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useQueryRetry } from "./hooks/useQueryRetry";
import { Notice } from "./Notice";

type Props = { query: UseQueryResult<unknown>; title?: string; message: string };

/** Warns that the data on screen is old. Renders nothing unless the latest refetch failed. */
export function RefetchErrorNotice({ query, title, message }: Props) {
  const { t } = useTranslation();
  const { retry, isRetrying } = useQueryRetry(query);

  return (
    query.isRefetchError && (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={title}
        message={message}
        action={{ label: t("actions.retry"), onPress: retry, isLoading: isRetrying }}
      />
    )
  );
}
