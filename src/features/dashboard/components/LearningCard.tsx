import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { useNow } from "../../../atoms/useNow";
import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { Card } from "../../../components/Card";
import { Notice } from "../../../components/Notice";
import type { ChildOverview } from "../../../core/overview/types";
import { getLocalDayStart } from "../../../core/session";
import { LearningTopicList } from "../../learning";

type Props = { overview: ChildOverview; onOpenMembership: () => void };

export function LearningCard({ overview, onOpenMembership }: Props) {
  const { t } = useTranslation("dashboard", { keyPrefix: "learning" });
  const { household } = useSelectedChild();
  const { learningEvents, schedule } = overview;
  const dayStartMs = getLocalDayStart(useNow(millisecondsInMinute), schedule.timeZone);
  const todayEvents = learningEvents.filter(
    ({ completedAt }) => Date.parse(completedAt) >= dayStartMs,
  );
  const isLocked = schedule.learningOn && !household?.membership.isActive;
  const isAvailable = schedule.learningOn && !isLocked;

  return (
    <Card title={t("title")}>
      {(isAvailable || todayEvents.length > 0) && (
        <LearningTopicList learningEvents={todayEvents} />
      )}
      {!schedule.learningOn && <Notice message={t("off")} />}
      {isLocked && (
        <Notice
          icon="lock-outline"
          message={t("locked")}
          action={{ label: t("unlock"), onPress: onOpenMembership }}
        />
      )}
    </Card>
  );
}
