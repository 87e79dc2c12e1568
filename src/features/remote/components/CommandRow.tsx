import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";

import type { IconName } from "../../../components/Icon";
import type { ToneName } from "../../../components/toneTypes";
import type { ChildOverview, OverviewCommand } from "../../../core/overview/types";
import { EventRow, IconLabel, useActorName, useTimeFormatter } from "../../child-overview";
import { COMMAND_APPEARANCES, getCommandTitle } from "../logic/describeCommand";

type Props = { overview: ChildOverview; command: OverviewCommand };

const STATUS_APPEARANCES: Record<OverviewCommand["status"], { icon: IconName; tone: ToneName }> = {
  sent: { icon: "check", tone: "neutral" },
  delivered: { icon: "check-all", tone: "neutral" },
  applied: { icon: "check-all", tone: "break" },
  failed: { icon: "alert-circle-outline", tone: "error" },
};

export function CommandRow({ overview, command }: Props) {
  const { t } = useTranslation("remote");
  const { tones } = useTheme();
  const getActorName = useActorName();
  const { formatTime, formatPastTime } = useTimeFormatter(overview.schedule.timeZone);
  const { type, status, failureReason, actor, createdAtMs } = command;
  const { icon, tone } = STATUS_APPEARANCES[status];

  const descriptions = [`${getActorName(actor)}, ${formatPastTime(createdAtMs)}`];
  if (failureReason) {
    descriptions.push(t(`failures.${failureReason}`, { name: overview.child.nickname }));
  } else if (status === "sent" && overview.contact !== "online") {
    descriptions.push(t("waitingForTablet"));
  }

  return (
    <EventRow
      {...COMMAND_APPEARANCES[type]}
      title={getCommandTitle(t, command, formatTime)}
      descriptions={descriptions}
      trailing={<IconLabel icon={icon} color={tones[tone].color} label={t(`statuses.${status}`)} />}
    />
  );
}
