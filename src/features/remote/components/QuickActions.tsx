import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";

import { Button } from "../../../components/Button";
import { ColoredText } from "../../../components/ColoredText";
import { Row } from "../../../components/Stack";
import type { ChildStatus } from "../../../core/overview/childStatus";
import { buildAdjustment, getAdjustmentSubject } from "../../../core/overview/controls";
import type { ChildOverview } from "../../../core/overview/types";
import { STATUS_APPEARANCES } from "../../child-overview";
import { useControls } from "../hooks/useControls";
import { COMMAND_APPEARANCES } from "../logic/describeCommand";
import { ButtonSlot } from "./ButtonSlot";

type Props = { overview: ChildOverview; status: ChildStatus };

function getMainCommandType({ session }: ChildStatus): "resume" | "restoreBreaks" | "startBreak" {
  if (session.lock) {
    return "resume";
  }
  return session.areBreaksPaused ? "restoreBreaks" : "startBreak";
}

/** The two likeliest commands, for use on the dashboard's status card. */
export function QuickActions({ overview, status }: Props) {
  const { t } = useTranslation("remote");
  const { dark, tones } = useTheme();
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
        <ButtonSlot>
          <Button
            variant={tone === "bedtime" && !dark ? "surface" : "primary"}
            tone={buttonTone}
            icon={COMMAND_APPEARANCES[type].icon}
            label={t(`commands.${type}`)}
            isDisabled={mainControl.disabledText !== null}
            onPress={mainControl.send}
          />
        </ButtonSlot>
        {addTime.disabledText === null && (
          <ButtonSlot>
            <Button
              variant="surface"
              tone={buttonTone}
              label={t(`quickAdd.${subject}`)}
              onPress={addTime.send}
            />
          </ButtonSlot>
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
