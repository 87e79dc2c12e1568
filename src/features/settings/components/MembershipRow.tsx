import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/ListRow";
import type { Membership } from "../../../core/api/types";
import { useMembershipSummary } from "../../membership";

type Props = { membership: Membership; onPress: () => void };

export function MembershipRow({ membership, onPress }: Props) {
  const { t } = useTranslation("settings");
  const { title } = useMembershipSummary(membership);

  return (
    <ListRow
      icon="star-four-points"
      tone="warning"
      title={t("account.membership")}
      description={title}
      onPress={onPress}
    />
  );
}
