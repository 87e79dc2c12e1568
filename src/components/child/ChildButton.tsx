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
  /** Puts the icon above a smaller label, so that the button takes less width. */
  isStacked?: boolean;
};

const LABEL_VARIANTS = {
  compact: { inline: "titleMedium", stacked: "labelLarge" },
  regular: { inline: "headlineSmall", stacked: "titleMedium" },
} as const;

const Container = styled(PressableSurface)<{
  $background: string;
  $padding: number;
  $isFlexible: boolean;
  $isStacked: boolean;
}>`
  min-height: ${({ theme }) => theme.touchTarget.child}px;
  min-width: ${({ theme }) => theme.touchTarget.child}px;
  max-width: 100%;
  flex-grow: ${({ $isFlexible }) => ($isFlexible ? 1 : 0)};
  padding: 8px ${({ $padding }) => $padding}px;
  flex-direction: ${({ $isStacked }) => ($isStacked ? "column" : "row")};
  align-items: center;
  justify-content: center;
  gap: ${({ theme, $isStacked }) => ($isStacked ? 2 : theme.spacing.sm)}px;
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
  isStacked = false,
}: Props) {
  const { colors, tones } = useTheme();
  const { isCompact } = useChildLayout();
  const tone = tones[toneName];
  const { background, foreground } = {
    primary: { background: tone.color, foreground: tone.onColor },
    secondary: { background: colors.surface, foreground: tone.color },
    tinted: { background: tone.container, foreground: tone.onContainer },
  }[variant];
  const labelVariants = LABEL_VARIANTS[isCompact ? "compact" : "regular"];
  const inlinePadding = isCompact || isIconOnly ? 16 : 28;

  return (
    <Container
      aria-label={label}
      onPress={() => onPress()}
      $background={background}
      $padding={isStacked ? 8 : inlinePadding}
      $isFlexible={isFlexible}
      $isStacked={isStacked}
    >
      <Icon name={icon} size={isCompact ? 28 : 32} color={foreground} />
      {!isIconOnly && (
        <ColoredText
          variant={isStacked ? labelVariants.stacked : labelVariants.inline}
          $color={foreground}
          $isCentered
        >
          {label}
        </ColoredText>
      )}
    </Container>
  );
}
