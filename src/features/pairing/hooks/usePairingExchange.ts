import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { Timer } from "../../../core/async/Timer";

const POLL_INTERVAL_MS = 2000;

type ExchangeStatus = "pending" | "paired" | "expired" | "unreachable";

/** Polls until a parent has entered the code of `secret`, or the server says that it expired. */
export function usePairingExchange(secret: string, onPaired?: () => void): ExchangeStatus {
  const { clock, tablet } = useServices();
  const [status, setStatus] = useState<ExchangeStatus>("pending");
  const notifyPaired = useEffectEvent(() => onPaired?.());

  useEffect(() => {
    const timer = new Timer(clock);
    let isMounted = true;

    async function pollExchange() {
      const result = await tablet.exchangePairingSecret(secret).catch(() => "unreachable" as const);
      if (!isMounted) {
        return;
      }
      setStatus(result);
      if (result === "paired") {
        notifyPaired();
      } else if (result !== "expired") {
        timer.start(pollExchange, POLL_INTERVAL_MS);
      }
    }

    timer.start(pollExchange, POLL_INTERVAL_MS);
    return () => {
      isMounted = false;
      timer.cancel();
    };
  }, [clock, tablet, secret]);

  return status;
}
