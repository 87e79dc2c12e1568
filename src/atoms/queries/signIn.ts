import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { ParentCredentials } from "../../core/account/ParentAccount";
import { getResponseData } from "../../core/api/client";
import { useServices } from "../serviceAtoms";

export function useRequestCodeMutation(): UseMutationResult<unknown, Error, string> {
  const { anonymousApi } = useServices();
  return useMutation({
    mutationFn: (email: string) => anonymousApi.POST("/api/v1/auth/codes", { body: { email } }),
  });
}

/** Stores nothing: `handleCredentials` decides what becomes of the token. */
export function useVerifyCodeMutation(
  handleCredentials: (credentials: ParentCredentials) => Promise<void>,
): UseMutationResult<void, Error, { email: string; code: string }> {
  const { anonymousApi } = useServices();
  return useMutation({
    mutationFn: async (body) =>
      handleCredentials(await getResponseData(anonymousApi.POST("/api/v1/auth/tokens", { body }))),
  });
}
