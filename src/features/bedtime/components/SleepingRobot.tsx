import Svg, { Path } from "react-native-svg";
import styled from "styled-components/native";

import { CLOUD_PATH } from "../../../components/scene/sceneShapes";
import { ComfortRobot } from "../../child-shell";

type Props = { size: number };

const CLOUD_COLOR = "#454992";
const SLEEP_MARK_COLOR = "#A9ACE0";

const TiltedArea = styled.View<{ $size: number }>`
  position: absolute;
  bottom: ${({ $size }) => $size * 0.2}px;
  transform: rotate(-7deg);
`;

const Frame = styled.View`
  align-items: center;
`;

export function SleepingRobot({ size }: Props) {
  return (
    <Frame>
      <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
        <Path d={CLOUD_PATH} fill={CLOUD_COLOR} transform="translate(12 62) scale(0.76)" />
        <Path
          d="M84 9h4l-4 5h4M92 2h6l-6 7h6"
          fill="none"
          stroke={SLEEP_MARK_COLOR}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <TiltedArea $size={size}>
        <ComfortRobot pose="sleep" size={size * 0.72} isNight />
      </TiltedArea>
    </Frame>
  );
}
