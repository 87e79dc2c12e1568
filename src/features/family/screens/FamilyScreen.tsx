import { useTranslation } from "react-i18next";

import { useAccountQuery } from "../../../atoms/queries/account";
import { useHousehold } from "../../../atoms/queries/family";
import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { Button } from "../../../components/Button";
import { Page } from "../../../components/Page";
import { QueryStatus } from "../../../components/QueryStatus";
import { EmptyState } from "../../../components/StatusViews";
import { type FamilyPageProps, HouseholdPage } from "../components/HouseholdPage";

/** Its tab exists only while a parent is signed in. */
export function FamilyScreen(props: FamilyPageProps) {
  const { t } = useTranslation("family");
  const accountQuery = useAccountQuery();
  const { household: selectedHousehold, isLocal: isChildTablet } = useSelectedChild();
  const household = useHousehold(selectedHousehold?.id);

  if (household) {
    return <HouseholdPage key={household.id} household={household} {...props} />;
  }
  return (
    <Page title={t("title")} actions={props.actions}>
      {accountQuery.data ? (
        <EmptyState
          title={t("empty.title")}
          message={t(isChildTablet ? "empty.tabletMessage" : "empty.message")}
        >
          {!isChildTablet && <Button label={t("empty.action")} onPress={props.onCreateHousehold} />}
        </EmptyState>
      ) : (
        <QueryStatus query={accountQuery} />
      )}
    </Page>
  );
}
