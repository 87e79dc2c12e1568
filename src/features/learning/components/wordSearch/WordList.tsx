import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { Icon } from "../../../../components/Icon";
import type { WordSearchState } from "../../logic/wordSearch";
import { getWordColor } from "./wordColors";

type Props = {
  state: WordSearchState;
  isVertical: boolean;
  /** Already includes the system's text scale. */
  fontSize: number;
};

const SCROLL_CONTENT_STYLE = { flexGrow: 1, justifyContent: "center" } as const;

const List = styled.View<{ $isVertical: boolean; $gap: number }>`
  flex-direction: ${({ $isVertical }) => ($isVertical ? "column" : "row")};
  flex-wrap: ${({ $isVertical }) => ($isVertical ? "nowrap" : "wrap")};
  align-content: center;
  justify-content: center;
  gap: ${({ $gap }) => $gap}px;
`;

const Chip = styled.View<{ $color: string; $fontSize: number }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $fontSize }) => $fontSize / 4}px;
  padding: ${({ $fontSize }) => `${$fontSize / 4}px ${$fontSize / 2}px`};
  border-radius: ${({ theme }) => theme.shape.pill}px;
  background-color: ${({ $color }) => $color};
`;

const Word = styled.Text<{ $fontSize: number }>`
  font-family: ${({ theme }) => theme.fontFamilies.extraBold};
  font-size: ${({ $fontSize }) => $fontSize}px;
  color: ${({ theme }) => theme.colors.onSurface};
`;

export function WordList({ state, isVertical, fontSize }: Props) {
  const { t } = useTranslation("activity");
  const { colors, tones } = useTheme();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      contentContainerStyle={SCROLL_CONTENT_STYLE}
    >
      <List role="list" $isVertical={isVertical} $gap={isVertical ? fontSize / 2 : fontSize / 4}>
        {state.placedWords.map(({ word }) => {
          const foundIndex = state.foundWords.findIndex((found) => found.word === word);
          const isFound = foundIndex >= 0;
          return (
            <Chip
              key={word}
              accessible
              role="listitem"
              aria-label={t(isFound ? "wordsearch.foundWordLabel" : "wordsearch.hiddenWordLabel", {
                word: word.toLowerCase(),
              })}
              $color={isFound ? getWordColor(foundIndex) : colors.surface}
              $fontSize={fontSize}
            >
              <Icon
                name={isFound ? "check-circle" : "magnify"}
                size={fontSize}
                color={tones.break.color}
              />
              <Word $fontSize={fontSize} allowFontScaling={false}>
                {word}
              </Word>
            </Chip>
          );
        })}
      </List>
    </ScrollView>
  );
}
