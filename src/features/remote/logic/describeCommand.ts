import type { TFunction } from "i18next";

import type { IconName } from "../../../components/Icon";
import type { ToneName } from "../../../components/toneTypes";
import type { CommandRequest } from "../../../core/overview/controls";
import type { CommandType } from "../../../core/session";

export const COMMAND_APPEARANCES: Record<CommandType, { icon: IconName; tone: ToneName }> = {
  startBreak: { icon: "leaf", tone: "break" },
  setBedtime: { icon: "weather-night", tone: "bedtime" },
  resume: { icon: "play", tone: "play" },
  addTime: { icon: "plus", tone: "play" },
  removeTime: { icon: "minus", tone: "play" },
  ping: { icon: "access-point", tone: "neutral" },
  pauseBreaks: { icon: "airplane", tone: "warning" },
  restoreBreaks: { icon: "restore", tone: "break" },
  answerTimeRequest: { icon: "hand-back-right-outline", tone: "warning" },
};

export function getCommandTitle(
  t: TFunction<"remote">,
  { type, payload }: CommandRequest,
  formatTime: (atMs: number) => string,
): string {
  switch (type) {
    case "addTime":
    case "removeTime":
      return t(`commands.${type}.${payload.target ?? "play"}`);
    case "setBedtime":
      return payload.bedtimeAt
        ? t("commands.bedtimeAt", { time: formatTime(payload.bedtimeAt) })
        : t("commands.bedtimeNow");
    case "answerTimeRequest":
      return t(payload.isApproved ? "commands.approveRequest" : "commands.declineRequest");
    default:
      return t(`commands.${type}`);
  }
}
