import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCallback } from "react";

import type { Plan, PlanId } from "../../core/billing/types";
import { verifyPurchase, verifyRestoredPurchases } from "../../core/billing/verifyPurchase";
import { useServices } from "../serviceAtoms";
import { ACCOUNT_QUERY_KEY } from "./account";

export type StoreAction = { type: "purchase"; planId: PlanId } | { type: "restore" };

export function usePlansQuery(): UseQueryResult<Plan[]> {
  const { billing } = useServices().dependencies;
  // Prices and trial eligibility are not kept once the screen closes.
  return useQuery({ queryKey: ["plans"], queryFn: () => billing.getPlans(), gcTime: 0 });
}

/** The membership is part of the account and of a tablet's configuration. */
export function useMembershipRefresh(): () => Promise<void> {
  const { tablet } = useServices();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
      tablet.synchronise(),
    ]);
  }, [queryClient, tablet]);
}

/** Buys or restores, and resolves with whether the server then holds an active membership. */
export function useStoreActionMutation(
  householdId: string,
): UseMutationResult<boolean, Error, StoreAction> {
  const { account, parentGate, dependencies } = useServices();
  const { billing } = dependencies;
  const refreshMembership = useMembershipRefresh();

  async function runStoreAction(action: StoreAction): Promise<boolean> {
    if (action.type === "restore") {
      const purchases = await parentGate.runSystemPrompt(() => billing.restore());
      return verifyRestoredPurchases(account.api, householdId, purchases);
    }
    const purchase = await parentGate.runSystemPrompt(() =>
      billing.purchase(action.planId, householdId),
    );
    return (await verifyPurchase(account.api, householdId, purchase)).isActive;
  }

  return useMutation({ mutationFn: runStoreAction, onSuccess: refreshMembership });
}
