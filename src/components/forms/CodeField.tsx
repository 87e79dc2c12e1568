import { Platform } from "react-native";
import styled from "styled-components/native";

import { normalizeAlphanumericCode, normalizeDigitCode } from "../../core/forms/normalizeInput";
import { TextField, type TextFieldProps } from "./TextField";

type Props = Omit<TextFieldProps, "normalizeText"> & {
  length?: number;
  isAlphanumeric?: boolean;
};

/** Offers Latin letters whatever the device's language, without word suggestions. */
const LATIN_KEYBOARD_TYPE = Platform.OS === "android" ? "visible-password" : "ascii-capable";

const SpacedField = styled(TextField)`
  min-height: 68px;
  font-family: ${({ theme }) => theme.fontFamilies.extraBold};
  font-size: 30px;
  letter-spacing: 10px;
  text-align: center;
`;

/** Sets no `maxLength`, which would truncate a pasted code before its separators are removed. */
export function CodeField({ length = 6, isAlphanumeric = false, ...props }: Props) {
  const normalizeCode = isAlphanumeric ? normalizeAlphanumericCode : normalizeDigitCode;

  return (
    <SpacedField
      placeholder={"·".repeat(length)}
      inputMode={isAlphanumeric ? undefined : "numeric"}
      keyboardType={isAlphanumeric ? LATIN_KEYBOARD_TYPE : undefined}
      autoComplete={isAlphanumeric ? "off" : "one-time-code"}
      autoCapitalize="characters"
      autoCorrect={false}
      maxFontSizeMultiplier={1.3}
      {...props}
      normalizeText={(text) => normalizeCode(text).slice(0, length)}
    />
  );
}
