import { useTranslation } from "react-i18next";

import { useAccountQuery } from "../../../atoms/queries/account";
import { useHousehold } from "../../../atoms/queries/family";
import { useSelectedChild } from "../../../atoms/useSelectedChild";
import type { AppBarAction } from "../../../components/AppBar";
import { Button } from "../../../components/Button";
import { Page } from "../../../components/Page";
import { QueryStatus } from "../../../components/QueryStatus";
import { EmptyState } from "../../../components/StatusViews";
import { ChildSwitcher } from "../../child-overview";

type Props = { actions: AppBarAction[]; onAddChild: () => void };

/** Replaces the dashboard while the account loads, and when the household has no child. */
export function NoChildScreen({ actions, onAddChild }: Props) {
  const { t } = useTranslation("dashboard");
  const accountQuery = useAccountQuery();
  const household = useHousehold(useSelectedChild().household?.id);
  const isLoaded = household !== undefined || accountQuery.data?.households.length === 0;

  return (
    <Page title={t("tabs.Today")} actions={actions}>
      {isLoaded ? (
        <>
          <ChildSwitcher />
          <EmptyState
            title={household ? t("noChild.householdTitle", household) : t("noChild.title")}
            message={t("noChild.message")}
          >
            <Button
              icon="account-plus-outline"
              label={t("shortcuts.addChild")}
              onPress={onAddChild}
            />
          </EmptyState>
        </>
      ) : (
        <QueryStatus query={accountQuery} />
      )}
    </Page>
  );
}
