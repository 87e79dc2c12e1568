import type { ComponentProps } from "react";
import styled from "styled-components/native";

import { PressableSurface } from "./PressableSurface";

type Props = ComponentProps<typeof PressableSurface> & { isSelected: boolean };

const Container = styled(PressableSurface)<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  border-radius: ${({ theme }) => theme.shape.medium}px;
  border-width: 2px;
  border-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : theme.colors.outlineVariant};
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** One option of a radio group, as an outlined card whose children form a row. */
export function RadioCard({ isSelected, ...props }: Props) {
  return <Container role="radio" aria-checked={isSelected} $isSelected={isSelected} {...props} />;
}
