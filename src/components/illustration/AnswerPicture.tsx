import type { ReactNode } from "react";
import { Icon, Text } from "react-native-paper";
import styled from "styled-components/native";

import type { AnswerPictureData } from "../../models/lesson";

type Props = {
  picture: AnswerPictureData;
  /** The side of the square that the picture fills, in points. */
  size: number;
};

// Leaves a margin, so that rounding to device pixels cannot wrap a row of icons early.
const CONTENT_SCALE = 0.9;
const NUMERAL_COLOR = "#4F4FB5";

const Frame = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  flex-flow: row wrap;
  align-content: center;
  align-items: center;
  justify-content: center;
`;

const Swatch = styled.View<{ $color: string; $diameter: number }>`
  width: ${({ $diameter }) => $diameter}px;
  height: ${({ $diameter }) => $diameter}px;
  border-radius: ${({ $diameter }) => $diameter / 2}px;
  border: 2px solid rgba(0, 0, 0, 0.16);
  background-color: ${({ $color }) => $color};
`;

const Numeral = styled(Text)<{ $fontSize: number }>`
  color: ${NUMERAL_COLOR};
  font-size: ${({ $fontSize }) => $fontSize}px;
  line-height: ${({ $fontSize }) => $fontSize * 1.25}px;
`;

function renderPicture(picture: AnswerPictureData, size: number): ReactNode {
  switch (picture.kind) {
    case "icon":
      return <Icon source={picture.icon} color={picture.color} size={size} />;
    case "count": {
      // At least two columns, so that a single icon does not look like the largest amount.
      const columnCount = Math.max(2, Math.ceil(Math.sqrt(picture.count)));
      const iconSize = Math.floor((size * CONTENT_SCALE) / columnCount);
      return Array.from({ length: picture.count }, (_, index) => (
        <Icon key={index} source={picture.icon} color={picture.color} size={iconSize} />
      ));
    }
    case "swatch":
      return <Swatch testID="swatch" $color={picture.color} $diameter={size * CONTENT_SCALE} />;
    case "numeral": {
      const digitCount = String(picture.value).length;
      const fontSize = size * Math.min(0.75, 1.4 / digitCount);
      return (
        <Numeral variant="displayLarge" allowFontScaling={false} $fontSize={fontSize}>
          {picture.value}
        </Numeral>
      );
    }
  }
}

/** Hidden from screen readers: the answer's button carries the label. */
export function AnswerPicture({ picture, size }: Props) {
  return (
    <Frame aria-hidden $size={size}>
      {renderPicture(picture, size)}
    </Frame>
  );
}
