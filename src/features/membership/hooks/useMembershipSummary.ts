import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";

import { useNow } from "../../../atoms/useNow";
import type { Membership } from "../../../core/api/types";

type MembershipSummary = { title: string; detail: string };

const DATE_FORMAT = "d MMMM yyyy";

export function useMembershipSummary(membership: Membership): MembershipSummary {
  const { t } = useTranslation("membership");
  const nowMs = useNow(millisecondsInMinute);
  const { plan, isActive, isCancelled, trialEndsAt, expiresAt } = membership;

  function formatEndDetail(renewalKey: "trialDetail" | "paidUntil", endsAt: string): string {
    const date = format(endsAt, DATE_FORMAT);
    return t(`status.${isCancelled ? "cancelled" : renewalKey}`, { date });
  }

  if (plan === "none") {
    return { title: t("status.none"), detail: t("status.freeFeatures") };
  }
  if (!isActive) {
    const title = t(plan === "trial" ? "status.trialEnded" : "status.ended");
    return { title, detail: t("status.endedDetail") };
  }
  if (plan === "trial" && trialEndsAt) {
    // Rounded, so that a 7-day trial does not read 8 days when the clocks differ by a second.
    const count = Math.round((Date.parse(trialEndsAt) - nowMs) / millisecondsInDay);
    return {
      title: count > 0 ? t("status.trialDaysLeft", { count }) : t("status.trialEndsSoon"),
      detail: formatEndDetail("trialDetail", trialEndsAt),
    };
  }
  return {
    title: t(`status.${plan}`),
    detail: expiresAt ? formatEndDetail("paidUntil", expiresAt) : "",
  };
}
