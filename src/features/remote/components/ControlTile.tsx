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

export const TileGrid = styled(Row)`
  flex-wrap: wrap;
  align-items: stretch;
`;

const Tile = styled(PressableSurface)<{ $fill: string | null; $isFullWidth: boolean }>`
  flex-grow: 1;
  flex-basis: ${({ $isFullWidth }) => ($isFullWidth ? "100%" : "40%")};
  min-height: 108px;
  padding: 13px 10px 13px 15px;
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
  const color = disabledText ? colors.onSurfaceVariant : tones[tone].onContainer;

  return (
    <Tile
      aria-busy={isBusy}
      disabled={Boolean(disabledText) || isBusy}
      onPress={() => onPress()}
      $fill={disabledText ? null : tones[tone].container}
      $isFullWidth={isTextLarge}
    >
      <Icon name={icon} size={28} color={disabledText ? colors.outline : color} />
      <ColoredText variant="titleMedium" $color={color}>
        {title}
      </ColoredText>
      <ColoredText variant="bodyMedium" $color={color}>
        {disabledText ?? description}
      </ColoredText>
    </Tile>
  );
}
