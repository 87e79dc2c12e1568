import { millisecondsInMinute } from "date-fns/constants";
import { formatDistance } from "date-fns/formatDistance";
import { useTranslation } from "react-i18next";

import { useNow } from "../../../atoms/useNow";
import { Button } from "../../../components/Button";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { EmptyState } from "../../../components/StatusViews";
import type { ApiSchemas } from "../../../core/api/types";
import { ProtectionCard } from "../../protection";
import { RemoveTabletRow } from "./RemoveTabletRow";
import { TabletSummary } from "./TabletSummary";

type Props = { child: ApiSchemas["Child"]; onPair: () => void };

export function RemoteTabletOptions({ child, onPair }: Props) {
  const { t } = useTranslation("pairing");
  const nowMs = useNow(millisecondsInMinute);
  const { nickname, tablet } = child;

  if (!tablet) {
    return (
      <EmptyState title={t("devices.emptyTitle", { nickname })} message={t("devices.emptyMessage")}>
        <Button icon="cellphone-link" label={t("devices.pair")} onPress={onPair} />
      </EmptyState>
    );
  }
  const pairAction = tablet.mode === "paired" ? "replace" : "pairExisting";
  const details = [
    `${t(`devices.platform.${tablet.platform}`)} · ${t(`devices.remoteMode.${tablet.mode}`)}`,
    t("devices.lastSeen", { distance: formatDistance(tablet.lastSeenAt, nowMs) }),
  ];

  return (
    <>
      <TabletSummary nickname={nickname} details={details} />
      <ProtectionCard tablet={tablet} />
      <ListGroup>
        <ListRow
          icon="swap-horizontal"
          title={t(`devices.${pairAction}`)}
          description={t(`devices.${pairAction}Description`)}
          onPress={onPair}
        />
        <RemoveTabletRow child={child} />
      </ListGroup>
    </>
  );
}
