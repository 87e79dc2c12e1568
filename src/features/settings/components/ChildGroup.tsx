import { useTranslation } from "react-i18next";

import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import type { OpenDestination } from "../types";

type Props = { onOpen: OpenDestination };

export function ChildGroup({ onOpen }: Props) {
  const { t } = useTranslation("settings");
  const { child, isLocal, role } = useSelectedChild();

  return (
    child && (
      <ListGroup title={child.nickname}>
        {role && (
          <ListRow
            icon="emoticon-happy-outline"
            tone="break"
            title={t("child.profile")}
            description={t("child.profileDescription", child)}
            onPress={() => onOpen("EditChild")}
          />
        )}
        <ListRow
          icon="dialpad"
          tone="break"
          title={t("child.pin")}
          description={t("child.pinDescription")}
          onPress={() => onOpen("PinSettings")}
        />
        <ListRow
          icon="tablet-cellphone"
          tone="break"
          title={t("child.devices")}
          description={t("child.devicesDescription")}
          onPress={() => onOpen("Devices")}
        />
        {isLocal && (
          <ListRow
            icon="shield-check"
            tone="break"
            title={t("child.protection")}
            description={t("child.protectionDescription")}
            onPress={() => onOpen("Protection")}
          />
        )}
      </ListGroup>
    )
  );
}
