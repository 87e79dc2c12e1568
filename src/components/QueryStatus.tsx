import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../core/api/getErrorMessage";
import { useQueryRetry } from "./hooks/useQueryRetry";
import { Notice } from "./Notice";
import { ErrorState, LoadingState } from "./StatusViews";

type Props = {
  query: UseQueryResult<unknown>;
  /** For one section of a page: an error is a notice with this title instead of a full view. */
  sectionErrorTitle?: string;
};

/** Takes the place of content whose `query` has no data yet. An error stays through refetches. */
export function QueryStatus({ query, sectionErrorTitle }: Props) {
  const { t } = useTranslation();
  const { retry, isRetrying } = useQueryRetry(query);
  // A query without data resets its `error` to null when a refetch starts.
  const [lastError, setLastError] = useState(query.error);
  if (query.error && query.error !== lastError) {
    setLastError(query.error);
  }

  if (!lastError || query.errorUpdateCount === 0) {
    return <LoadingState />;
  }
  const message = getErrorMessage(lastError);

  return sectionErrorTitle === undefined ? (
    <ErrorState message={message} onRetry={retry} isRetrying={isRetrying} />
  ) : (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={sectionErrorTitle}
      message={message}
      action={{ label: t("actions.retry"), onPress: retry, isLoading: isRetrying }}
    />
  );
}
