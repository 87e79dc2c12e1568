import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePlansQuery, useStoreActionMutation } from "../../../atoms/queries/membership";
import { Button } from "../../../components/Button";
import { MutedText } from "../../../components/ColoredText";
import { Hero } from "../../../components/Hero";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/Page";
import { LoadingState } from "../../../components/StatusViews";
import type { Membership } from "../../../core/api/types";
import type { PlanId } from "../../../core/billing/types";
import { useMembershipSummary } from "../hooks/useMembershipSummary";
import { useStoreName } from "../hooks/useStoreName";
import { BenefitList } from "./BenefitList";
import { LegalLinks } from "./LegalLinks";
import { ManageSubscriptionCard } from "./ManageSubscriptionCard";
import { PlanPicker } from "./PlanPicker";
import { StoreActionNotice } from "./StoreActionNotice";

type Props = {
  householdId: string;
  membership: Membership;
  onBack: () => void;
  onSkip?: () => void;
};

/** Sells a membership to the owner of a household that has no active one. */
export function OfferPage({ householdId, membership, onBack, onSkip }: Props) {
  const { t } = useTranslation(["membership", "common"]);
  const store = useStoreName();
  const summary = useMembershipSummary(membership);
  const plansQuery = usePlansQuery();
  const storeAction = useStoreActionMutation(householdId);
  const [selectedId, setSelectedId] = useState<PlanId>("yearly");
  const plans = plansQuery.isError ? [] : (plansQuery.data ?? []);
  const plan = plans.find(({ id }) => id === selectedId) ?? plans.at(0);
  const count = plan?.trialDayCount ?? 0;
  const price = plan && t(`plans.${plan.id}.price`, { price: plan.displayPrice });
  const runningAction = storeAction.isPending ? storeAction.variables.type : null;
  const offerTitle = count > 0 ? t("offer.trialTitle", { count }) : t("offer.title");
  const title = membership.plan === "none" ? offerTitle : summary.title;
  const hasFooter = Boolean(plan || onSkip) || !storeAction.isIdle;

  return (
    <Page
      hero={<Hero title={title} message={summary.detail} pose="wave" />}
      onBack={onBack}
      footer={
        hasFooter && (
          <>
            <StoreActionNotice mutation={storeAction} />
            {plan && (
              <>
                <Button
                  label={t(count > 0 ? "offer.startTrial" : "offer.subscribe")}
                  isLoading={runningAction === "purchase"}
                  isDisabled={runningAction === "restore"}
                  onPress={() => storeAction.mutate({ type: "purchase", planId: plan.id })}
                />
                <MutedText variant="bodySmall" $isCentered>
                  {count > 0
                    ? t("offer.trialPrice", { count, price })
                    : t("offer.price", { price })}
                </MutedText>
              </>
            )}
            {onSkip && <Button variant="text" label={t("offer.skip")} onPress={onSkip} />}
          </>
        )
      }
    >
      {plansQuery.isPending && <LoadingState label={t("plans.loading")} />}
      {plansQuery.isError && (
        <Notice
          tone="error"
          message={t("plans.unavailable", { store })}
          action={{
            label: t("common:actions.retry"),
            isLoading: plansQuery.isFetching,
            onPress: plansQuery.refetch,
          }}
        />
      )}
      {plan && <PlanPicker plans={plans} selectedId={plan.id} onSelect={setSelectedId} />}
      <BenefitList />
      {membership.plan !== "none" && <ManageSubscriptionCard status="ended" />}
      <Button
        variant="secondary"
        label={t("offer.restore")}
        isLoading={runningAction === "restore"}
        isDisabled={runningAction === "purchase"}
        onPress={() => storeAction.mutate({ type: "restore" })}
      />
      <MutedText variant="bodySmall" $isCentered>
        {t("offer.renewalTerms", { store })}
      </MutedText>
      <LegalLinks />
    </Page>
  );
}
