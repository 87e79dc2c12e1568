import { useStore } from "jotai";
import { useEffect, useEffectEvent } from "react";

import { activeWarningAtom } from "../../../core/tablet/ChildPrompts";
import { sessionAtom } from "../../../core/tablet/SessionStore";

/** Calls `onTakeover` when the real session shows a new warning or leaves `playing`. */
export function useRealSessionTakeover(onTakeover: () => void): void {
  const store = useStore();
  const handleTakeover = useEffectEvent(onTakeover);

  useEffect(() => {
    const initialWarning = store.get(activeWarningAtom);
    let hasTakenOver = false;

    function checkSession() {
      const warning = store.get(activeWarningAtom);
      const state = store.get(sessionAtom)?.state ?? "playing";
      if (!hasTakenOver && (state !== "playing" || (warning && warning !== initialWarning))) {
        hasTakenOver = true;
        handleTakeover();
      }
    }

    const subscriptions = [
      store.sub(activeWarningAtom, checkSession),
      store.sub(sessionAtom, checkSession),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [store]);
}
