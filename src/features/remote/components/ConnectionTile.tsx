import { useTranslation } from "react-i18next";

import { useConnectionCheck } from "../../../atoms/queries/connectionCheck";
import type { ChildOverview } from "../../../core/overview/types";
import { useChangeAnnouncement } from "../../child-overview";
import { useConnectionText } from "../hooks/useConnectionText";
import { ControlTile } from "./ControlTile";

type Props = { overview: ChildOverview };

export function ConnectionTile({ overview }: Props) {
  const { t } = useTranslation("remote");
  const { check, isRunning, startCheck } = useConnectionCheck(overview);
  const resultText = useConnectionText(check, overview);
  const isFailed = check?.result === "notReachable" || check?.result === "serverNotReachable";
  useChangeAnnouncement(resultText, `${check?.id} ${check?.result}`);

  return (
    <ControlTile
      icon={isFailed ? "access-point-off" : "access-point"}
      tone={isFailed ? "warning" : "neutral"}
      title={t("commands.ping")}
      description={resultText ?? t("connection.hint")}
      isBusy={isRunning}
      onPress={startCheck}
    />
  );
}
