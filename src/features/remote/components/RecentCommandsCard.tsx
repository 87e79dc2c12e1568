import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { isCommandUnfinished } from "../../../core/overview/controls";
import type { ChildOverview } from "../../../core/overview/types";
import { useCommandAnnouncement } from "../hooks/useCommandAnnouncement";
import { CommandList } from "./CommandList";

type Props = { overview: ChildOverview };

const RECENT_COMMAND_COUNT = 5;

export function RecentCommandsCard({ overview }: Props) {
  const { t } = useTranslation("remote");
  const commands = overview.commands.filter(
    (command, index) => index < RECENT_COMMAND_COUNT || isCommandUnfinished(command),
  );
  useCommandAnnouncement(overview);

  return (
    <Card title={t("recent.title")}>
      <CommandList overview={overview} commands={commands} />
    </Card>
  );
}
