import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";

import { useCommandSender } from "../../../atoms/queries/commands";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ColoredText } from "../../../components/ColoredText";
import { Row } from "../../../components/Stack";
import { type ActiveOverview, useChangeAnnouncement, useChildStatus } from "../../child-overview";
import { ButtonSlot } from "./ButtonSlot";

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
  const isPending = timeRequest?.status === "pending" && !isAnswered;
  const title = t("title", { name: overview.child.nickname });
  useChangeAnnouncement(isPending ? title : null);

  if (!isPending) {
    return null;
  }
  const sendAnswer = (isApproved: boolean): void =>
    sendCommand({ type: "answerTimeRequest", payload: { requestId: timeRequest.id, isApproved } });

  return (
    <Card tone="warning" title={title}>
      <ColoredText variant="bodyMedium" $color={tones.warning.onContainer}>
        {t("message")}
      </ColoredText>
      <Row $gap="sm" $isWrapping>
        <ButtonSlot>
          <Button tone="warning" label={t("approve")} onPress={() => sendAnswer(true)} />
        </ButtonSlot>
        <ButtonSlot>
          <Button
            variant="surface"
            tone="warning"
            label={t("decline")}
            onPress={() => sendAnswer(false)}
          />
        </ButtonSlot>
      </Row>
    </Card>
  );
}
