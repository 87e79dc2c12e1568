import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";

import { useCommandSender } from "../../../atoms/queries/commands";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ColoredText } from "../../../components/ColoredText";
import { Fill, Row } from "../../../components/Stack";
import { type ActiveOverview, useChildStatus } from "../../child-overview";

type Props = { overview: ActiveOverview };

/** Renders nothing unless the child is waiting for an answer that no parent has sent. */
export function TimeRequestCard({ overview }: Props) {
  const { t } = useTranslation("remote", { keyPrefix: "timeRequest" });
  const { tones } = useTheme();
  const { sendCommand, unsentCommands } = useCommandSender(overview);
  const { timeRequest } = useChildStatus(overview).session;
  const isAnswered = [...unsentCommands, ...overview.commands].some(
    ({ payload }) => payload.requestId === timeRequest?.id,
  );

  if (timeRequest?.status !== "pending" || isAnswered) {
    return null;
  }
  const sendAnswer = (isApproved: boolean): void =>
    sendCommand({ type: "answerTimeRequest", payload: { requestId: timeRequest.id, isApproved } });

  return (
    <Card tone="warning" title={t("title", { name: overview.child.nickname })}>
      <ColoredText variant="bodyMedium" $color={tones.warning.onContainer}>
        {t("message")}
      </ColoredText>
      <Row $gap="sm">
        <Fill>
          <Button tone="warning" label={t("approve")} onPress={() => sendAnswer(true)} />
        </Fill>
        <Fill>
          <Button
            variant="surface"
            tone="warning"
            label={t("decline")}
            onPress={() => sendAnswer(false)}
          />
        </Fill>
      </Row>
    </Card>
  );
}
