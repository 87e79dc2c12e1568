import type { UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { StoreAction } from "../../../atoms/queries/membership";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { useAnnouncement } from "../../../components/hooks/useAnnouncement";
import { Notice } from "../../../components/Notice";
import { ApiError } from "../../../core/api/ApiError";
import { BillingError } from "../../../core/billing/BillingError";
import { useStoreName } from "../hooks/useStoreName";

type Props = { mutation: UseMutationResult<boolean, Error, StoreAction> };

function getOutcome({ error, data: isActive, variables }: Props["mutation"]) {
  const isRestore = variables?.type === "restore";
  if (error instanceof BillingError) {
    return error.failure;
  }
  const isUnverified =
    error instanceof ApiError && error.isTransient && error.code !== "storeNotConfigured";
  if (isUnverified && !isRestore) {
    return "unverified";
  }
  if (isActive === false) {
    return isRestore ? "nothingToRestore" : "expired";
  }
  return null;
}

/** Says why the last purchase or restore did not give a membership. */
export function StoreActionNotice({ mutation }: Props) {
  const { t } = useTranslation("membership");
  const store = useStoreName();
  const outcome = getOutcome(mutation);
  const message = outcome ? t(`outcomes.${outcome}`, { store }) : undefined;
  const isError = outcome === "refused" || outcome === "unreachable";
  // `Notice` announces errors itself.
  useAnnouncement(isError ? undefined : message);

  return message === undefined ? (
    <ErrorNotice error={mutation.error} />
  ) : (
    <Notice tone={isError ? "error" : "warning"} icon="information-outline" message={message} />
  );
}
