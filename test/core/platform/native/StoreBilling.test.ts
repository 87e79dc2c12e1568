import type { ProductSubscription, Purchase } from "react-native-iap";

import { type IapLibrary, StoreBilling } from "../../../../src/core/platform/native/StoreBilling";
import { HOUSEHOLD_ID } from "../../../support/builders";

const MONTHLY_SKU = "app.lullwing.monthly";
const PAID_PHASE = { billingPeriod: "P1M", formattedPrice: "£3.99", priceAmountMicros: "3990000" };
const FREE_PHASE = { billingPeriod: "P1W", formattedPrice: "Free", priceAmountMicros: "0" };

function buildPlayOffer(offerTokenAndroid: string, pricingPhaseList: object[]) {
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

const BASE_OFFER = buildPlayOffer("base-token", [PAID_PHASE]);
const PLAY_PRODUCT = {
  id: MONTHLY_SKU,
  platform: "android",
  displayPrice: "Free",
  subscriptionOffers: [BASE_OFFER, buildPlayOffer("trial-token", [FREE_PHASE, PAID_PHASE])],
};
const APPLE_PRODUCT = {
  id: MONTHLY_SKU,
  platform: "ios",
  displayPrice: "£3.99",
  price: 3.99,
  subscriptionGroupIdIOS: "group",
  subscriptionOffers: [
    { type: "introductory", paymentMode: "free-trial", period: { unit: "week", value: 1 } },
  ],
};

function buildPurchase(overrides: object = {}): Purchase {
  const purchase = { productId: MONTHLY_SKU, purchaseState: "purchased", purchaseToken: "proof" };
  return { ...purchase, ...overrides } as Purchase;
}

function createBilling(platform: "android" | "ios", products: object[] = [PLAY_PRODUCT]) {
  const iap = {
    initConnection: jest.fn(async (): Promise<boolean> => true),
    fetchProducts: jest.fn(async () => products as ProductSubscription[]),
    isEligibleForIntroOfferIOS: jest.fn(async (): Promise<boolean> => true),
    requestPurchase: jest.fn(async () => null),
    finishTransaction: jest.fn(async () => undefined),
    restorePurchases: jest.fn(async () => undefined),
    getAvailablePurchases: jest.fn(async (): Promise<Purchase[]> => []),
    getPendingTransactionsIOS: jest.fn(),
    deepLinkToSubscriptions: jest.fn(async () => undefined),
    purchaseUpdatedListener: jest.fn(),
    purchaseErrorListener: jest.fn(),
  } satisfies IapLibrary;
  const emitPurchase = (purchase: Purchase) =>
    iap.purchaseUpdatedListener.mock.calls[0][0](purchase);
  const emitError = (code: string) => iap.purchaseErrorListener.mock.calls[0][0]({ code });

  /** Like the library, reports the outcome through a listener after `requestPurchase` resolves. */
  function completeRequestWith(emit: () => void): void {
    iap.requestPurchase.mockImplementation(async () => {
      setImmediate(emit);
      return null;
    });
  }

  completeRequestWith(() => emitPurchase(buildPurchase()));
  const billing = new StoreBilling(iap, platform);
  return { iap, billing, emitPurchase, emitError, completeRequestWith };
}

describe("getPlans", () => {
  it.each([
    ["android", PLAY_PRODUCT],
    ["ios", APPLE_PRODUCT],
  ] as const)("reads the recurring price and the trial on %s", async (platform, product) => {
    const { billing } = createBilling(platform, [product]);

    expect(await billing.getPlans()).toEqual([
      { id: "monthly", displayPrice: "£3.99", price: 3.99, trialDayCount: 7 },
    ]);
  });

  it("offers no trial to an Apple account that has used it", async () => {
    const { billing, iap } = createBilling("ios", [APPLE_PRODUCT]);
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(false);

    expect(await billing.getPlans()).toMatchObject([{ trialDayCount: null }]);
  });

  it("reports a store without the products as unreachable", async () => {
    const { billing } = createBilling("android", []);

    await expect(billing.getPlans()).rejects.toMatchObject({ failure: "unreachable" });
  });

  it("connects again after a failed connection, without a second listener", async () => {
    const { billing, iap } = createBilling("android");
    iap.initConnection.mockResolvedValueOnce(false);

    await expect(billing.getPlans()).rejects.toMatchObject({ failure: "unreachable" });
    expect(await billing.getPlans()).toHaveLength(1);
    expect(iap.purchaseUpdatedListener).toHaveBeenCalledTimes(1);
  });
});

describe("purchase", () => {
  it.each([
    ["trial-token", PLAY_PRODUCT],
    ["base-token", { ...PLAY_PRODUCT, subscriptionOffers: [BASE_OFFER] }],
  ])("requests %s with the household as the account token", async (offerToken, product) => {
    const { billing, iap } = createBilling("android", [product]);

    await billing.purchase("monthly", HOUSEHOLD_ID);

    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: "subs",
      request: {
        apple: { sku: MONTHLY_SKU, appAccountToken: HOUSEHOLD_ID },
        google: {
          skus: [MONTHLY_SKU],
          obfuscatedAccountId: HOUSEHOLD_ID,
          subscriptionOffers: [{ sku: MONTHLY_SKU, offerToken }],
        },
      },
    });
  });

  it("finishes the transaction only when asked to", async () => {
    const { billing, iap } = createBilling("android");

    const purchase = await billing.purchase("monthly", HOUSEHOLD_ID);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
    await purchase.finish();

    expect(iap.finishTransaction).toHaveBeenCalledWith({
      purchase: buildPurchase(),
      isConsumable: false,
    });
  });

  it.each([
    ["user-cancelled", "cancelled"],
    ["deferred-payment", "pending"],
    ["already-owned", "alreadyOwned"],
    ["network-error", "unreachable"],
    ["billing-unavailable", "refused"],
  ])("reports the error code %s as %s", async (code, failure) => {
    const { billing, emitError, completeRequestWith } = createBilling("android");
    completeRequestWith(() => emitError(code));

    await expect(billing.purchase("monthly", HOUSEHOLD_ID)).rejects.toMatchObject({ failure });
  });

  it("rejects when the purchase sheet cannot open", async () => {
    const { billing, iap } = createBilling("android");
    iap.requestPurchase.mockRejectedValue({ code: "service-disconnected" });

    await expect(billing.purchase("monthly", HOUSEHOLD_ID)).rejects.toMatchObject({
      failure: "unreachable",
    });
  });

  it("reports a pending purchase, and delivers it to the listener once it is paid", async () => {
    const { billing, emitPurchase, completeRequestWith } = createBilling("android");
    const listener = jest.fn();
    billing.onPurchase(listener);
    completeRequestWith(() => emitPurchase(buildPurchase({ purchaseState: "pending" })));

    await expect(billing.purchase("monthly", HOUSEHOLD_ID)).rejects.toMatchObject({
      failure: "pending",
    });
    emitPurchase(buildPurchase({ obfuscatedAccountIdAndroid: HOUSEHOLD_ID }));

    expect(listener.mock.calls).toMatchObject([[{ store: "google", householdId: HOUSEHOLD_ID }]]);
  });
});

