import { useWindowDimensions } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { ColoredText } from "../../../components/ColoredText";
import { useIsTextLarge } from "../../../components/hooks/useIsTextLarge";
import { Icon, type IconName } from "../../../components/Icon";
import { PressableSurface } from "../../../components/PressableSurface";
import { Row } from "../../../components/Stack";
import type { ToneName } from "../../../components/toneTypes";

type Props = {
  icon: IconName;
  tone: ToneName;
  title: string;
  description: string;
  /** Disables the tile and replaces `description`. */
  disabledText?: string | null;
  isBusy?: boolean;
  onPress: () => void;
};

/** Small tiles would leave a window of this size half empty. */
const LARGE_WINDOW = { width: 600, height: 760 };

export const TileGrid = styled(Row)`
  flex-wrap: wrap;
  align-items: stretch;
`;

const Tile = styled(PressableSurface)<{
  $fill: string | null;
  $isFullWidth: boolean;
  $isLarge: boolean;
}>`
  flex-grow: 1;
  flex-basis: ${({ $isFullWidth }) => ($isFullWidth ? "100%" : "40%")};
  min-height: ${({ $isLarge }) => ($isLarge ? 156 : 108)}px;
  padding: ${({ $isLarge }) => ($isLarge ? "24px 20px" : "13px 10px 13px 15px")};
  gap: 2px;
  border-radius: ${({ theme }) => theme.shape.card}px;
  border-width: 1px;
  border-color: ${({ theme, $fill }) => $fill ?? theme.colors.outlineVariant};
  background-color: ${({ $fill }) => $fill ?? "transparent"};
`;

export function ControlTile(props: Props) {
  const { icon, tone, title, description, disabledText, isBusy = false, onPress } = props;
  const { colors, tones } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { width, height } = useWindowDimensions();
  const isLarge = width >= LARGE_WINDOW.width && height >= LARGE_WINDOW.height;
  const color = disabledText ? colors.onSurfaceVariant : tones[tone].onContainer;

  return (
    <Tile
      aria-busy={isBusy}
      disabled={Boolean(disabledText) || isBusy}
      onPress={() => onPress()}
      $fill={disabledText ? null : tones[tone].container}
      $isFullWidth={isTextLarge}
      $isLarge={isLarge}
    >
      <Icon name={icon} size={isLarge ? 44 : 28} color={disabledText ? colors.outline : color} />
      <ColoredText variant={isLarge ? "titleLarge" : "titleMedium"} $color={color}>
        {title}
      </ColoredText>
      <ColoredText variant="bodyMedium" $color={color}>
        {disabledText ?? description}
      </ColoredText>
    </Tile>
  );
}
