import { useWindowDimensions } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { ColoredText } from "./ColoredText";
import { Icon, type IconName } from "./Icon";
import { PressableSurface } from "./PressableSurface";

type Props = {
  label: string;
  role: "checkbox" | "radio";
  isSelected: boolean;
  onPress: () => void;
  /** Replaced by a check mark while the chip is selected. */
  icon?: IconName;
  accessibilityLabel?: string;
  /** Gives chips equal widths in a wrapping row. Large text reduces the count. */
  columnCount?: number;
};

/** Leaves room for the gaps between chips. */
const ROW_FILL_PERCENT = 88;

const Chip = styled(PressableSurface)<{ $isSelected: boolean; $basis: string }>`
  flex-grow: 1;
  flex-basis: ${({ $basis }) => $basis};
  min-width: 56px;
  max-width: 100%;
  min-height: ${({ theme }) => theme.touchTarget.parent}px;
  padding: 4px 6px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border-radius: ${({ theme }) => theme.shape.small}px;
  border-width: ${({ $isSelected }) => ($isSelected ? 2 : 1)}px;
  border-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : theme.colors.outline};
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primaryContainer : "transparent"};
`;

export function ChoiceChip({
  label,
  role,
  isSelected,
  onPress,
  icon,
  accessibilityLabel = label,
  columnCount,
}: Props) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const color = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;

  return (
    <Chip
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      $isSelected={isSelected}
      $basis={
        columnCount ? `${(ROW_FILL_PERCENT * Math.max(1, fontScale)) / columnCount}%` : "auto"
      }
    >
      {icon && <Icon name={isSelected ? "check" : icon} size={20} color={color} />}
      <ColoredText variant="labelLarge" $color={color}>
        {label}
      </ColoredText>
    </Chip>
  );
}
