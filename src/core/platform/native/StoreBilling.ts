import type * as Iap from "react-native-iap";

import { Emitter } from "../../async/Emitter";
import { BillingError, type BillingFailure } from "../../billing/BillingError";
import type { Billing, Plan, PlanId, StorePurchase, StoreStatus } from "../../billing/types";
import type { Unsubscribe } from "../types";
import { buildPlan, PRODUCT_IDS, selectOffer } from "./storeProducts";

export type IapLibrary = Pick<
  typeof Iap,
  | "deepLinkToSubscriptions"
  | "fetchProducts"
  | "finishTransaction"
  | "getAvailablePurchases"
  | "getPendingTransactionsIOS"
  | "initConnection"
  | "isEligibleForIntroOfferIOS"
  | "purchaseErrorListener"
  | "purchaseUpdatedListener"
  | "requestPurchase"
  | "restorePurchases"
>;

type PurchaseRequest = {
  productId: string;
  resolve(purchase: StorePurchase): void;
  reject(error: unknown): void;
};

const PACKAGE_NAME = "app.lullwing";

/** Any other code counts as a refusal. */
const FAILURES_BY_CODE: Partial<Record<`${Iap.ErrorCode}`, BillingFailure>> = {
  "user-cancelled": "cancelled",
  "deferred-payment": "pending",
  pending: "pending",
  "already-owned": "alreadyOwned",
  "duplicate-purchase": "alreadyOwned",
  "connection-closed": "unreachable",
  "iap-not-available": "unreachable",
  "init-connection": "unreachable",
  "network-error": "unreachable",
  "not-prepared": "unreachable",
  "query-product": "unreachable",
  "remote-error": "unreachable",
  "service-disconnected": "unreachable",
  "service-error": "unreachable",
  "service-timeout": "unreachable",
  "sync-error": "unreachable",
};

function convertError(error: unknown): BillingError {
  if (error instanceof BillingError) {
    return error;
  }
  const { code = "unknown", message } = error as { code?: `${Iap.ErrorCode}`; message: string };
  return new BillingError(FAILURES_BY_CODE[code] ?? "refused", `${code}: ${message}`);
}

function isPaid(purchase: Iap.Purchase): boolean {
  return purchase.purchaseState === "purchased" && Boolean(purchase.purchaseToken);
}

/** StoreKit 2 and Play Billing through react-native-iap. It connects on first use. */
export class StoreBilling implements Billing {
  private readonly purchases = new Emitter<StorePurchase>();
  private request: PurchaseRequest | null = null;
  private isListening = false;

  constructor(
    private readonly iap: IapLibrary,
    private readonly platform: "android" | "ios",
  ) {}

  getPlans(): Promise<Plan[]> {
    return this.runConnected(async () => {
      const products = await this.fetchProducts();
      const plans: Plan[] = [];
      for (const planId of Object.keys(PRODUCT_IDS) as PlanId[]) {
        const product = products.find(({ id }) => id === PRODUCT_IDS[planId]);
        if (product) {
          plans.push(buildPlan(planId, product, await this.isTrialAllowed(product)));
        }
      }
      if (plans.length === 0) {
        throw new BillingError("unreachable", "fetchProducts returned none of PRODUCT_IDS");
      }
      return plans;
    });
  }

  purchase(planId: PlanId, householdId: string): Promise<StorePurchase> {
    const sku = PRODUCT_IDS[planId];
    return this.runConnected(async () => {
      const product = (await this.fetchProducts()).find(({ id }) => id === sku);
      const offerToken = product && selectOffer(product)?.offerTokenAndroid;
      const request = {
        apple: { sku, appAccountToken: householdId },
        google: {
          skus: [sku],
          obfuscatedAccountId: householdId,
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        },
      };
      // The outcome arrives through the listeners; `requestPurchase` only reports a failed start.
      return new Promise<StorePurchase>((resolve, reject) => {
        this.request = { productId: sku, resolve, reject };
        this.iap.requestPurchase({ type: "subs", request }).catch(reject);
      }).finally(() => {
        this.request = null;
      });
    });
  }

