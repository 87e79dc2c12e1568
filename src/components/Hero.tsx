import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";
import styled, { useTheme } from "styled-components/native";

import { ColoredText, MutedText } from "./ColoredText";
import { Robot, type RobotPose } from "./robot/Robot";
import { Cloud } from "./scene/sceneShapes";

type Props = { title: string; message?: string; pose?: RobotPose; isLarge?: boolean };

/** In a shorter window the artwork gives up height to the content. */
const SHORT_WINDOW_HEIGHT = 700;

const Sky = styled.View<{ $height: number; $topInset: number }>`
  height: ${({ $height, $topInset }) => $height + $topInset}px;
  padding-top: ${({ $topInset }) => $topInset}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

const Hills = styled.View`
  position: absolute;
  left: 0;
  right: 0;
  bottom: -1px;
  height: 28%;
`;

const Copy = styled.View`
  max-width: 640px;
  align-self: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: 8px 24px 16px;
`;

function getSkyHeight(windowHeight: number, isLarge: boolean): number {
  const regularFraction = windowHeight < SHORT_WINDOW_HEIGHT ? 0.16 : 0.24;
  return Math.round(windowHeight * (isLarge ? 0.42 : regularFraction));
}

/** The illustrated heading of a setup screen. Pass it to `Page` as `hero`. */
export function Hero({ title, message, pose = "wave", isLarge = false }: Props) {
  const { colors, dark } = useTheme();
  const { top } = useSafeAreaInsets();
  const height = getSkyHeight(useWindowDimensions().height, isLarge);
  const cloudColor = dark ? "#4B50AC" : "#F8F7FF";

  return (
    <>
      <Sky $height={height} $topInset={top}>
        <Cloud left={isLarge ? "7%" : "17%"} top="42%" width={height * 0.24} color={cloudColor} />
        <Cloud left="74%" top="24%" width={height * 0.22} color={cloudColor} />
        <Hills aria-hidden>
          <Svg width="100%" height="100%" viewBox="0 0 400 100" preserveAspectRatio="none">
            <Path
              d="M0 30C70-8 140-4 205 24S330 44 400 4V100H0Z"
              fill={dark ? "#24504F" : "#C4E3D4"}
            />
            <Path d="M0 98Q200 36 400 98V100H0Z" fill={colors.background} />
          </Svg>
        </Hills>
        <Robot pose={pose} size={height * (isLarge ? 0.58 : 0.68)} />
      </Sky>
      <Copy>
        <ColoredText
          role="heading"
          variant={isLarge ? "displaySmall" : "headlineSmall"}
          maxFontSizeMultiplier={1.5}
          $color={colors.onPrimaryContainer}
          $isCentered
        >
          {title}
        </ColoredText>
        {message !== undefined && (
          <MutedText variant="bodyLarge" $isCentered>
            {message}
          </MutedText>
        )}
      </Copy>
    </>
  );
}
