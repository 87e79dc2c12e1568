import { Text } from "react-native-paper";
import styled from "styled-components/native";

export const ColoredText = styled(Text)<{ $color: string; $isCentered?: boolean }>`
  flex-shrink: 1;
  color: ${({ $color }) => $color};
  text-align: ${({ $isCentered }) => ($isCentered ? "center" : "auto")};
`;

export const MutedText = styled(Text)<{ $isCentered?: boolean }>`
  flex-shrink: 1;
  color: ${({ theme }) => theme.colors.onSurfaceVariant};
  text-align: ${({ $isCentered }) => ($isCentered ? "center" : "auto")};
`;
