import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getResponseData } from "../../core/api/client";
import type { ApiSchemas } from "../../core/api/types";
import { useServices } from "../serviceAtoms";

type Household = ApiSchemas["Household"];
type NewHousehold = Pick<Household, "id" | "name">;

/** A retry with the same `id` creates no second household. */
export function useCreateHouseholdMutation(): UseMutationResult<Household, Error, NewHousehold> {
  const { api } = useServices().account;
  return useMutation({
    mutationFn: (body) => getResponseData(api.POST("/api/v1/households", { body })),
  });
}
