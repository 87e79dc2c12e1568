import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

/** Refetches every query on success: a household and its children are part of most responses. */
export function useInvalidatingMutation<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries() });
}
