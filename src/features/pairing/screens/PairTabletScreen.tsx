import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChildrenBoundary } from "../../../components/ChildrenBoundary";
import { MembershipGate } from "../../membership";
import { PairingClaimPage } from "../components/PairingClaimPage";

type Props = {
  /** The child who is selected at first. */
  childId?: string;
  onBack: () => void;
  onDone: () => void;
  /** Adds a "Pair later" button. */
  onSkip?: () => void;
};

/** Takes the tablet's pairing code on a parent's phone. */
export function PairTabletScreen({ childId, ...callbacks }: Props) {
  const { t } = useTranslation("pairing");
  const [selectedChildId, setSelectedChildId] = useState(childId);

  return (
    <ChildrenBoundary
      childId={selectedChildId}
      title={t("entry.title")}
      onBack={callbacks.onBack}
      renderScreen={(child, allChildren) => (
        <MembershipGate
          householdId={child.householdId}
          onBack={callbacks.onBack}
          onSkip={callbacks.onSkip}
        >
          <PairingClaimPage
            child={child}
            allChildren={allChildren}
            onSelectChild={setSelectedChildId}
            {...callbacks}
          />
        </MembershipGate>
      )}
    />
  );
}
