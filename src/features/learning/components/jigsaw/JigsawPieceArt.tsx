import { memo, useId } from "react";
import Svg, { ClipPath, Defs, Path } from "react-native-svg";
import { useTheme } from "styled-components/native";

import { IllustrationShapes } from "../../../../components/illustration";
import type { IllustrationData } from "../../../../models/illustration";
import type { JigsawPiece } from "../../logic/jigsawCut";

type Props = {
  piece: JigsawPiece;
  illustration: IllustrationData;
  isPlaced: boolean;
  isActive: boolean;
};

export const JigsawPieceArt = memo(function JigsawPieceArt(props: Props) {
  const { piece, illustration, isPlaced, isActive } = props;
  const { colors, tones } = useTheme();
  const clipId = useId();
  const { x, y, width, height } = piece.bounds;
  return (
    <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={piece.outline} />
        </ClipPath>
      </Defs>
      {!isPlaced && (
        <Path
          d={piece.outline}
          stroke={isActive ? tones.break.color : tones.break.onContainer}
          strokeOpacity={isActive ? 1 : 0.3}
          strokeWidth={7.5}
          strokeLinejoin="round"
          fill="none"
        />
      )}
      <IllustrationShapes illustration={illustration} clipPath={`url(#${clipId})`} />
      <Path
        d={piece.outline}
        stroke={colors.surface}
        strokeWidth={isPlaced ? 1.2 : 3.5}
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
});
