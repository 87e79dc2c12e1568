import styled, { useTheme } from "styled-components/native";

import { ColoredText } from "../ColoredText";
import { Icon, type IconName } from "../Icon";
import { PressableSurface } from "../PressableSurface";
import type { ToneName } from "../toneTypes";
import { useChildLayout } from "./useChildLayout";

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: "primary" | "secondary" | "tinted";
  tone?: ToneName;
  /** Draws a round button; `label` remains its accessible name. */
  isIconOnly?: boolean;
  /** Takes a share of the spare width of its row. */
  isFlexible?: boolean;
};

const Container = styled(PressableSurface)<{
  $background: string;
  $padding: number;
  $isFlexible: boolean;
}>`
  min-height: ${({ theme }) => theme.touchTarget.child}px;
  min-width: ${({ theme }) => theme.touchTarget.child}px;
  max-width: 100%;
  flex-grow: ${({ $isFlexible }) => ($isFlexible ? 1 : 0)};
  padding: 8px ${({ $padding }) => $padding}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  border-radius: ${({ theme }) => theme.touchTarget.child / 2}px;
  background-color: ${({ $background }) => $background};
`;

export function ChildButton({
  label,
  icon,
  onPress,
  variant = "primary",
  tone: toneName = "break",
  isIconOnly = false,
  isFlexible = false,
}: Props) {
  const { colors, tones } = useTheme();
  const { isCompact } = useChildLayout();
  const tone = tones[toneName];
  const { background, foreground } = {
    primary: { background: tone.color, foreground: tone.onColor },
    secondary: { background: colors.surface, foreground: tone.color },
    tinted: { background: tone.container, foreground: tone.onContainer },
  }[variant];

  return (
    <Container
      aria-label={label}
      onPress={() => onPress()}
      $background={background}
      $padding={isCompact || isIconOnly ? 16 : 28}
      $isFlexible={isFlexible}
    >
      <Icon name={icon} size={isCompact ? 28 : 32} color={foreground} />
      {!isIconOnly && (
        <ColoredText
          variant={isCompact ? "titleMedium" : "headlineSmall"}
          $color={foreground}
          $isCentered
        >
          {label}
        </ColoredText>
      )}
    </Container>
  );
}
