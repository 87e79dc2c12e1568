import { useTranslation } from "react-i18next";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "styled-components/native";

import { ILLUSTRATION_HEIGHT, ILLUSTRATION_WIDTH } from "../../../../models/illustration";
import { type Rectangle, scaleRectangle } from "../../logic/geometry";
import type { JigsawPiece } from "../../logic/jigsawCut";
import { PositionedPressable, PositionedView } from "../positioned";

type Props = {
  frame: Rectangle;
  pieces: JigsawPiece[];
  hintedPiece: JigsawPiece | undefined;
  onSelect: (slotIndex: number) => void;
};

/** The outlines and touch targets of the empty positions on the board. */
export function JigsawSlots({ frame, pieces, hintedPiece, onSelect }: Props) {
  const { t } = useTranslation("activity");
  const { color, onContainer } = useTheme().tones.break;
  return (
    <PositionedView $frame={frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`}>
        {pieces.map(({ index, outline }) => (
          <Path
            key={index}
            d={outline}
            fill={color}
            fillOpacity={0.05}
            stroke={onContainer}
            strokeOpacity={0.3}
          />
        ))}
        {hintedPiece && (
          <Path
            d={hintedPiece.outline}
            fill={color}
            fillOpacity={0.1}
            stroke={color}
            strokeWidth={3}
            strokeDasharray="7 5"
          />
        )}
      </Svg>
      {pieces.map(({ index, row, column, cell }) => (
        <PositionedPressable
          key={index}
          $frame={scaleRectangle(cell, frame.width / ILLUSTRATION_WIDTH)}
          role="button"
          aria-label={t("jigsaw.slotLabel", { row: row + 1, column: column + 1 })}
          onPress={() => onSelect(index)}
        />
      ))}
    </PositionedView>
  );
}
