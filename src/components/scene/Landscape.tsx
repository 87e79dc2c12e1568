import { memo, useId } from "react";
import { useWindowDimensions } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import styled from "styled-components/native";

import { SCENE_PALETTES, type SceneVariant } from "./scenePalettes";
import { Cloud, Moon, Sun, Tree } from "./sceneShapes";

type Props = { variant: SceneVariant; hasDecorations: boolean; hasSun: boolean };

const CLOUD_COLOR = "rgba(255, 255, 255, 0.55)";

/** Multiples of two irrational numbers spread the stars evenly, and identically every night. */
const STARS = Array.from({ length: 44 }, (_, index) => ({
  cx: `${((index * 0.7548777 + 0.03) % 1) * 100}%`,
  cy: `${((index * index * 0.5698403 + 0.05) % 1) * 60}%`,
  r: 1 + (index % 3) * 0.6,
  opacity: 0.25 + (index % 4) * 0.15,
}));

const Hills = styled.View`
  position: absolute;
  left: 0;
  right: 0;
  bottom: 0;
  height: 36%;
`;

export const Landscape = memo(function Landscape({ variant, hasDecorations, hasSun }: Props) {
  const gradientId = useId();
  const { width, height } = useWindowDimensions();
  const unit = Math.min(width, height) / 100;
  const palette = SCENE_PALETTES[variant];
  const isNight = variant === "night";

  return (
    <>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={0.8}>
            <Stop offset={0} stopColor={palette.skyTop} />
            <Stop offset={1} stopColor={palette.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {isNight &&
          hasDecorations &&
          STARS.map((star) => <Circle key={star.cx} {...star} fill="#D5D6F5" />)}
      </Svg>
      {hasDecorations && (
        <>
          {isNight ? (
            <Moon left="9%" top="7%" width={unit * 16} color="#D9C48D" />
          ) : (
            <>
              <Cloud left="3%" top="27%" width={unit * 13} color={CLOUD_COLOR} />
              <Cloud left="57%" top="7%" width={unit * 9} color={CLOUD_COLOR} />
              <Cloud left="89%" top="19%" width={unit * 11} color={CLOUD_COLOR} />
            </>
          )}
          {hasSun && <Sun left="38%" top="73%" width={unit * 30} color="#FFE6B3" />}
        </>
      )}
      <Hills>
        <Svg width="100%" height="100%" viewBox="0 0 400 100" preserveAspectRatio="none">
          <Path d="M0 24C60-2 110 0 170 20S300 30 400 2V100H0Z" fill={palette.farHill} />
          <Path d="M0 56C80 34 150 42 220 56S340 62 400 46V100H0Z" fill={palette.nearHill} />
        </Svg>
        {hasDecorations && (
          <>
            <Tree left="1%" top="22%" width={unit * 12} color={palette.tree} />
            <Tree left="8%" top="16%" width={unit * 8} color={palette.tree} />
            <Tree left="90%" top="12%" width={unit * 11} color={palette.tree} />
          </>
        )}
      </Hills>
    </>
  );
});
