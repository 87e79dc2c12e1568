import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getResponseData } from "../../core/api/client";
import type { ApiSchemas } from "../../core/api/types";
import type { Services } from "../../core/services/createServices";
import { tabletSettingsAtom } from "../../core/tablet/SettingsStore";
import { useServices } from "../serviceAtoms";
import type { TabletAssignment } from "./children";
import { useInvalidatingMutation } from "./useInvalidatingMutation";

type PairingClaim = TabletAssignment & { code: string };

export function createPairing(services: Services): Promise<ApiSchemas["Pairing"]> {
  const { account, tablet, store, dependencies } = services;
  // The token tells the server which parent token to revoke, and which session to keep.
  const api = store.get(tabletSettingsAtom) ? tablet.api : account.api;
  const body = { platform: dependencies.platform, timeZone: dependencies.clock.getTimeZone() };
  return getResponseData(api.POST("/api/v1/pairings", { body }));
}

export function useClaimPairingMutation(): UseMutationResult<
  ApiSchemas["Child"],
  Error,
  PairingClaim
> {
  const { account } = useServices();
  return useInvalidatingMutation((body: PairingClaim) =>
    getResponseData(account.api.POST("/api/v1/pairings/claim", { body })),
  );
}

export function useSwitchToSingleModeMutation(): UseMutationResult<void, Error, void> {
  const { tablet } = useServices();
  return useMutation({ mutationFn: () => tablet.switchToSingleMode() });
}
