export { BedtimeSteps } from "./components/BedtimeSteps";
export { NextActivityPanel } from "./components/NextActivityPanel";
export { useBedtimeStepsSummary } from "./hooks/useBedtimeStepsSummary";
export { useNextActivity } from "./hooks/useNextActivity";
