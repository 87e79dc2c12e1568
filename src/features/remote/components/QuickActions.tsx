import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { Button } from "../../../components/Button";
import { ColoredText } from "../../../components/ColoredText";
import { Row } from "../../../components/Stack";
import type { ChildStatus } from "../../../core/overview/childStatus";
import { buildAdjustment, getAdjustmentSubject } from "../../../core/overview/controls";
import type { ChildOverview } from "../../../core/overview/types";
import { STATUS_APPEARANCES } from "../../child-overview";
import { useControls } from "../hooks/useControls";
import { COMMAND_APPEARANCES } from "../logic/describeCommand";

type Props = { overview: ChildOverview; status: ChildStatus };

const Slot = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;

function getMainCommandType({ session }: ChildStatus): "resume" | "restoreBreaks" | "startBreak" {
  if (session.lock) {
    return "resume";
  }
  return session.areBreaksPaused ? "restoreBreaks" : "startBreak";
}

/** The two likeliest commands, for use on the dashboard's status card. */
export function QuickActions({ overview, status }: Props) {
  const { t } = useTranslation("remote");
  const { tones } = useTheme();
  const getControl = useControls(overview, status);
  const type = getMainCommandType(status);
  const subject = getAdjustmentSubject(status);
  const mainControl = getControl({ type, payload: {} });
  const addTime = getControl(buildAdjustment("addTime", subject));
  const { tone } = STATUS_APPEARANCES[status.kind];
  const buttonTone = tone === "neutral" ? "play" : tone;

  return (
    <>
      <Row $gap="sm" $isWrapping>
        <Slot>
          <Button
            variant={tone === "bedtime" ? "surface" : "primary"}
            tone={buttonTone}
            icon={COMMAND_APPEARANCES[type].icon}
            label={t(`commands.${type}`)}
            isDisabled={mainControl.disabledText !== null}
            onPress={mainControl.send}
          />
        </Slot>
        {addTime.disabledText === null && (
          <Slot>
            <Button
              variant="surface"
              tone={buttonTone}
              label={t(`quickAdd.${subject}`)}
              onPress={addTime.send}
            />
          </Slot>
        )}
      </Row>
      {mainControl.disabledText !== null && (
        <ColoredText variant="bodyMedium" $color={tones[tone].onContainer}>
          {mainControl.disabledText}
        </ColoredText>
      )}
    </>
  );
}
