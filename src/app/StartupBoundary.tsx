import { useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";

import { useServices } from "../atoms/serviceAtoms";
import { logError } from "../core/async/logError";
import { areServicesStartedAtom } from "../core/services/createServices";

type Props = { children: ReactNode };

/** Renders `children` once the stored state has loaded. */
export function StartupBoundary({ children }: Props) {
  const services = useServices();
  const isStarted = useAtomValue(areServicesStartedAtom);

  useEffect(() => {
    services.start().catch(logError);
  }, [services]);

  return isStarted ? children : null;
}
