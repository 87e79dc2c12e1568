import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useSession, useTabletSettings } from "../../../atoms/tabletAtoms";
import { activeWarningAtom } from "../../../core/tablet/ChildPrompts";
import { useWordingContext } from "../../child-shell";
import { useBedtimeStepsSummary, useNextActivity } from "../../next-activity";
import { getNextLockKind } from "../logic/nextLockKind";

/** The robot's speech on Child Home. Undefined when it has nothing to add to the warning banner. */
export function useHomeMessage(): string | undefined {
  const { t } = useTranslation("child");
  const session = useSession();
  const name = useTabletSettings().child.nickname;
  const context = useWordingContext();
  const isBannerVisible = Boolean(useAtomValue(activeWarningAtom));
  const { cards, activityName } = useNextActivity();
  const bedtimeSummary = useBedtimeStepsSummary();
  const { state, timeRequest } = session;
  const nextLockKind = getNextLockKind(session);
  const isApprovalOutdated = timeRequest?.status === "approved" && state === "finalWarning";

  if (timeRequest && !isApprovalOutdated) {
    return t(`timeRequest.${timeRequest.status}`, { context });
  }
  if (state !== "playing" && isBannerVisible) {
    return undefined;
  }
  if (activityName && nextLockKind === "break") {
    return t("home.chosenCard", { activity: activityName });
  }
  if (state === "headsUp" && cards.length > 0) {
    return t("home.chooseCard");
  }
  if (state === "bedtimeWarning" && bedtimeSummary) {
    return t("home.withBedtimeSteps", { summary: bedtimeSummary });
  }
  if (state !== "playing") {
    return undefined;
  }
  if (session.areBreaksPaused) {
    const key = session.bedtimeAt === null ? "breaksPaused" : "breaksPausedUntilBedtime";
    return t(`home.${key}`, { name });
  }
  return t(`home.greeting.${nextLockKind}`, { name, context });
}
