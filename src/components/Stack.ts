import styled, { type DefaultTheme } from "styled-components/native";

type SpacingName = keyof DefaultTheme["spacing"];

export const Column = styled.View<{ $gap?: SpacingName }>`
  gap: ${({ theme, $gap = "md" }) => theme.spacing[$gap]}px;
`;

export const Row = styled(Column)<{ $isWrapping?: boolean }>`
  flex-direction: row;
  align-items: center;
  flex-wrap: ${({ $isWrapping }) => ($isWrapping ? "wrap" : "nowrap")};
`;

/** Takes the remaining width of a `Row`, so that long text wraps. */
export const Fill = styled.View`
  flex: 1;
  min-width: 0;
`;
