import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { ConfirmedActionRow } from "../../../components/ConfirmedActionRow";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { signedInParentAtom } from "../../../core/account/ParentAccount";
import { RemoveTabletRow } from "./RemoveTabletRow";
import { TabletSummary } from "./TabletSummary";

type Props = { onPair: () => void };

export function LocalTabletOptions({ onPair }: Props) {
  const { t } = useTranslation("pairing");
  const { tablet } = useServices();
  const { child, mode } = useTabletSettings();
  const isSignedIn = useAtomValue(signedInParentAtom) !== null;

  return (
    <>
      <TabletSummary nickname={child.nickname} details={[t(`devices.mode.${mode}`)]} />
      <ListGroup>
        {mode === "single" ? (
          <ListRow
            icon="cellphone-link"
            title={t("devices.switchToPaired")}
            description={t("devices.switchToPairedDescription")}
            onPress={onPair}
          />
        ) : (
          <ConfirmedActionRow
            row={{
              icon: "cellphone-off",
              title: t("devices.switchToSingle"),
              description: t("devices.switchToSingleDescription"),
            }}
            dialog={{
              title: t("devices.switchToSingleTitle"),
              message: t("devices.switchToSingleMessage"),
              confirmLabel: t("devices.switchToSingleConfirm"),
            }}
            onConfirm={() => tablet.switchToSingleMode()}
          />
        )}
        {isSignedIn && <RemoveTabletRow child={child} />}
      </ListGroup>
      {!isSignedIn && (
        <Notice
          message={t(mode === "paired" ? "devices.removeFromPhone" : "devices.removeSignedOut")}
        />
      )}
    </>
  );
}
