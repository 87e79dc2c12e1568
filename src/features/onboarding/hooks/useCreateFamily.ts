import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";
import { v4 as createUuid } from "uuid";

import { useAccountQuery } from "../../../atoms/queries/account";
import { useCreateChildMutation } from "../../../atoms/queries/children";
import { useCreateHouseholdMutation } from "../../../atoms/queries/households";
import type { ApiSchemas } from "../../../core/api/types";
import type { ChildValues } from "./useChildForm";

type FamilyValues = ChildValues & { householdName: string };

/**
 * Creates whichever of a household and its first child the account lacks, and resolves with that
 * child. With `requiredRole`, households in which the parent has another role do not count.
 */
export function useCreateFamily(
  requiredRole?: ApiSchemas["Role"],
): UseMutationResult<ApiSchemas["Child"], Error, FamilyValues> {
  const [ids] = useState(() => ({ householdId: createUuid(), childId: createUuid() }));
  const { refetch } = useAccountQuery();
  const householdCreation = useCreateHouseholdMutation();
  const childCreation = useCreateChildMutation();

  return useMutation({
    mutationFn: async ({ householdName, ...child }) => {
      // The cached account may predate an attempt before a restart, or one on another device.
      const { data: account } = await refetch({ throwOnError: true });
      const households = (account?.households ?? []).filter(
        ({ role }) => requiredRole === undefined || role === requiredRole,
      );
      const [existingChild] = households.flatMap(({ children }) => children);
      if (existingChild) {
        return existingChild;
      }
      const household =
        households[0] ??
        (await householdCreation.mutateAsync({ id: ids.householdId, name: householdName }));
      return childCreation.mutateAsync({ id: ids.childId, householdId: household.id, ...child });
    },
  });
}
