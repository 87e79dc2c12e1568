import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getResponseData } from "../../core/api/client";
import type { ApiSchemas } from "../../core/api/types";
import { useServices } from "../serviceAtoms";

type HouseholdInput = Pick<ApiSchemas["Household"], "id" | "name">;

/** A retry with the same `id` creates no second household, and applies a name edited meanwhile. */
export function useCreateHouseholdMutation(): UseMutationResult<void, Error, HouseholdInput> {
  const { api } = useServices().account;
  return useMutation({
    mutationFn: async ({ id, name }) => {
      const stored = await getResponseData(api.POST("/api/v1/households", { body: { id, name } }));
      if (stored.name !== name) {
        await api.PATCH("/api/v1/households/{householdId}", {
          params: { path: { householdId: id } },
          body: { name },
        });
      }
    },
  });
}
