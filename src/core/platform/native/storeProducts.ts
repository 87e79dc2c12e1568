import type { ProductSubscription, SubscriptionOffer } from "react-native-iap";

import type { Plan, PlanId } from "../../billing/types";

export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: "app.lullwing.monthly",
  yearly: "app.lullwing.yearly",
};

const MICROS_PER_UNIT = 1_000_000;
const DAYS_PER_UNIT: Record<string, number> = { d: 1, w: 7, m: 30, y: 365 };

function countDays(count: number, unit: string): number {
  return count * (DAYS_PER_UNIT[unit.charAt(0)] ?? 0);
}

function listPricingPhases(offer: SubscriptionOffer | undefined) {
  return offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

function getTrialDayCount(offer: SubscriptionOffer | undefined): number | null {
  const freePhase = listPricingPhases(offer).find((phase) => Number(phase.priceAmountMicros) === 0);
  if (freePhase) {
    // An ISO 8601 duration, such as "P1W" or "P7D".
    const parts: string[] = freePhase.billingPeriod.toLowerCase().match(/\d+[dwmy]/g) ?? [];
    return parts.reduce((total, part) => total + countDays(parseInt(part, 10), part.slice(-1)), 0);
  }
  if (offer?.type === "introductory" && offer.paymentMode === "free-trial" && offer.period) {
    const { unit, value } = offer.period;
    return countDays(value * (offer.periodCount ?? 1), unit) || null;
  }
  return null;
}

/** The free trial if there is one, else the base plan, whose only phase is the recurring price. */
export function selectOffer(product: ProductSubscription): SubscriptionOffer | undefined {
  const offers = product.subscriptionOffers ?? [];
  return (
    offers.find((offer) => getTrialDayCount(offer) !== null) ??
    offers.find((offer) => listPricingPhases(offer).length === 1)
  );
}

export function buildPlan(id: PlanId, product: ProductSubscription, isTrialAllowed: boolean): Plan {
  const offer = selectOffer(product);
  // On Android the product's own price can be that of the first phase, which is zero in a trial.
  const recurringPhase = listPricingPhases(offer).at(-1);
  return {
    id,
    displayPrice: recurringPhase?.formattedPrice ?? product.displayPrice,
    price: recurringPhase
      ? Number(recurringPhase.priceAmountMicros) / MICROS_PER_UNIT
      : (product.price ?? null),
    trialDayCount: isTrialAllowed ? getTrialDayCount(offer) : null,
  };
}
