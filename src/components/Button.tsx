import { ActivityIndicator } from "react-native";
import styled, { type DefaultTheme, useTheme } from "styled-components/native";

import { ColoredText } from "./ColoredText";
import { Icon, type IconName } from "./Icon";
import { PressableSurface } from "./PressableSurface";
import type { ToneName } from "./toneTypes";

type ButtonVariant = "primary" | "secondary" | "surface" | "text";

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: ToneName;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

const Container = styled(PressableSurface)<{ $background: string; $isCompact: boolean }>`
  min-height: ${({ theme }) => theme.touchTarget.parent}px;
  max-width: 100%;
  padding: 8px ${({ $isCompact }) => ($isCompact ? 12 : 20)}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  border-radius: 28px;
  background-color: ${({ $background }) => $background};
`;

function getButtonColors(theme: DefaultTheme, variant: ButtonVariant, toneName: ToneName) {
  const tone = theme.tones[toneName];
  return {
    primary: { background: tone.color, foreground: tone.onColor },
    secondary: { background: tone.container, foreground: tone.onContainer },
    surface: { background: theme.colors.surface, foreground: tone.color },
    text: { background: "transparent", foreground: tone.color },
  }[variant];
}

function getDisabledColors({ colors }: DefaultTheme, variant: ButtonVariant) {
  return {
    background: variant === "text" ? "transparent" : colors.surfaceDisabled,
    foreground: colors.onSurfaceDisabled,
  };
}

/** Unlike Paper's button, the label wraps, so that large text is never truncated. */
export function Button({
  label,
  onPress,
  variant = "primary",
  tone = "play",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
}: Props) {
  const theme = useTheme();
  const { background, foreground } = isDisabled
    ? getDisabledColors(theme, variant)
    : getButtonColors(theme, variant, tone);

  return (
    <Container
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      $background={background}
      $isCompact={variant === "text"}
    >
      {isLoading && <ActivityIndicator color={foreground} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <ColoredText variant="labelLarge" $color={foreground} $isCentered>
        {label}
      </ColoredText>
    </Container>
  );
}
