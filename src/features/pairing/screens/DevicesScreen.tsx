import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { ChildrenBoundary } from "../../../components/ChildrenBoundary";
import { Page } from "../../../components/Page";
import { tabletSettingsAtom } from "../../../core/tablet/SettingsStore";
import { LocalTabletOptions } from "../components/LocalTabletOptions";
import { RemoteTabletOptions } from "../components/RemoteTabletOptions";

type Props = {
  childId: string;
  onBack: () => void;
  /** Opens `PairingCodeScreen`. Offered on the child's own tablet. */
  onShowCode: () => void;
  /** Opens `PairTabletScreen`. Offered on any other device. */
  onEnterCode: () => void;
};

export function DevicesScreen({ childId, onBack, onShowCode, onEnterCode }: Props) {
  const { t } = useTranslation("pairing");
  const isLocal = useAtomValue(tabletSettingsAtom)?.child.id === childId;
  const pageProps = { title: t("devices.title"), onBack };

  return isLocal ? (
    <Page {...pageProps}>
      <LocalTabletOptions onPair={onShowCode} />
    </Page>
  ) : (
    <ChildrenBoundary
      {...pageProps}
      childId={childId}
      renderScreen={(child) => (
        <Page {...pageProps}>
          <RemoteTabletOptions child={child} onPair={onEnterCode} />
        </Page>
      )}
    />
  );
}
