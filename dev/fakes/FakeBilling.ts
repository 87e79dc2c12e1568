import { Emitter } from "../../src/core/async/Emitter";
import { BillingError } from "../../src/core/billing/BillingError";
import type {
  Billing,
  Plan,
  PlanId,
  StorePurchase,
  StoreStatus,
} from "../../src/core/billing/types";
import type { Unsubscribe } from "../../src/core/platform/types";

export const BILLING_OUTCOMES = [
  "trial",
  "active",
  "expired",
  "cancelled",
  "pending",
  "refused",
  "unreachable",
] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

type SubscriptionState = "trial" | "active" | "expired";

/** A store whose proofs only the server's dev verifier accepts. */
export class FakeBilling implements Billing {
  /** The result of the next purchases. "active" and "expired" also mean that the trial is used. */
  outcome: BillingOutcome = "trial";
  openedSettingsCount = 0;
  private readonly ownedPurchases: StorePurchase[] = [];
  private readonly unfinishedPurchases = new Set<StorePurchase>();
  private readonly purchases = new Emitter<StorePurchase>();
  private pendingRequest: { planId: PlanId; householdId: string } | null = null;

  /** Switching away from "pending" to a successful outcome approves the waiting purchase. */
  setOutcome(outcome: BillingOutcome): void {
    this.outcome = outcome;
    if (this.pendingRequest && (outcome === "trial" || outcome === "active")) {
      const { planId, householdId } = this.pendingRequest;
      this.pendingRequest = null;
      this.purchases.emit(this.addPurchase(planId, outcome, householdId));
    }
  }

  /** Records a paid, unfinished purchase without reporting it to the app. */
  addPurchase(planId: PlanId, state: SubscriptionState, householdId: string): StorePurchase {
    const purchase: StorePurchase = {
      store: "google",
      proof: `dev:${planId}:${state}:${householdId}`,
      householdId,
      finish: async () => {
        this.unfinishedPurchases.delete(purchase);
      },
    };
    this.ownedPurchases.push(purchase);
    this.unfinishedPurchases.add(purchase);
    return purchase;
  }

  async getPlans(): Promise<Plan[]> {
    this.requireConnection();
    const trialDayCount = this.outcome === "active" || this.outcome === "expired" ? null : 7;
    return [
      { id: "monthly", displayPrice: "£3.99", price: 3.99, trialDayCount },
      { id: "yearly", displayPrice: "£29.99", price: 29.99, trialDayCount },
    ];
  }

  async purchase(planId: PlanId, householdId: string): Promise<StorePurchase> {
    const { outcome } = this;
    if (outcome === "trial" || outcome === "active" || outcome === "expired") {
      return this.addPurchase(planId, outcome, householdId);
    }
    this.pendingRequest = outcome === "pending" ? { planId, householdId } : null;
    throw new BillingError(outcome, `outcome is ${outcome}`);
  }

  async restore(): Promise<StorePurchase[]> {
    this.requireConnection();
    return [...this.ownedPurchases];
  }

  async getStatus(): Promise<StoreStatus> {
    this.requireConnection();
    return { unfinishedPurchases: [...this.unfinishedPurchases] };
  }

  onPurchase(listener: (purchase: StorePurchase) => void): Unsubscribe {
    return this.purchases.subscribe(listener);
  }

  async openSubscriptionSettings(): Promise<void> {
    this.requireConnection();
    this.openedSettingsCount += 1;
  }

  private requireConnection(): void {
    if (this.outcome === "unreachable") {
      throw new BillingError("unreachable", "outcome is unreachable");
    }
  }
}
