import type { ScrollViewProps } from "react-native";
import styled from "styled-components/native";

const Scroll = styled.ScrollView`
  flex: 1;
`;

const CONTENT_STYLE = {
  flexGrow: 1,
  justifyContent: "center",
  alignSelf: "center",
  width: "100%",
  maxWidth: 1000,
} as const;

/** Centres its content at a readable width, and scrolls when the content is too tall. */
export function CenteredScroll(props: ScrollViewProps) {
  return <Scroll {...props} contentContainerStyle={CONTENT_STYLE} />;
}
