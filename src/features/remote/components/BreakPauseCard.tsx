import { useTranslation } from "react-i18next";

import { ListGroup } from "../../../components/ListGroup";
import { SwitchRow } from "../../../components/SwitchRow";
import { isCommandUnfinished } from "../../../core/overview/controls";
import { type ActiveOverview, useChildStatus } from "../../child-overview";
import { useControls } from "../hooks/useControls";

type Props = { overview: ActiveOverview };

export function BreakPauseCard({ overview }: Props) {
  const { t } = useTranslation("remote", { keyPrefix: "breakPause" });
  const status = useChildStatus(overview);
  const getControl = useControls(overview, status);
  // A waiting command decides the switch, so that it can be undone before the tablet applies it.
  const waitingCommand = overview.commands
    .filter(isCommandUnfinished)
    .find(({ type }) => type === "pauseBreaks" || type === "restoreBreaks");
  const isPaused = waitingCommand
    ? waitingCommand.type === "pauseBreaks"
    : status.session.areBreaksPaused;
  const control = getControl({ type: isPaused ? "restoreBreaks" : "pauseBreaks", payload: {} });
  const disabledText = waitingCommand ? null : control.disabledText;
  const description = waitingCommand ? t("waiting") : t(isPaused ? "on" : "off");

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
