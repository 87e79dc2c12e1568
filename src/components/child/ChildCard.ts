import styled from "styled-components/native";

export const ChildCard = styled.View`
  padding: ${({ theme }) => theme.spacing.lg}px;
  border-radius: ${({ theme }) => theme.shape.childCard}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
