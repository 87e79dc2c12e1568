import { monthsInYear } from "date-fns/constants";

import type { Plan } from "../../../core/billing/types";

/** How much less a year costs than twelve months, rounded down. Zero if it is not cheaper. */
export function getYearlySavingPercent(plans: Plan[]): number {
  const monthlyPrice = plans.find(({ id }) => id === "monthly")?.price;
  const yearlyPrice = plans.find(({ id }) => id === "yearly")?.price;
  if (!monthlyPrice || !yearlyPrice) {
    return 0;
  }
  return Math.max(0, Math.floor(100 - (100 * yearlyPrice) / (monthlyPrice * monthsInYear)));
}
