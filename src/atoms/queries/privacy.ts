import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getResponseData } from "../../core/api/client";
import type { ApiSchemas } from "../../core/api/types";
import { useServices } from "../serviceAtoms";
import { ACCOUNT_QUERY_KEY } from "./account";

type Export = ApiSchemas["Export"];

export type DeletionTarget =
  | { kind: "child"; id: string; name: string }
  | { kind: "household"; id: string; name: string }
  | { kind: "account" };

/** A tablet has no parent socket to report that an export is ready. */
const EXPORT_POLL_INTERVAL_MS = 2000;

function getExportsQueryKey(householdId: string): string[] {
  return ["household", householdId, "exports"];
}

/** The unexpired exports, newest first. */
export function useExportsQuery(householdId: string): UseQueryResult<Export[]> {
  const { api } = useServices().account;
  return useQuery({
    queryKey: getExportsQueryKey(householdId),
    queryFn: () =>
      getResponseData(
        api.GET("/api/v1/households/{householdId}/exports", { params: { path: { householdId } } }),
      ),
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.[0]?.status === "pending" && EXPORT_POLL_INTERVAL_MS,
  });
}

export function useRequestExportMutation(
  householdId: string,
): UseMutationResult<Export, Error, void> {
  const { api } = useServices().account;
  const queryClient = useQueryClient();
  const queryKey = getExportsQueryKey(householdId);
  return useMutation({
    mutationFn: () =>
      getResponseData(
        api.POST("/api/v1/households/{householdId}/exports", { params: { path: { householdId } } }),
      ),
    onSuccess: (created) => {
      queryClient.setQueryData(queryKey, [created]);
    },
  });
}

/** Opens a short-lived signed address in the browser, which saves the file. */
export function useDownloadExportMutation(): UseMutationResult<void, Error, string> {
  const { account, dependencies } = useServices();
  return useMutation({
    mutationFn: async (exportId: string) => {
      const { url } = await getResponseData(
        account.api.POST("/api/v1/exports/{exportId}/link", { params: { path: { exportId } } }),
      );
      await dependencies.deepLinks.openUrl(url);
    },
  });
}

/** Resolves with the deletion done and this device updated. The variable is the e-mailed code. */
export function useDeletionMutation(
  target: DeletionTarget,
  onDeleted: () => void,
): UseMutationResult<void, Error, string> {
  const { account, tablet } = useServices();
  const queryClient = useQueryClient();

  function postDeletion(body: { confirmationCode: string }): Promise<unknown> {
    switch (target.kind) {
      case "child":
        return account.api.POST("/api/v1/children/{childId}/delete", {
          params: { path: { childId: target.id } },
          body,
        });
      case "household":
        return account.api.POST("/api/v1/households/{householdId}/delete", {
          params: { path: { householdId: target.id } },
          body,
        });
      case "account":
        return account.api.POST("/api/v1/me/delete", { body });
    }
  }

  return useMutation({
    mutationFn: async (confirmationCode: string) => {
      await postDeletion({ confirmationCode });
      onDeleted();
      if (target.kind === "account") {
        await account.signOut();
      }
      // If this device was a deleted child's tablet, the contact removes its locks at once.
      await tablet.synchronise();
      await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    },
  });
}
