import { type ApiClient, getResponseData } from "../api/client";
import type { Membership } from "../api/types";
import { logError } from "../async/logError";
import type { StorePurchase } from "./types";

/** Leaves `purchase` unfinished unless the server accepts it, so that the store redelivers it. */
export async function verifyPurchase(
  api: ApiClient,
  householdId: string,
  purchase: StorePurchase,
): Promise<Membership> {
  const membership = await getResponseData(
    api.POST("/api/v1/households/{householdId}/purchases", {
      params: { path: { householdId } },
      body: { store: purchase.store, proof: purchase.proof },
    }),
  );
  // The membership is already stored, and an unfinished purchase is verified again later.
  await purchase.finish().catch(logError);
  return membership;
}

/** Verifies every purchase. Rejects with the first refusal unless one gives an active membership. */
export async function verifyRestoredPurchases(
  api: ApiClient,
  householdId: string,
  purchases: StorePurchase[],
): Promise<boolean> {
  const results = await Promise.allSettled(
    purchases.map((purchase) => verifyPurchase(api, householdId, purchase)),
  );
  const isActive = results.some((result) => result.status === "fulfilled" && result.value.isActive);
  const refusal = results.find((result) => result.status === "rejected");
  if (!isActive && refusal) {
    throw refusal.reason;
  }
  return isActive;
}
