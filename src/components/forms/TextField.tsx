import { type ComponentRef, type Ref, useState } from "react";
import type { TextInput, TextInputProps } from "react-native";
import { Text } from "react-native-paper";
import styled, { type DefaultTheme, useTheme } from "styled-components/native";

import { Column } from "../Stack";
import { FieldMessage } from "./FieldMessage";
import { useFormField } from "./useFormField";

export type TextFieldProps = Omit<
  TextInputProps,
  "value" | "onChangeText" | "onBlur" | "onFocus"
> & {
  name: string;
  label: string;
  hint?: string;
  /** Applied to the text before it is stored in the form. */
  normalizeText?: (text: string) => string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

const Input = styled.TextInput<{ $borderColor: string; $isEmphasized: boolean }>`
  min-height: 56px;
  padding: 12px ${({ $isEmphasized }) => ($isEmphasized ? 15 : 16)}px;
  border-width: ${({ $isEmphasized }) => ($isEmphasized ? 2 : 1)}px;
  border-color: ${({ $borderColor }) => $borderColor};
  border-radius: ${({ theme }) => theme.shape.medium}px;
  outline-style: solid;
  outline-width: 0;
  background-color: ${({ theme }) => theme.colors.surface};
  color: ${({ theme }) => theme.colors.onSurface};
  font-family: ${({ theme }) => theme.fontFamilies.semiBold};
  font-size: 17px;
`;

function getBorderColor({ colors }: DefaultTheme, hasError: boolean, isFocused: boolean): string {
  if (hasError) {
    return colors.error;
  }
  return isFocused ? colors.primary : colors.outline;
}

export function TextField({
  name,
  label,
  hint,
  normalizeText = (text) => text,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const { value, error, setValue, markTouched } = useFormField<string | number>(name);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    // An empty field reports its error on submit, so leaving it does not shift the layout.
    if (value !== "") {
      markTouched();
    }
  }

  return (
    <Column $gap="xs">
      <Text variant="titleSmall" aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={theme.colors.outline}
        cursorColor={theme.colors.primary}
        {...inputProps}
        value={String(value)}
        onChangeText={(text) => setValue(normalizeText(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        $borderColor={getBorderColor(theme, error !== undefined, isFocused)}
        $isEmphasized={isFocused || error !== undefined}
      />
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}
