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
};

const Chip = styled(PressableSurface)<{ $isSelected: boolean }>`
  flex-grow: 1;
  min-width: 56px;
  max-width: 100%;
  min-height: ${({ theme }) => theme.touchTarget.parent}px;
  padding: 4px 10px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border-radius: ${({ theme }) => theme.shape.small}px;
  border-width: 1px;
  border-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : theme.colors.outline};
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : "transparent"};
`;

export function ChoiceChip({
  label,
  role,
  isSelected,
  onPress,
  icon,
  accessibilityLabel = label,
}: Props) {
  const { colors } = useTheme();
  const color = isSelected ? colors.onPrimary : colors.onSurfaceVariant;

  return (
    <Chip
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      $isSelected={isSelected}
    >
      {icon && <Icon name={isSelected ? "check" : icon} size={20} color={color} />}
      <ColoredText variant="labelLarge" $color={color}>
        {label}
      </ColoredText>
    </Chip>
  );
}
