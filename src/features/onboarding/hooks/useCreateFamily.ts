import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";
import { v4 as createUuid } from "uuid";

import { useAccountQuery } from "../../../atoms/queries/account";
import { listChildren, useCreateChildMutation } from "../../../atoms/queries/children";
import { useCreateHouseholdMutation } from "../../../atoms/queries/households";
import type { ChildValues } from "./useChildForm";

type FamilyValues = ChildValues & { householdName: string };

/** Creates whichever of the first household and the first child the account lacks. */
export function useCreateFamily(): UseMutationResult<void, Error, FamilyValues> {
  const [ids] = useState(() => ({ householdId: createUuid(), childId: createUuid() }));
  const { refetch } = useAccountQuery();
  const householdCreation = useCreateHouseholdMutation();
  const childCreation = useCreateChildMutation();

  return useMutation({
    mutationFn: async ({ householdName, ...child }) => {
      // The cached account may predate an attempt before a restart, or one on another device.
      const { data: account } = await refetch({ throwOnError: true });
      if (listChildren(account).length > 0) {
        return;
      }
      const household =
        account?.households[0] ??
        (await householdCreation.mutateAsync({ id: ids.householdId, name: householdName }));
      await childCreation.mutateAsync({ id: ids.childId, householdId: household.id, ...child });
    },
  });
}
