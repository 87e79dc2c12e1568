import styled, { useTheme } from "styled-components/native";

import { useChildLayout } from "../../../components/child/useChildLayout";
import { ColoredText } from "../../../components/ColoredText";
import { Icon, type IconName } from "../../../components/Icon";
import { PressableSurface } from "../../../components/PressableSurface";

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isNight?: boolean;
  isIconOnly?: boolean;
};

const Pill = styled(PressableSurface)<{ $isCompact: boolean; $background: string }>`
  min-height: ${({ $isCompact }) => ($isCompact ? 48 : 56)}px;
  padding: 4px ${({ $isCompact }) => ($isCompact ? 13 : 20)}px;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  border-radius: ${({ theme }) => theme.shape.pill}px;
  background-color: ${({ $background }) => $background};
`;

/** A control for parents on a child screen: smaller and less prominent than a `ChildButton`. */
export function TopBarButton({ label, icon, onPress, isNight, isIconOnly }: Props) {
  const { colors, tones } = useTheme();
  const { isCompact } = useChildLayout();
  const color = isNight ? tones.bedtime.onContainer : colors.onSurfaceVariant;

  return (
    <Pill
      aria-label={label}
      onPress={() => onPress()}
      $isCompact={isCompact}
      $background={isNight ? tones.bedtime.container : colors.background}
    >
      <Icon name={icon} size={22} color={color} />
      {!isIconOnly && (
        <ColoredText variant={isCompact ? "labelMedium" : "titleSmall"} $color={color}>
          {label}
        </ColoredText>
      )}
    </Pill>
  );
}