describe("owned purchases", () => {
  it("restores the paid ones", async () => {
    const { billing, iap } = createBilling("android");
    iap.getAvailablePurchases.mockResolvedValue([
      buildPurchase({ purchaseState: "pending", purchaseToken: "pending-proof" }),
      buildPurchase(),
    ]);

    expect(await billing.restore()).toMatchObject([{ proof: "proof", householdId: null }]);
  });

  it("lists unacknowledged Play purchases as unfinished", async () => {
    const { billing, iap } = createBilling("android");
    iap.getAvailablePurchases.mockResolvedValue([
      buildPurchase({ isAcknowledgedAndroid: true, purchaseToken: "finished-proof" }),
      buildPurchase({ isAcknowledgedAndroid: false }),
    ]);

    expect(await billing.getStatus()).toMatchObject({ unfinishedPurchases: [{ proof: "proof" }] });
  });

  it("lists unfinished App Store transactions with a lower-case household id", async () => {
    const { billing, iap } = createBilling("ios");
    iap.getPendingTransactionsIOS.mockResolvedValue([buildPurchase({ appAccountToken: "AB-CD" })]);

    expect(await billing.getStatus()).toMatchObject({
      unfinishedPurchases: [{ store: "apple", householdId: "ab-cd" }],
    });
  });

  it("includes a suspended subscription when choosing the store's page", async () => {
    const { billing, iap } = createBilling("android");

    await billing.openSubscriptionSettings();

    expect(iap.getAvailablePurchases).toHaveBeenCalledWith({ includeSuspendedAndroid: true });
  });

  it("opens the store's page of the current subscription", async () => {
    const { billing, iap } = createBilling("android");
    iap.getAvailablePurchases.mockResolvedValue([
      buildPurchase({ productId: "app.lullwing.yearly" }),
    ]);

    await billing.openSubscriptionSettings();

    expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
      packageNameAndroid: "app.lullwing",
      skuAndroid: "app.lullwing.yearly",
    });
  });
});
