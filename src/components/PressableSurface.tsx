import { useState } from "react";
import type { PressableProps } from "react-native";
import styled from "styled-components/native";

const Surface = styled.Pressable<{ $isPressed: boolean }>`
  opacity: ${({ $isPressed }) => ($isPressed ? 0.72 : 1)};
`;

/** A button that dims while it is pressed. Extend it with `styled(PressableSurface)`. */
export function PressableSurface(props: Omit<PressableProps, "onPressIn" | "onPressOut">) {
  const [isPressed, setIsPressed] = useState(false);

  return (
    <Surface
      role="button"
      {...props}
      $isPressed={isPressed}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );
}
