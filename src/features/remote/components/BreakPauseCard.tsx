import { useTranslation } from "react-i18next";

import { ListGroup } from "../../../components/ListGroup";
import { SwitchRow } from "../../../components/SwitchRow";
import { isCommandUnfinished } from "../../../core/overview/controls";
import type { OverviewCommand } from "../../../core/overview/types";
import { type ActiveOverview, useChildStatus } from "../../child-overview";
import { useControls } from "../hooks/useControls";

type Props = { overview: ActiveOverview };

/** A phone is told "applied" one request before it has the session that results. */
function isNewerThanSession(command: OverviewCommand, { fetchedAtMs }: ActiveOverview): boolean {
  const isCreatedAfterFetch = fetchedAtMs !== null && command.createdAtMs > fetchedAtMs;
  return isCommandUnfinished(command) || (command.status === "applied" && isCreatedAfterFetch);
}

export function BreakPauseCard({ overview }: Props) {
  const { t } = useTranslation("remote", { keyPrefix: "breakPause" });
  const status = useChildStatus(overview);
  const getControl = useControls(overview, status);
  // Such a command decides the switch, so that it can be undone before the tablet applies it.
  const latestCommand = overview.commands
    .filter((command) => isNewerThanSession(command, overview))
    .find(({ type }) => type === "pauseBreaks" || type === "restoreBreaks");
  const isPaused = latestCommand
    ? latestCommand.type === "pauseBreaks"
    : status.session.areBreaksPaused;
  const isWaiting = latestCommand !== undefined && isCommandUnfinished(latestCommand);
  const control = getControl({ type: isPaused ? "restoreBreaks" : "pauseBreaks", payload: {} });
  const disabledText = latestCommand ? null : control.disabledText;
  const description = isWaiting ? t("waiting") : t(isPaused ? "on" : "off");

  return (
    <ListGroup>
      <SwitchRow
        icon="airplane"
        title={t("title")}
        description={disabledText ?? description}
        value={isPaused}
        isDisabled={disabledText !== null}
        onValueChange={control.send}
      />
    </ListGroup>
  );
}
