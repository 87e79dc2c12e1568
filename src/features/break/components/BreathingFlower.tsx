import type { ViewStyle } from "react-native";
import Animated, { type CSSStyle } from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";
import styled, { useTheme } from "styled-components/native";

import { useIsMotionReduced } from "../../../components/hooks/useIsMotionReduced";

type Props = { size: number; isExpanded: boolean; durationMs: number; hasFace: boolean };

const PETAL_PATH = "M50 50C33 34 35 12 50 5C65 12 67 34 50 50Z";
const PETAL_ANGLES = Array.from({ length: 8 }, (_, index) => index * 45);
const PETAL_RINGS = [
  { color: "#C9CBFA", transform: "rotate(22.5 50 50)", contractedScale: 0.56 },
  { color: "#6FD3C3", transform: "translate(7 7) scale(0.86)", contractedScale: 0.6 },
];
const CENTER_COLOR = "#FAD97E";
const CHEEK_COLOR = "#F4A6B8";
const CONTRACTED_OPACITY = 0.25;

const Layer = styled(Animated.View)`
  position: absolute;
`;

/** Opens and closes with the breath. Under reduced motion its petals fade instead. */
export function BreathingFlower({ size, isExpanded, durationMs, hasFace }: Props) {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const svgProps = { width: size, height: size, viewBox: "0 0 100 100" };

  function getPetalStyle(contractedScale: number): CSSStyle<ViewStyle> {
    return {
      opacity: !isExpanded && isMotionReduced ? CONTRACTED_OPACITY : 1,
      transform: [{ scale: isExpanded || isMotionReduced ? 1 : contractedScale }],
      transitionProperty: ["opacity", "transform"],
      transitionDuration: durationMs,
      transitionTimingFunction: "ease-in-out",
    };
  }

  return (
    <>
      <Svg {...svgProps} aria-hidden>
        <Circle cx={50} cy={50} r={50} fill={colors.surface} />
      </Svg>
      {PETAL_RINGS.map(({ color, transform, contractedScale }) => (
        <Layer key={color} testID="petal-ring" aria-hidden style={getPetalStyle(contractedScale)}>
          <Svg {...svgProps}>
            <G fill={color} transform={transform}>
              {PETAL_ANGLES.map((angle) => (
                <Path key={angle} d={PETAL_PATH} transform={`rotate(${angle} 50 50)`} />
              ))}
            </G>
          </Svg>
        </Layer>
      ))}
      <Layer aria-hidden>
        <Svg {...svgProps}>
          <Circle cx={50} cy={50} r={15} fill={CENTER_COLOR} />
          {hasFace && (
            <>
              <Circle cx={41} cy={52.5} r={2.2} fill={CHEEK_COLOR} />
              <Circle cx={59} cy={52.5} r={2.2} fill={CHEEK_COLOR} />
              <G fill="none" stroke={colors.onSurface} strokeWidth={1.2} strokeLinecap="round">
                <Path d="M42 47q2.5 2.6 5 0M53 47q2.5 2.6 5 0" />
                {isExpanded ? (
                  <Path d="M46.5 54q3.5 3.4 7 0" />
                ) : (
                  <Circle cx={50} cy={55} r={1.8} />
                )}
              </G>
            </>
          )}
        </Svg>
      </Layer>
    </>
  );
}
