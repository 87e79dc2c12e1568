import styled, { useTheme } from "styled-components/native";

import { Icon, type IconName } from "./Icon";
import type { ToneName } from "./toneTypes";

type Props = { icon: IconName; tone?: ToneName; size?: number };

const Circle = styled.View<{ $tone: ToneName; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].container};
`;

export function IconBadge({ icon, tone = "play", size = 40 }: Props) {
  const { tones } = useTheme();

  return (
    <Circle $tone={tone} $size={size}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tones[tone].onContainer} />
    </Circle>
  );
}
