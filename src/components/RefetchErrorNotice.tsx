import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Notice } from "./Notice";

type Props = { query: UseQueryResult<unknown>; message: string };

/** Warns that the data on screen is old. Renders nothing unless the latest refetch failed. */
export function RefetchErrorNotice({ query, message }: Props) {
  const { t } = useTranslation();

  return (
    query.isRefetchError && (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message={message}
        action={{ label: t("actions.retry"), onPress: query.refetch, isLoading: query.isFetching }}
      />
    )
  );
}
