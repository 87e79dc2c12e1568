import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { ColoredText } from "../../../components/ColoredText";
import { Icon } from "../../../components/Icon";
import { PressableSurface } from "../../../components/PressableSurface";
import { Column, Row } from "../../../components/Stack";

type Props = {
  keyHeight: number;
  onDigit: (digit: string) => void;
  onDelete: () => void;
};

const DIGIT_ROWS = ["123", "456", "789"];
const KEY_ASPECT_RATIO = 1.25;

const Key = styled(PressableSurface)<{ $height: number; $isFilled?: boolean }>`
  width: ${({ $height }) => $height * KEY_ASPECT_RATIO}px;
  height: ${({ $height }) => $height}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.shape.card}px;
  background-color: ${({ theme, $isFilled }) =>
    $isFilled ? theme.colors.primaryContainer : "transparent"};
`;

const LastRow = styled(Row)`
  justify-content: flex-end;
`;

export function Keypad({ keyHeight, onDigit, onDelete }: Props) {
  const { t } = useTranslation("pin");
  const { colors } = useTheme();

  function renderDigitKey(digit: string) {
    return (
      <Key key={digit} $height={keyHeight} $isFilled onPress={() => onDigit(digit)}>
        <ColoredText
          variant="headlineMedium"
          maxFontSizeMultiplier={1.3}
          $color={colors.onPrimaryContainer}
        >
          {digit}
        </ColoredText>
      </Key>
    );
  }

  return (
    <Column $gap="sm">
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} $gap="sm">
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <LastRow $gap="sm">
        {renderDigitKey("0")}
        <Key aria-label={t("keypad.delete")} $height={keyHeight} onPress={onDelete}>
          <Icon name="backspace-outline" size={28} />
        </Key>
      </LastRow>
    </Column>
  );
}
