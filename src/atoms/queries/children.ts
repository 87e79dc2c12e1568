import type { UseMutationResult } from "@tanstack/react-query";

import { type ApiClient, getResponseData } from "../../core/api/client";
import type { ApiSchemas } from "../../core/api/types";
import { hashPin } from "../../core/pin/pinHash";
import { useServices } from "../serviceAtoms";
import { useInvalidatingMutation } from "./useInvalidatingMutation";

type Child = ApiSchemas["Child"];
type ChildUpdate = Pick<Child, "id" | "nickname" | "age">;
type NewChild = ChildUpdate & Pick<Child, "householdId">;

export type TabletAssignment = { childId: string; replaceTablet: boolean };

function updateChild(api: ApiClient, { id, nickname, age }: ChildUpdate): Promise<Child> {
  return getResponseData(
    api.PATCH("/api/v1/children/{childId}", {
      params: { path: { childId: id } },
      body: { nickname, age },
    }),
  );
}

/** A retry with the same `id` creates no second child, and applies values edited meanwhile. */
export function useCreateChildMutation(): UseMutationResult<Child, Error, NewChild> {
  const { account, dependencies } = useServices();
  return useInvalidatingMutation(async ({ householdId, ...child }: NewChild) => {
    const stored = await getResponseData(
      account.api.POST("/api/v1/households/{householdId}/children", {
        params: { path: { householdId } },
        body: { ...child, timeZone: dependencies.clock.getTimeZone() },
      }),
    );
    const isUnchanged = stored.nickname === child.nickname && stored.age === child.age;
    return isUnchanged ? stored : updateChild(account.api, child);
  });
}

export function useUpdateChildMutation(): UseMutationResult<Child, Error, ChildUpdate> {
  const { account } = useServices();
  return useInvalidatingMutation((child: ChildUpdate) => updateChild(account.api, child));
}

/** Sets the PIN from a parent's phone. The tablet receives it at its next contact. */
export function useSetChildPinMutation(childId: string): UseMutationResult<void, Error, string> {
  const { account } = useServices();
  return useInvalidatingMutation(async (pin: string) => {
    await account.api.PUT("/api/v1/children/{childId}/pin", {
      params: { path: { childId } },
      body: hashPin(pin),
    });
  });
}

/** Makes this device the child's tablet, in single mode. */
export function useRegisterTabletMutation(): UseMutationResult<void, Error, TabletAssignment> {
  const { account, tablet, dependencies } = useServices();
  return useInvalidatingMutation(async ({ childId, replaceTablet }: TabletAssignment) => {
    const { platform, clock } = dependencies;
    const credentials = await getResponseData(
      account.api.POST("/api/v1/children/{childId}/tablet", {
        params: { path: { childId } },
        body: { platform, timeZone: clock.getTimeZone(), replaceTablet },
      }),
    );
    await tablet.register(credentials);
  });
}

export function useRemoveTabletMutation(): UseMutationResult<void, Error, string> {
  const { account, tablet } = useServices();
  return useInvalidatingMutation(async (childId: string) => {
    await account.api.DELETE("/api/v1/children/{childId}/tablet", {
      params: { path: { childId } },
    });
    // If this device was that tablet, the contact removes its locks at once.
    await tablet.synchronise();
  });
}

/** The children of all of the parent's households. */
export function listChildren(account: ApiSchemas["Account"] | undefined): Child[] {
  return account?.households.flatMap((household) => household.children) ?? [];
}
