import { type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getResponseData } from "../../core/api/client";
import type { ApiSchemas } from "../../core/api/types";
import { useServices } from "../serviceAtoms";
import { useAccountQuery } from "./account";
import { useInvalidatingMutation } from "./useInvalidatingMutation";

type Invite = ApiSchemas["Invite"];

/** Undefined until the account has loaded, and when the signed-in parent is not a member. */
export function useHousehold(householdId: string | undefined): ApiSchemas["Household"] | undefined {
  return useAccountQuery().data?.households.find(({ id }) => id === householdId);
}

export function useFamilyQuery(householdId: string): UseQueryResult<ApiSchemas["Family"]> {
  const { api } = useServices().account;
  return useQuery({
    queryKey: ["household", householdId, "family"],
    queryFn: () =>
      getResponseData(
        api.GET("/api/v1/households/{householdId}/family", { params: { path: { householdId } } }),
      ),
  });
}

export function useRenameHouseholdMutation(
  householdId: string,
): UseMutationResult<unknown, Error, string> {
  const { api } = useServices().account;
  return useInvalidatingMutation((name: string) =>
    api.PATCH("/api/v1/households/{householdId}", {
      params: { path: { householdId } },
      body: { name },
    }),
  );
}

export function useCreateInviteMutation(
  householdId: string,
): UseMutationResult<Invite, Error, string> {
  const { api } = useServices().account;
  return useInvalidatingMutation((email: string) =>
    getResponseData(
      api.POST("/api/v1/households/{householdId}/invites", {
        params: { path: { householdId } },
        body: { email },
      }),
    ),
  );
}

export function useResendInviteMutation(inviteId: string): UseMutationResult<Invite, Error, void> {
  const { api } = useServices().account;
  return useInvalidatingMutation(() =>
    getResponseData(
      api.POST("/api/v1/invites/{inviteId}/resend", { params: { path: { inviteId } } }),
    ),
  );
}

export function useRevokeInviteMutation(inviteId: string): UseMutationResult<unknown, Error, void> {
  const { api } = useServices().account;
  return useInvalidatingMutation(() =>
    api.DELETE("/api/v1/invites/{inviteId}", { params: { path: { inviteId } } }),
  );
}

export function useRemoveMemberMutation(
  memberId: string,
): UseMutationResult<unknown, Error, string> {
  const { api } = useServices().account;
  return useInvalidatingMutation((confirmationCode: string) =>
    api.POST("/api/v1/members/{memberId}/remove", {
      params: { path: { memberId } },
      body: { confirmationCode },
    }),
  );
}

export function useLeaveHouseholdMutation(
  householdId: string,
): UseMutationResult<unknown, Error, void> {
  const { api } = useServices().account;
  return useInvalidatingMutation(() =>
    api.POST("/api/v1/households/{householdId}/leave", { params: { path: { householdId } } }),
  );
}

/** Reads what an invite link is for, without accepting it. */
export function useInvitePreviewQuery(token: string): UseQueryResult<ApiSchemas["InvitePreview"]> {
  const { anonymousApi } = useServices();
  return useQuery({
    queryKey: ["invite", token],
    queryFn: () =>
      getResponseData(anonymousApi.POST("/api/v1/invites/preview", { body: { token } })),
    gcTime: 0,
  });
}
