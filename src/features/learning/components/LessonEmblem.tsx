import { useAtomValue } from "jotai";
import Svg, { Circle, G, Path } from "react-native-svg";
import styled, { useTheme } from "styled-components/native";

import { comfortSettingsAtom } from "../../../atoms/tabletAtoms";
import { Icon } from "../../../components/Icon";
import { CLOUD_PATH } from "../../../components/scene/sceneShapes";
import { ILLUSTRATION_HEIGHT, ILLUSTRATION_WIDTH } from "../../../models/illustration";
import type { LessonContent } from "../../../models/lesson";
import { SUBJECT_TONES } from "./subjectTones";

type Props = { lesson: LessonContent; width: number };

const ICON_WIDTH_FRACTION = 0.36;

const Frame = styled.View<{ $background: string }>`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.shape.card}px;
  background-color: ${({ $background }) => $background};
`;

const IconLayer = styled.View`
  position: absolute;
`;

/** The lesson's icon in a small landscape, for a lesson with no illustration to show. */
export function LessonEmblem({ lesson, width }: Props) {
  const { colors, tones } = useTheme();
  const { isScenePlain } = useAtomValue(comfortSettingsAtom);
  const tone = tones[SUBJECT_TONES[lesson.subject]];
  return (
    <Frame aria-hidden $background={tone.container}>
      <Svg
        width={width}
        height={(width * ILLUSTRATION_HEIGHT) / ILLUSTRATION_WIDTH}
        viewBox={`0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`}
      >
        {!isScenePlain && (
          <G fill={colors.surface}>
            <Path d="M0 236Q90 196 210 244T400 226V300H0Z" fill={tone.fill} opacity={0.16} />
            <Path d="M0 276Q120 296 230 266T400 268V300H0Z" fill={tone.fill} opacity={0.2} />
            <Path d={CLOUD_PATH} transform="translate(20 48) scale(0.66)" />
            <Path d={CLOUD_PATH} transform="translate(330 98) scale(0.52)" />
            <Circle cx={200} cy={150} r={120} opacity={0.4} />
          </G>
        )}
        <Circle cx={200} cy={150} r={102} fill={colors.surface} />
      </Svg>
      <IconLayer>
        <Icon name={lesson.icon} size={width * ICON_WIDTH_FRACTION} color={tone.fill} />
      </IconLayer>
    </Frame>
  );
}
