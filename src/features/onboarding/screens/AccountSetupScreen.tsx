import { useTranslation } from "react-i18next";

import { useAccountQuery } from "../../../atoms/queries/account";
import { listChildren } from "../../../atoms/queries/children";
import { Page } from "../../../components/Page";
import { ErrorState, LoadingState } from "../../../components/StatusViews";
import { getErrorMessage } from "../../../core/api/getErrorMessage";
import { SignOutButton } from "../components/SignOutButton";
import { FamilyStep } from "../components/steps/FamilyStep";
import { type ModeChoiceCallbacks, ModeChoiceStep } from "../components/steps/ModeChoiceStep";

/** Derives the step from the account, so that setup resumes after a restart or on another device. */
export function AccountSetupScreen(callbacks: ModeChoiceCallbacks) {
  const { t } = useTranslation("setup");
  const { data: account, error, refetch } = useAccountQuery();

  if (!account) {
    return (
      <Page footer={error && <SignOutButton />}>
        {error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
        ) : (
          <LoadingState label={t("account.loading")} />
        )}
      </Page>
    );
  }
  const allChildren = listChildren(account);
  return allChildren.length === 0 ? (
    <FamilyStep hasHousehold={account.households.length > 0} />
  ) : (
    <ModeChoiceStep allChildren={allChildren} {...callbacks} />
  );
}