  restore(): Promise<StorePurchase[]> {
    return this.runConnected(async () => {
      await this.iap.restorePurchases();
      return this.convertPaidPurchases(await this.iap.getAvailablePurchases());
    });
  }

  getStatus(): Promise<StoreStatus> {
    return this.runConnected(async () => ({
      unfinishedPurchases: this.convertPaidPurchases(await this.listUnfinishedPurchases()),
    }));
  }

  onPurchase(listener: (purchase: StorePurchase) => void): Unsubscribe {
    return this.purchases.subscribe(listener);
  }

  openSubscriptionSettings(): Promise<void> {
    return this.runConnected(async () => {
      // Play's link needs the subscription's product, also while a failed payment suspends it.
      const [purchase] = await this.iap.getAvailablePurchases({ includeSuspendedAndroid: true });
      await this.iap.deepLinkToSubscriptions({
        packageNameAndroid: PACKAGE_NAME,
        skuAndroid: purchase?.productId ?? PRODUCT_IDS.monthly,
      });
    });
  }

  /** `initConnection` returns at once when connected, and reconnects after a dropped connection. */
  private async runConnected<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      if (!this.isListening) {
        this.iap.purchaseUpdatedListener((purchase) => this.handlePurchase(purchase));
        this.iap.purchaseErrorListener((error) => this.request?.reject(error));
        this.isListening = true;
      }
      if (!(await this.iap.initConnection())) {
        throw new BillingError("unreachable", "initConnection returned false");
      }
      return await task();
    } catch (error) {
      throw convertError(error);
    }
  }

  private handlePurchase(purchase: Iap.Purchase): void {
    const request = this.request?.productId === purchase.productId ? this.request : null;
    if (!isPaid(purchase)) {
      request?.reject(new BillingError("pending", `purchaseState is ${purchase.purchaseState}`));
    } else if (request) {
      this.request = null;
      request.resolve(this.convertPurchase(purchase));
    } else {
      this.purchases.emit(this.convertPurchase(purchase));
    }
  }

  private async fetchProducts(): Promise<Iap.ProductSubscription[]> {
    const skus = Object.values(PRODUCT_IDS);
    const products = await this.iap.fetchProducts({ skus, type: "subs" });
    return (products ?? []) as Iap.ProductSubscription[];
  }

  /** Play lists only the offers that the account is eligible for. The App Store lists them all. */
  private async isTrialAllowed(product: Iap.ProductSubscription): Promise<boolean> {
    if (product.platform === "android") {
      return true;
    }
    const groupId = product.subscriptionGroupIdIOS;
    return groupId ? this.iap.isEligibleForIntroOfferIOS(groupId) : false;
  }

  private async listUnfinishedPurchases(): Promise<Iap.Purchase[]> {
    if (this.platform === "ios") {
      return this.iap.getPendingTransactionsIOS();
    }
    const purchases = (await this.iap.getAvailablePurchases()) as Iap.PurchaseAndroid[];
    return purchases.filter((purchase) => !purchase.isAcknowledgedAndroid);
  }

  private convertPaidPurchases(purchases: Iap.Purchase[]): StorePurchase[] {
    return purchases.filter(isPaid).map((purchase) => this.convertPurchase(purchase));
  }

  private convertPurchase(purchase: Iap.Purchase): StorePurchase {
    const isApple = this.platform === "ios";
    const accountToken = isApple
      ? (purchase as Iap.PurchaseIOS).appAccountToken
      : (purchase as Iap.PurchaseAndroid).obfuscatedAccountIdAndroid;
    return {
      store: isApple ? "apple" : "google",
      proof: purchase.purchaseToken ?? "",
      // StoreKit formats a UUID in upper case.
      householdId: accountToken?.toLowerCase() || null,
      finish: () => this.iap.finishTransaction({ purchase, isConsumable: false }),
    };
  }
}
