import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { useNow } from "../../../atoms/useNow";
import { Card } from "../../../components/Card";
import type { ChildOverview } from "../../../core/overview/types";
import { getLocalDayStart } from "../../../core/session";
import { LearningTopicList } from "../../learning";

type Props = { overview: ChildOverview };

export function LearningCard({ overview }: Props) {
  const { t } = useTranslation("dashboard");
  const dayStartMs = getLocalDayStart(useNow(millisecondsInMinute), overview.schedule.timeZone);
  const todayEvents = overview.learningEvents.filter(
    ({ completedAt }) => Date.parse(completedAt) >= dayStartMs,
  );

  return (
    <Card title={t("learningTitle")}>
      <LearningTopicList learningEvents={todayEvents} />
    </Card>
  );
}
