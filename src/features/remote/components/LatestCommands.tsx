import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";

import { useCommandSender } from "../../../atoms/queries/commands";
import { useNow } from "../../../atoms/useNow";
import { Card } from "../../../components/Card";
import { isCommandUnfinished } from "../../../core/overview/controls";
import type { ChildOverview } from "../../../core/overview/types";
import { useCommandAnnouncement } from "../hooks/useCommandAnnouncement";
import { CommandList } from "./CommandList";
import { UnsentCommandAlerts } from "./UnsentCommandAlerts";

type Props = { overview: ChildOverview };

const OUTCOME_VISIBLE_MS = millisecondsInMinute;
const REFRESH_INTERVAL_MS = 10 * millisecondsInSecond;

/** Feedback for the quick actions: every waiting command, and the latest outcome for a minute. */
export function LatestCommands({ overview }: Props) {
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const isSending = useCommandSender(overview).unsentCommands.some(
    ({ status }) => status === "sending",
  );
  const commands = overview.commands
    .filter(({ type }) => type !== "ping")
    .filter(
      (command, index) =>
        isCommandUnfinished(command) ||
        (index === 0 && !isSending && nowMs - command.createdAtMs < OUTCOME_VISIBLE_MS),
    );
  useCommandAnnouncement(overview);

  return (
    <>
      <UnsentCommandAlerts overview={overview} />
      {(isSending || commands.length > 0) && (
        <Card>
          <CommandList overview={overview} commands={commands} />
        </Card>
      )}
    </>
  );
}
