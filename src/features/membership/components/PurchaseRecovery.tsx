import { useEffect } from "react";

import { useAccountQuery } from "../../../atoms/queries/account";
import { useMembershipRefresh } from "../../../atoms/queries/membership";
import { useServices } from "../../../atoms/serviceAtoms";
import { createSerialQueue } from "../../../core/async/serialQueue";
import type { StorePurchase } from "../../../core/billing/types";
import { verifyPurchase } from "../../../core/billing/verifyPurchase";

/**
 * While an owner is signed in, verifies purchases that were approved late or left unfinished.
 * A failed attempt needs no handling: the purchase stays unfinished and the next check retries it.
 */
export function PurchaseRecovery() {
  const { account, dependencies } = useServices();
  const refreshMembership = useMembershipRefresh();
  const households = useAccountQuery().data?.households;
  const ownedHouseholdId = households?.find(({ role }) => role === "owner")?.id;

  useEffect(() => {
    if (ownedHouseholdId === undefined) {
      return;
    }
    const { billing, lifecycle, connectivity } = dependencies;
    const enqueue = createSerialQueue();

    const deliverPurchase = async (purchase: StorePurchase): Promise<void> => {
      await verifyPurchase(account.api, purchase.householdId ?? ownedHouseholdId, purchase);
      await refreshMembership();
    };

    async function deliverUnfinishedPurchases(): Promise<void> {
      const { unfinishedPurchases } = await billing.getStatus();
      await Promise.allSettled(unfinishedPurchases.map(deliverPurchase));
    }

    function checkStore(isAvailable: boolean): void {
      if (isAvailable) {
        Promise.allSettled([enqueue(deliverUnfinishedPurchases)]);
      }
    }

    const subscriptions = [
      billing.onPurchase((purchase) =>
        Promise.allSettled([enqueue(() => deliverPurchase(purchase))]),
      ),
      lifecycle.onChange(checkStore),
      connectivity.onChange(checkStore),
    ];
    checkStore(true);
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [account, dependencies, ownedHouseholdId, refreshMembership]);

  return null;
}
