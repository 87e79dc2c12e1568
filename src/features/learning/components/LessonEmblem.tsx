import { useAtomValue } from "jotai";
import Svg, { Circle, G, Path } from "react-native-svg";
import styled, { useTheme } from "styled-components/native";

import { comfortSettingsAtom } from "../../../atoms/tabletAtoms";
import { Icon } from "../../../components/Icon";
import { ILLUSTRATION_HEIGHT, ILLUSTRATION_WIDTH } from "../../../models/illustration";
import type { LessonContent } from "../../../models/lesson";
import { scaleRectangle } from "../logic/geometry";
import { LessonRobot } from "./LessonRobot";
import { PositionedView } from "./positioned";
import { SUBJECT_TONES } from "./subjectTones";

type Props = { lesson: LessonContent; width: number };

/** In illustration coordinates. */
const ICON_FRAME = { x: 188, y: 68, width: 132, height: 132 };
const ROBOT_FRAME = { x: 14, y: 122, width: 150, height: 156 };

const Frame = styled.View<{ $background: string }>`
  overflow: hidden;
  border-radius: ${({ theme }) => theme.shape.card}px;
  background-color: ${({ $background }) => $background};
`;

/** The robot presenting the lesson's icon, for a lesson with no illustration to show. */
export function LessonEmblem({ lesson, width }: Props) {
  const { colors, tones } = useTheme();
  const { isScenePlain } = useAtomValue(comfortSettingsAtom);
  const tone = tones[SUBJECT_TONES[lesson.subject]];
  const scale = width / ILLUSTRATION_WIDTH;
  return (
    <Frame aria-hidden $background={tone.container}>
      <Svg
        width={width}
        height={ILLUSTRATION_HEIGHT * scale}
        viewBox={`0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`}
      >
        {!isScenePlain && (
          <G fill={colors.surface}>
            <Path d="M0 250Q110 205 220 255T400 245V300H0Z" fill={tone.fill} opacity={0.2} />
            <Circle cx={254} cy={134} r={118} opacity={0.4} />
            <Circle cx={112} cy={82} r={15} opacity={0.8} />
            <Circle cx={62} cy={48} r={8} opacity={0.6} />
          </G>
        )}
        <Circle cx={254} cy={134} r={98} fill={colors.surface} />
      </Svg>
      <PositionedView $frame={scaleRectangle(ICON_FRAME, scale)}>
        <Icon name={lesson.icon} size={ICON_FRAME.width * scale} color={tone.color} />
      </PositionedView>
      <PositionedView $frame={scaleRectangle(ROBOT_FRAME, scale)}>
        <LessonRobot pose="wave" size={ROBOT_FRAME.width * scale} />
      </PositionedView>
    </Frame>
  );
}
