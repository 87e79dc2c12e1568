import Svg from "react-native-svg";
import styled from "styled-components/native";

import {
  ILLUSTRATION_HEIGHT,
  ILLUSTRATION_WIDTH,
  type IllustrationData,
} from "../../models/illustration";
import { IllustrationShapes } from "./IllustrationShapes";

type Props = {
  illustration: IllustrationData;
  /** In points. The height follows from the 4:3 aspect ratio. */
  width: number;
  cornerRadius?: number;
};

const Frame = styled.View<{ $cornerRadius: number }>`
  border-radius: ${({ $cornerRadius }) => $cornerRadius}px;
  overflow: hidden;
`;

export function Illustration({ illustration, width, cornerRadius = 0 }: Props) {
  return (
    <Frame accessible role="img" aria-label={illustration.description} $cornerRadius={cornerRadius}>
      <Svg
        width={width}
        height={(width * ILLUSTRATION_HEIGHT) / ILLUSTRATION_WIDTH}
        viewBox={`0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`}
      >
        <IllustrationShapes illustration={illustration} />
      </Svg>
    </Frame>
  );
}
