import styled, { useTheme } from "styled-components/native";

import { FadeIn } from "../../../components/FadeIn";
import { Icon, type IconName } from "../../../components/Icon";
import type { ToneName } from "../../../components/toneTypes";

type Props = { size: number; tone: ToneName; icon: IconName; label: string };

/** A smaller disc shows only the icon, because the label would overflow it. */
const LABEL_MIN_DISC_SIZE = 140;

const Rim = styled(FadeIn)<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  padding: ${({ $size }) => $size * 0.07}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Face = styled.View<{ $tone: ToneName }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
  border-radius: ${({ theme }) => theme.shape.pill}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].container};
`;

const Label = styled.Text<{ $fontSize: number; $tone: ToneName }>`
  max-width: 72%;
  color: ${({ theme, $tone }) => theme.tones[$tone].onContainer};
  font-family: ${({ theme }) => theme.fontFamilies.extraBold};
  font-size: ${({ $fontSize }) => $fontSize}px;
  line-height: ${({ $fontSize }) => Math.round($fontSize * 1.25)}px;
  text-align: center;
`;

/** Takes the countdown disc's position while nothing is counting down. */
export function StatusDisc({ size, tone, icon, label }: Props) {
  const { tones } = useTheme();
  const hasLabel = size >= LABEL_MIN_DISC_SIZE;

  return (
    <Rim $size={size}>
      <Face accessible role="img" aria-label={label} $tone={tone}>
        <Icon name={icon} size={size * (hasLabel ? 0.32 : 0.5)} color={tones[tone].color} />
        {hasLabel && (
          <Label allowFontScaling={false} $tone={tone} $fontSize={Math.max(15, size * 0.07)}>
            {label}
          </Label>
        )}
      </Face>
    </Rim>
  );
}
