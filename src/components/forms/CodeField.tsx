import styled from "styled-components/native";

import { normalizeAlphanumericCode, normalizeDigitCode } from "../../core/forms/normalizeInput";
import { TextField, type TextFieldProps } from "./TextField";

type Props = Omit<TextFieldProps, "normalizeText" | "onChangeText"> & {
  length?: number;
  isAlphanumeric?: boolean;
  /** Called with the code when its last character is entered. */
  onComplete?: (code: string) => void;
};

const SpacedField = styled(TextField)`
  min-height: 68px;
  font-family: ${({ theme }) => theme.fontFamilies.extraBold};
  font-size: 30px;
  letter-spacing: 10px;
  text-align: center;
`;

/** Sets no `maxLength`, which would truncate a pasted code before its separators are removed. */
export function CodeField({ length = 6, isAlphanumeric = false, onComplete, ...props }: Props) {
  const normalizeCode = isAlphanumeric ? normalizeAlphanumericCode : normalizeDigitCode;

  function handleChangeText(code: string) {
    if (code.length === length) {
      onComplete?.(code);
    }
  }

  return (
    <SpacedField
      placeholder={"·".repeat(length)}
      inputMode={isAlphanumeric ? "text" : "numeric"}
      autoComplete={isAlphanumeric ? "off" : "one-time-code"}
      autoCapitalize="characters"
      autoCorrect={false}
      maxFontSizeMultiplier={1.3}
      {...props}
      normalizeText={(text) => normalizeCode(text).slice(0, length)}
      onChangeText={handleChangeText}
    />
  );
}
