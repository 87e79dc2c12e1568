import { useTranslation } from "react-i18next";

import type { ChildOverview } from "../../../core/overview/types";
import { useChangeAnnouncement, useTimeFormatter } from "../../child-overview";
import { getCommandTitle } from "../logic/describeCommand";

/** Announces each status of the latest command. The connection test announces its own result. */
export function useCommandAnnouncement({ commands, schedule }: ChildOverview): void {
  const { t } = useTranslation("remote");
  const { formatTime } = useTimeFormatter(schedule.timeZone);
  const command = commands.find(({ type }) => type !== "ping");
  const message = command
    ? `${getCommandTitle(t, command, formatTime)}: ${t(`statuses.${command.status}`)}`
    : null;

  useChangeAnnouncement(message, `${command?.id} ${command?.status}`);
}
