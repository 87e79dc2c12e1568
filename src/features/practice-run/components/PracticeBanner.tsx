import { useState } from "react";

import { WARNING_DURATION_MS } from "../../../core/tablet/ChildPrompts";
import { WarningBanner } from "../../child-home";
import { useTimeout } from "../../child-shell";

type Props = { remainingMinutes: number };

/** The real warning banner, for as long as a real one stays. */
export function PracticeBanner({ remainingMinutes }: Props) {
  const [isVisible, setIsVisible] = useState(true);
  useTimeout(() => setIsVisible(false), WARNING_DURATION_MS, remainingMinutes);

  return (
    isVisible && (
      <WarningBanner
        warning={{ countdownTarget: "break", remainingMinutes, isBeforeWarningPeriod: false }}
      />
    )
  );
}
