import { useTranslation } from "react-i18next";

import { useCommandSender } from "../../../atoms/queries/commands";
import type { ChildStatus } from "../../../core/overview/childStatus";
import { type CommandRequest, getDisabledCause } from "../../../core/overview/controls";
import type { ChildOverview } from "../../../core/overview/types";

export type Control = {
  /** Why the command cannot apply now, in the parent's words. */
  disabledText: string | null;
  send: () => void;
};

/** Returns a function that turns a command into the state and action of its button. */
export function useControls(
  overview: ChildOverview,
  status: ChildStatus,
): (request: CommandRequest) => Control {
  const { t } = useTranslation("remote");
  const { sendCommand } = useCommandSender(overview);

  return (request) => {
    const cause = getDisabledCause(status, overview.contact, request);
    const options = { name: overview.child.nickname, defaultValue: t("causes.unavailable") };
    return {
      disabledText: cause && t(`causes.${cause}`, options),
      send: () => sendCommand(request),
    };
  };
}
