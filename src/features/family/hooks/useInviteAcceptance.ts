import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useState } from "react";

import { ACCOUNT_QUERY_KEY } from "../../../atoms/queries/account";
import { useServices } from "../../../atoms/serviceAtoms";
import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { type ParentCredentials, signedInParentAtom } from "../../../core/account/ParentAccount";
import { getResponseData } from "../../../core/api/client";
import { logError } from "../../../core/async/logError";
import { updatePendingInviteAtom } from "../pendingInviteAtom";

/**
 * Accepts as the signed-in parent, or as another account whose token is held only in memory.
 * That token replaces the device's account after a successful accept, and never on a tablet.
 */
export function useInviteAcceptance(token: string) {
  const { account } = useServices();
  const queryClient = useQueryClient();
  const { isLocal: isChildTablet, selectHousehold } = useSelectedChild();
  const signedInParent = useAtomValue(signedInParentAtom);
  const updateInvite = useSetAtom(updatePendingInviteAtom);
  const [credentials, setCredentials] = useState<ParentCredentials | null>(null);

  useEffect(
    () => () => {
      if (credentials && credentials.token !== account.getToken()) {
        account.revokeToken(credentials.token).catch(logError);
      }
    },
    [account, credentials],
  );

  async function openHousehold(householdId: string) {
    if (credentials && credentials.token !== account.getToken()) {
      await account.signOut();
      await account.signIn(credentials);
    }
    await account.markAsOwnDevice();
    selectHousehold(householdId);
    await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  }

  const acceptance = useMutation({
    mutationFn: async () => {
      const api = credentials ? account.createClientForToken(credentials.token) : account.api;
      const household = await getResponseData(
        api.POST("/api/v1/invites/accept", { body: { token } }),
      );
      if (isChildTablet) {
        updateInvite({ isAccepted: true });
      } else {
        await openHousehold(household.id);
      }
      return household;
    },
  });

  return {
    acceptance,
    isChildTablet,
    /** The address that would accept, or undefined while a sign-in is needed. */
    email: (credentials?.user ?? signedInParent)?.email,
    setCredentials,
  };
}
