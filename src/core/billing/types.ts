import type { ApiSchemas } from "../api/types";
import type { Unsubscribe } from "../platform/types";

export type PlanId = "monthly" | "yearly";

export type Plan = {
  id: PlanId;
  /** The recurring price, formatted by the store. */
  displayPrice: string;
  /** The recurring price in the store's currency, or null if the store gives none. */
  price: number | null;
  /** Null when this store account is not eligible for a free trial. */
  trialDayCount: number | null;
};

/** A completed payment. It grants nothing until the server has verified `proof`. */
export type StorePurchase = {
  store: ApiSchemas["Store"];
  proof: string;
  /** Null for a purchase made outside the app, such as a redeemed code. */
  householdId: string | null;
  /** Tells the store that the purchase was delivered. Until then it stays unfinished. */
  finish(): Promise<void>;
};

export type StoreStatus = { unfinishedPurchases: StorePurchase[] };

/** The platform's app store. Its methods reject with `BillingError`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId, householdId: string): Promise<StorePurchase>;
  /** The store account's current subscriptions. The store may ask the user to sign in. */
  restore(): Promise<StorePurchase[]>;
  /** Shows no prompt. The membership itself is read from the server. */
  getStatus(): Promise<StoreStatus>;
  /** Reports purchases that no `purchase` call is waiting for: late approvals and renewals. */
  onPurchase(listener: (purchase: StorePurchase) => void): Unsubscribe;
  openSubscriptionSettings(): Promise<void>;
}
