import styled from "styled-components/native";

/** Shares a wrapping row between buttons, and gives each its own line when the text is large. */
export const ButtonSlot = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;
