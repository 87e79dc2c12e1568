import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { useSession, useTabletSettings } from "../../../atoms/tabletAtoms";
import { useNow } from "../../../atoms/useNow";
import { useRobotSpeech } from "../../../atoms/useRobotSpeech";
import { ChildButton } from "../../../components/child/ChildButton";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { ColoredText } from "../../../components/ColoredText";
import { Column, Row } from "../../../components/Stack";
import { isBedtimeMorning } from "../../../core/session";
import {
  AllowedAppButtons,
  ChildFrame,
  ComfortRobot,
  FittedSquare,
  ParentButton,
  ResumePinButton,
  useBlockBackButton,
  useWordingContext,
} from "../../child-shell";
import { BedtimeSteps, useBedtimeStepsSummary } from "../../next-activity";
import { SleepingRobot } from "../components/SleepingRobot";

const Body = styled(Column)`
  flex-grow: 1;
  align-items: center;
`;

/** Takes the spare height, so that the words stay on the hills. */
const RobotArea = styled.View`
  flex-grow: 1;
  align-self: stretch;
  justify-content: center;
`;

const Actions = styled(Row)`
  justify-content: center;
`;

export function BedtimeScreen() {
  const { t } = useTranslation(["child", "common"]);
  const { colors, tones } = useTheme();
  const { width, isCompact } = useChildLayout();
  const { child } = useTabletSettings();
  const isNight = !isBedtimeMorning(useSession(), useNow(millisecondsInMinute));
  const period = isNight ? "night" : "morning";
  const title = t(`bedtime.${period}.title`, { name: child.nickname });
  const body = t(`bedtime.${period}.body`, { context: useWordingContext() });
  const stepsSummary = useBedtimeStepsSummary();
  const { isVoiceOn, replay } = useRobotSpeech(
    `${title}. ${body} ${isNight ? stepsSummary : ""}`.trim(),
  );
  const textColor = isNight ? tones.bedtime.onContainer : colors.onSurface;
  useBlockBackButton();

  return (
    <ChildFrame
      sceneVariant={period}
      hasSun={!isNight}
      topBarEnd={
        <>
          <AllowedAppButtons isNight={isNight} />
          <ParentButton isNight={isNight} />
        </>
      }
    >
      <Body $gap="lg">
        <RobotArea>
          <FittedSquare
            minSize={140}
            maxSize={Math.min(440, width * 0.8)}
            renderContent={(size) =>
              isNight ? (
                <SleepingRobot size={size} />
              ) : (
                <ComfortRobot pose="wave" size={size * 0.8} />
              )
            }
          />
        </RobotArea>
        <Column $gap="xs">
          <ColoredText
            role="heading"
            variant={isCompact ? "headlineMedium" : "displayMedium"}
            maxFontSizeMultiplier={1.5}
            $color={textColor}
            $isCentered
          >
            {title}
          </ColoredText>
          <ColoredText
            variant={isCompact ? "bodyLarge" : "titleLarge"}
            $color={textColor}
            $isCentered
          >
            {body}
          </ColoredText>
        </Column>
        {isNight && <BedtimeSteps isNight />}
        <Actions $isWrapping>
          {isVoiceOn && (
            <ChildButton
              variant={isNight ? "tinted" : "secondary"}
              tone={isNight ? "bedtime" : "play"}
              icon="volume-high"
              label={t("common:replaySpeech")}
              isIconOnly
              onPress={replay}
            />
          )}
          {!isNight && <ResumePinButton tone="play" />}
        </Actions>
      </Body>
    </ChildFrame>
  );
}
