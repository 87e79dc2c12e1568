import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { Hero } from "../../../components/Hero";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/Page";
import type { ApiSchemas, Membership } from "../../../core/api/types";
import { useMembershipSummary } from "../hooks/useMembershipSummary";
import { BenefitList } from "./BenefitList";
import { LegalLinks } from "./LegalLinks";
import { ManageSubscriptionCard } from "./ManageSubscriptionCard";
import { OfferPage } from "./OfferPage";

type Props = {
  householdId: string;
  membership: Membership;
  /** Null on a tablet on which no parent is signed in. */
  role: ApiSchemas["Role"] | null;
  onBack: () => void;
  onSkip?: () => void;
};

/** The offer for an owner without a membership, otherwise the membership's status. */
export function MembershipPage({ role, ...offerProps }: Props) {
  const { membership, onBack, onSkip } = offerProps;
  const { t } = useTranslation(["membership", "common"]);
  const { title, detail } = useMembershipSummary(membership);
  const [wasActive] = useState(membership.isActive);
  const onContinue = membership.isActive && !wasActive ? onBack : onSkip;
  const pose = membership.isActive && !membership.isCancelled ? "cheer" : "idle";

  if (role === "owner" && !membership.isActive) {
    return <OfferPage {...offerProps} />;
  }
  return (
    <Page
      hero={<Hero title={title} message={detail} pose={pose} />}
      onBack={onBack}
      footer={onContinue && <Button label={t("common:actions.continue")} onPress={onContinue} />}
    >
      {role !== "owner" && (
        <Notice icon="lock-outline" message={t(role ? "readOnly.coparent" : "readOnly.tablet")} />
      )}
      <BenefitList />
      {role === "owner" && (
        <ManageSubscriptionCard status={membership.isCancelled ? "cancelled" : "active"} />
      )}
      <LegalLinks />
    </Page>
  );
}
