import { useEffect, useState } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { logError } from "../../../core/async/logError";
import type { AllowedApps } from "../../../core/platform/screenTime";

export function useAllowedApps(): AllowedApps {
  const { screenTime } = useServices().dependencies;
  const [allowedApps, setAllowedApps] = useState<AllowedApps>({ count: 0, apps: [] });

  useEffect(() => {
    screenTime.getAllowedApps().then(setAllowedApps, logError);
  }, [screenTime]);

  return allowedApps;
}
