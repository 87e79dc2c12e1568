import type { ReactNode } from "react";
import styled, { useTheme } from "styled-components/native";

import { ChildCard } from "../../../components/child/ChildCard";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { ColoredText } from "../../../components/ColoredText";
import { useIsTextLarge } from "../../../components/hooks/useIsTextLarge";
import { Illustration } from "../../../components/illustration";
import { getIllustration } from "../../../core/lessons";
import type { LessonContent } from "../../../models/lesson";
import { useActivityLayout } from "../hooks/useActivityLayout";
import { CenteredScroll } from "./CenteredScroll";
import { LessonEmblem } from "./LessonEmblem";

type Props = {
  lesson: LessonContent;
  title: string;
  /** Without it, the card shows the lesson's icon. */
  illustrationId?: string;
  children: ReactNode;
};

const Card = styled(ChildCard)<{ $isRow: boolean; $gap: number }>`
  flex-direction: ${({ $isRow }) => ($isRow ? "row" : "column")};
  align-items: center;
  gap: ${({ $gap }) => $gap * 2}px;
  padding: ${({ $gap }) => $gap * 2}px;
`;

const Texts = styled.View<{ $isRow: boolean; $gap: number }>`
  flex: ${({ $isRow }) => ($isRow ? 1 : "none")};
  align-self: ${({ $isRow }) => ($isRow ? "center" : "stretch")};
  gap: ${({ $gap }) => $gap}px;
`;

/** A picture with a title and text: side by side in a wide play area, otherwise stacked. */
export function LessonCard({ lesson, title, illustrationId, children }: Props) {
  const { shape, tones } = useTheme();
  const { width, height, isLandscape } = useChildLayout();
  const { isPhone, isShort, gap } = useActivityLayout();
  const isTextLarge = useIsTextLarge();
  const isRow = isLandscape && !isShort && !isTextLarge;
  const hasPicture = !(isPhone && isLandscape);
  const stackedPictureWidth = isLandscape
    ? height * 0.42
    : Math.min(width - gap * 7, (height - 330) * 0.72);
  const pictureWidth = isRow ? Math.min(width * 0.38, 460) : stackedPictureWidth;

  return (
    <CenteredScroll>
      <Card $isRow={isRow} $gap={gap}>
        {hasPicture &&
          (illustrationId === undefined ? (
            <LessonEmblem lesson={lesson} width={pictureWidth} />
          ) : (
            <Illustration
              illustration={getIllustration(illustrationId)}
              width={pictureWidth}
              cornerRadius={shape.card}
            />
          ))}
        <Texts $isRow={isRow} $gap={gap}>
          <ColoredText
            role="heading"
            variant={isPhone ? "headlineSmall" : "displaySmall"}
            maxFontSizeMultiplier={1.5}
            $color={tones.break.color}
          >
            {title}
          </ColoredText>
          {children}
        </Texts>
      </Card>
    </CenteredScroll>
  );
}
