import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "../../../atoms/serviceAtoms";
import type { ScreenTimePermission } from "../../../core/platform/screenTime";

/** Succeeds whatever the user answers; `protectionStatusAtom` then holds the answer. */
export function usePermissionRequest(): UseMutationResult<void, Error, ScreenTimePermission> {
  const { tablet } = useServices();
  return useMutation({ mutationFn: (permission) => tablet.requestPermission(permission) });
}
