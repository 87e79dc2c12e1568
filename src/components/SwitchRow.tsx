import Animated from "react-native-reanimated";
import styled, { useTheme } from "styled-components/native";

import { Icon, type IconName } from "./Icon";
import { ListRowContent, PressableRow } from "./ListRow";
import type { ToneName } from "./toneTypes";

type Props = {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: ToneName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

const THUMB_TRAVEL = 20;

const Track = styled.View<{ $isOn: boolean; $isDisabled: boolean }>`
  width: 52px;
  height: 32px;
  padding: 2px;
  border-radius: 16px;
  border-width: 2px;
  border-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.primary : theme.colors.outline)};
  background-color: ${({ theme, $isOn }) =>
    $isOn ? theme.colors.primary : theme.colors.surfaceVariant};
  opacity: ${({ $isDisabled }) => ($isDisabled ? 0.4 : 1)};
`;

const Thumb = styled(Animated.View)<{ $isOn: boolean }>`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.onPrimary : theme.colors.outline)};
`;

/** The whole row is one switch. Paper's switch is the platform's, not Material 3's. */
export function SwitchRow({ value, onValueChange, isDisabled = false, ...content }: Props) {
  const { colors } = useTheme();
  const thumbStyle = {
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
    transitionProperty: "transform",
    transitionDuration: 150,
  } as const;

  return (
    <PressableRow
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
    >
      <ListRowContent {...content} isDisabled={isDisabled} />
      <Track $isOn={value} $isDisabled={isDisabled}>
        <Thumb $isOn={value} style={thumbStyle}>
          {value && <Icon name="check" size={16} color={colors.primary} />}
        </Thumb>
      </Track>
    </PressableRow>
  );
}
