import { useState } from "react";
import { useWindowDimensions } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { ColoredText, MutedText } from "../../../components/ColoredText";
import { FieldMessage } from "../../../components/forms/FieldMessage";
import { Robot } from "../../../components/robot/Robot";
import { PIN_LENGTH } from "../../../core/pin/pinHash";
import { Keypad } from "./Keypad";
import { PinDots } from "./PinDots";

type Props = {
  title: string;
  message: string;
  error?: string;
  /** Keeps all dots filled and ignores the keys. */
  isBusy: boolean;
  onComplete: (pin: string) => void;
};

const ROBOT_MIN_WINDOW_HEIGHT = 800;
const LARGE_KEY_MIN_WINDOW_WIDTH = 600;

const Container = styled.View<{ $isLandscape: boolean }>`
  flex-grow: 1;
  flex-direction: ${({ $isLandscape }) => ($isLandscape ? "row" : "column")};
  align-items: center;
  justify-content: center;
  gap: ${({ theme, $isLandscape }) => ($isLandscape ? theme.spacing.xxl : theme.spacing.md)}px;
`;

const Prompt = styled.View`
  flex-shrink: 1;
  width: 328px;
  max-width: 100%;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.md}px;
`;

/** The robot is white, like the page. */
const RobotBackdrop = styled.View`
  width: 144px;
  height: 144px;
  align-items: center;
  justify-content: center;
  border-radius: 72px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

/** Has a minimum height, so that an error does not move the keys under the user's finger. */
const MessageArea = styled.View`
  min-height: 44px;
  justify-content: center;
`;

export function PinPad({ title, message, error, isBusy, onComplete }: Props) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const [digits, setDigits] = useState("");
  const isLandscape = width > height;

  function appendDigit(digit: string) {
    if (isBusy) {
      return;
    }
    const pin = digits + digit;
    const isComplete = pin.length === PIN_LENGTH;
    setDigits(isComplete ? "" : pin);
    if (isComplete) {
      onComplete(pin);
    }
  }

  return (
    <Container $isLandscape={isLandscape}>
      <Prompt>
        {(isLandscape || height >= ROBOT_MIN_WINDOW_HEIGHT) && (
          <RobotBackdrop>
            <Robot size={104} isStill />
          </RobotBackdrop>
        )}
        <ColoredText
          role="heading"
          variant="headlineSmall"
          $color={colors.onPrimaryContainer}
          $isCentered
        >
          {title}
        </ColoredText>
        <PinDots digitCount={isBusy ? PIN_LENGTH : digits.length} />
        <MessageArea>
          {error === undefined ? (
            <MutedText variant="bodyMedium" $isCentered>
              {message}
            </MutedText>
          ) : (
            <FieldMessage error={error} />
          )}
        </MessageArea>
      </Prompt>
      <Keypad
        keyHeight={width >= LARGE_KEY_MIN_WINDOW_WIDTH ? 76 : 64}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </Container>
  );
}
