import { useTranslation } from "react-i18next";

import { useAccountQuery } from "../../../atoms/queries/account";
import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { Icon } from "../../../components/Icon";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";

type Props = { onCreate: () => void };

/** Renders nothing for an owner with one household, or on a tablet, whose household is fixed. */
export function OtherHouseholdList({ onCreate }: Props) {
  const { t } = useTranslation("family");
  const { household, isLocal, selectHousehold } = useSelectedChild();
  const households = useAccountQuery().data?.households ?? [];
  const otherHouseholds = households.filter(({ id }) => id !== household?.id);
  // A store subscription is bound to one household, so a second owned one is not offered.
  const canCreate = households.every(({ role }) => role !== "owner");

  if (isLocal || (otherHouseholds.length === 0 && !canCreate)) {
    return null;
  }
  return (
    <ListGroup title={t("households.title")}>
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
      {canCreate && (
        <ListRow
          icon="home-plus-outline"
          tone="neutral"
          title={t("households.create")}
          description={t("households.createDescription")}
          onPress={onCreate}
        />
      )}
    </ListGroup>
  );
}
