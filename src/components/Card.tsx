import type { ReactNode } from "react";
import styled, { useTheme } from "styled-components/native";

import { ColoredText } from "./ColoredText";
import { TitleRow } from "./TitleRow";
import type { ToneName } from "./toneTypes";

type Props = {
  title?: string;
  /** Shown at the end of the title row. */
  action?: ReactNode;
  tone?: ToneName;
  children?: ReactNode;
};

export const CardSurface = styled.View<{ $tone?: ToneName }>`
  border-radius: ${({ theme }) => theme.shape.card}px;
  border-width: 1px;
  border-color: ${({ theme, $tone }) =>
    $tone ? theme.tones[$tone].container : theme.colors.outlineVariant};
  background-color: ${({ theme, $tone }) =>
    $tone ? theme.tones[$tone].container : theme.colors.surface};
`;

const PaddedSurface = styled(CardSurface)`
  padding: ${({ theme }) => theme.spacing.lg}px;
  gap: ${({ theme }) => theme.spacing.md}px;
`;

export function Card({ title, action, tone, children }: Props) {
  const { colors, tones } = useTheme();
  const titleColor = tone ? tones[tone].onContainer : colors.onSurface;

  return (
    <PaddedSurface $tone={tone}>
      {title !== undefined && (
        <TitleRow trailing={action}>
          <ColoredText role="heading" variant="titleMedium" $color={titleColor}>
            {title}
          </ColoredText>
        </TitleRow>
      )}
      {children}
    </PaddedSurface>
  );
}
