import { useEffect } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { deviceRoleAtom } from "../../../atoms/tabletAtoms";
import { logError } from "../../../core/async/logError";
import { parentGateAtom } from "../../../core/pin/ParentGate";
import { parseInviteToken } from "../logic/inviteLink";
import { pendingInviteAtom } from "../pendingInviteAtom";

/**
 * Receives invite links. A child's tablet asks for the PIN, and drops the link if that prompt is
 * cancelled. Once the PIN is entered, the invite survives relocks until it is accepted or closed.
 */
export function useInviteLinks(): void {
  const { dependencies, parentGate, store } = useServices();

  useEffect(() => {
    let isAwaitingPin = false;

    function handleUrl(url: string | null): void {
      const token = parseInviteToken(url);
      if (token === null) {
        return;
      }
      store.set(pendingInviteAtom, (invite) => (invite?.token === token ? invite : { token }));
      const isLocked = store.get(parentGateAtom).status !== "open";
      isAwaitingPin = store.get(deviceRoleAtom) === "childTablet" && isLocked;
      if (isAwaitingPin) {
        parentGate.requestPin("parentArea");
      }
    }

    function handleGateChange(): void {
      const { status } = store.get(parentGateAtom);
      if (status === "closed" && (isAwaitingPin || store.get(pendingInviteAtom)?.isAccepted)) {
        store.set(pendingInviteAtom, null);
      }
      isAwaitingPin &&= status === "pinEntry";
    }

    dependencies.deepLinks.getInitialUrl().then(handleUrl).catch(logError);
    const subscriptions = [
      dependencies.deepLinks.onUrl(handleUrl),
      store.sub(parentGateAtom, handleGateChange),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [dependencies, parentGate, store]);
}
