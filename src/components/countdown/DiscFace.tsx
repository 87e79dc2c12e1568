import { memo } from "react";
import Svg, { Circle } from "react-native-svg";

type Props = { size: number; color: string; tickColor?: string };

const TICK_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

export const DiscFace = memo(function DiscFace({ size, color, tickColor }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={color} />
      {tickColor !== undefined &&
        TICK_ANGLES.map((angle) => (
          <Circle
            key={angle}
            cx={50}
            cy={3.5}
            r={0.8}
            fill={tickColor}
            opacity={0.55}
            transform={`rotate(${angle} 50 50)`}
          />
        ))}
    </Svg>
  );
});
