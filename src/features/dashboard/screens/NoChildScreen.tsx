import { useTranslation } from "react-i18next";

import { useAccountQuery } from "../../../atoms/queries/account";
import type { AppBarAction } from "../../../components/AppBar";
import { Button } from "../../../components/Button";
import { Page } from "../../../components/Page";
import { EmptyState, ErrorState, LoadingState } from "../../../components/StatusViews";
import { getErrorMessage } from "../../../core/api/getErrorMessage";

type Props = { actions: AppBarAction[]; onAddChild: () => void };

/** Stands in for the dashboard while the account loads, and when it has no child. */
export function NoChildScreen({ actions, onAddChild }: Props) {
  const { t } = useTranslation("dashboard");
  const { data: account, error, refetch } = useAccountQuery();
  const isEmpty = account?.households.every(({ children }) => children.length === 0);

  function renderContent() {
    if (isEmpty) {
      return (
        <EmptyState title={t("noChild.title")} message={t("noChild.message")}>
          <Button
            icon="account-plus-outline"
            label={t("shortcuts.addChild")}
            onPress={onAddChild}
          />
        </EmptyState>
      );
    }
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
    ) : (
      <LoadingState />
    );
  }

  return (
    <Page title={t("tabs.Today")} actions={actions}>
      {renderContent()}
    </Page>
  );
}
