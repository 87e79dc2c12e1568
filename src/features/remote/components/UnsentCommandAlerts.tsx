import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";

import { useCommandSender } from "../../../atoms/queries/commands";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ColoredText } from "../../../components/ColoredText";
import { Row } from "../../../components/Stack";
import type { ChildOverview } from "../../../core/overview/types";
import { useChangeAnnouncement, useTimeFormatter } from "../../child-overview";
import { getCommandTitle } from "../logic/describeCommand";

type Props = { overview: ChildOverview };

export function UnsentCommandAlerts({ overview }: Props) {
  const { t } = useTranslation("remote");
  const color = useTheme().tones.error.onContainer;
  const { formatTime, formatPastTime } = useTimeFormatter(overview.schedule.timeZone);
  const { unsentCommands, retryCommand, discardCommand } = useCommandSender(overview);
  const alerts = unsentCommands
    .filter(({ status }) => status !== "sending")
    .map((command) => ({
      command,
      title: t("unsent.title", { command: getCommandTitle(t, command, formatTime) }),
    }));
  useChangeAnnouncement(alerts[0]?.title ?? null, alerts[0]?.command.id);

  return alerts.map(({ command, title }) => (
    <Card key={command.id} tone="error" title={title}>
      <ColoredText role="alert" variant="bodyMedium" $color={color}>
        {t("unsent.message", {
          time: formatPastTime(command.attemptedAtMs),
          reason: command.errorMessage ?? t("unsent.interrupted"),
        })}
      </ColoredText>
      <Row $gap="sm" $isWrapping>
        <Button tone="error" label={t("unsent.retry")} onPress={() => retryCommand(command)} />
        <Button
          variant="surface"
          tone="error"
          label={t("unsent.discard")}
          onPress={() => discardCommand(command.id)}
        />
      </Row>
    </Card>
  ));
}
