import { millisecondsInMinute } from "date-fns/constants";
import { useEffect } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { useSession } from "../../../atoms/tabletAtoms";

const KEEP_AWAKE_DURATION_MS = 5 * millisecondsInMinute;

/** A tablet whose screen is off receives no remote resume, so it stays on after a break ends. */
export function useKeepAwakeWhileWaiting(): void {
  const { clock, dependencies } = useServices();
  const { state, lock } = useSession();
  const breakEndedAt = state === "breakOver" && lock?.kind === "break" ? lock.endsAt : null;

  useEffect(() => {
    const remainingMs =
      breakEndedAt === null ? 0 : breakEndedAt + KEEP_AWAKE_DURATION_MS - clock.getNowMs();
    if (remainingMs <= 0) {
      return;
    }
    const releaseScreen = () => dependencies.screenTime.setKeepAwake(false);
    dependencies.screenTime.setKeepAwake(true);
    const cancelTimeout = clock.scheduleTimeout(releaseScreen, remainingMs);
    return () => {
      cancelTimeout();
      releaseScreen();
    };
  }, [breakEndedAt, clock, dependencies]);
}
