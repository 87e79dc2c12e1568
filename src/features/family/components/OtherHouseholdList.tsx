import { useTranslation } from "react-i18next";

import { useAccountQuery } from "../../../atoms/queries/account";
import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { Icon } from "../../../components/Icon";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";

/** Renders nothing for a parent of one household, or on a tablet, whose household is fixed. */
export function OtherHouseholdList() {
  const { t } = useTranslation("family");
  const { household, isLocal, selectHousehold } = useSelectedChild();
  const households = useAccountQuery().data?.households ?? [];
  const otherHouseholds = households.filter(({ id }) => id !== household?.id);

  if (isLocal || otherHouseholds.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t("switchHousehold")}>
      {otherHouseholds.map(({ id, name, role }) => (
        <ListRow
          key={id}
          icon="home-outline"
          title={name}
          description={t(`members.roles.${role}`)}
          trailing={<Icon name="swap-horizontal" />}
          onPress={() => selectHousehold(id)}
        />
      ))}
    </ListGroup>
  );
}
