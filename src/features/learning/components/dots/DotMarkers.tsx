import { Circle, G, Text } from "react-native-svg";
import { useTheme } from "styled-components/native";

import type { Point } from "../../../../models/illustration";

type Props = {
  points: Point[];
  radius: number;
  visitCount: number;
  highlightedIndex: number | null;
};

export function DotMarkers({ points, radius, visitCount, highlightedIndex }: Props) {
  const { colors, fontFamilies, tones } = useTheme();
  const highlightedPoint = highlightedIndex === null ? undefined : points[highlightedIndex];
  const fontSize = radius * 1.15;
  return (
    <>
      {highlightedPoint && (
        <Circle
          cx={highlightedPoint.x}
          cy={highlightedPoint.y}
          r={radius * 1.6}
          fill={tones.warning.container}
          stroke={tones.warning.fill}
          strokeWidth={3}
        />
      )}
      {points.map(({ x, y }, index) => (
        <G key={index}>
          <Circle
            cx={x}
            cy={y}
            r={radius}
            fill={index < visitCount ? tones.break.color : colors.surface}
            stroke={tones.break.color}
            strokeWidth={2}
          />
          <Text
            x={x}
            y={y + fontSize * 0.35}
            textAnchor="middle"
            fontFamily={fontFamilies.extraBold}
            fontSize={fontSize}
            fill={index < visitCount ? tones.break.onColor : tones.break.onContainer}
          >
            {index + 1}
          </Text>
        </G>
      ))}
    </>
  );
}
