import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { useSession } from "../../../atoms/tabletAtoms";
import { useWordingContext } from "../../child-shell";
import { useNextActivity } from "../../next-activity";

const ENCOURAGEMENTS = ["stretch", "drink", "window"] as const;

/** What the robot says while a break runs. The suggestion stays the same for the whole break. */
export function useEncouragement(): string {
  const { t } = useTranslation("child");
  const { lock, timeRequest } = useSession();
  const { cards, summary } = useNextActivity();
  const context = useWordingContext();

  if (summary) {
    return t("break.withNextActivity", { summary });
  }
  if (timeRequest && timeRequest.status !== "approved") {
    return t("break.afterTimeRequest");
  }
  if (cards.length > 0) {
    return t("break.chooseCard");
  }
  const startMinute = Math.floor((lock?.startedAt ?? 0) / millisecondsInMinute);
  const suggestion = ENCOURAGEMENTS[startMinute % ENCOURAGEMENTS.length]!;
  return t(`break.encouragement.${suggestion}`, { context });
}
