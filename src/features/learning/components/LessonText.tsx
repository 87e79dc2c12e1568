import styled from "styled-components/native";

import { useActivityLayout } from "../hooks/useActivityLayout";

type Props = { children: string };

const Paragraph = styled.Text<{ $fontSize: number }>`
  flex-shrink: 1;
  font-family: ${({ theme }) => theme.fontFamilies.bold};
  font-size: ${({ $fontSize }) => $fontSize}px;
  line-height: ${({ $fontSize }) => Math.round($fontSize * 1.45)}px;
  color: ${({ theme }) => theme.colors.onSurface};
`;

/** Body text with generous line spacing for early readers. */
export function LessonText({ children }: Props) {
  const { isCompact, isPhone } = useActivityLayout();
  const tabletFontSize = isCompact ? 21 : 25;
  return <Paragraph $fontSize={isPhone ? 17 : tabletFontSize}>{children}</Paragraph>;
}
