import { atom } from "jotai";
import { useEffect } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { deviceRoleAtom } from "../../../atoms/tabletAtoms";
import { logError } from "../../../core/async/logError";
import { parentGateAtom } from "../../../core/pin/ParentGate";
import { parseInviteToken } from "../logic/inviteLink";

/** The invite that a link has opened and that is not closed yet. */
export const pendingInviteTokenAtom = atom<string | null>(null);

/** Receives invite links. A child's tablet asks for the PIN, and drops the link when it relocks. */
export function useInviteLinks(): void {
  const { dependencies, parentGate, store } = useServices();

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const token = parseInviteToken(url);
      if (token === null) {
        return;
      }
      store.set(pendingInviteTokenAtom, token);
      const isLocked = store.get(parentGateAtom).status !== "open";
      if (store.get(deviceRoleAtom) === "childTablet" && isLocked) {
        parentGate.requestPin("parentArea");
      }
    }

    dependencies.deepLinks.getInitialUrl().then(handleUrl).catch(logError);
    const subscriptions = [
      dependencies.deepLinks.onUrl(handleUrl),
      store.sub(parentGateAtom, () => {
        if (store.get(parentGateAtom).status === "closed") {
          store.set(pendingInviteTokenAtom, null);
        }
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [dependencies, parentGate, store]);
}
