import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { normalizeDigits } from "../../core/forms/normalizeInput";
import { ColoredText, MutedText } from "../ColoredText";
import { Icon, type IconName } from "../Icon";
import { IconButton } from "../IconButton";
import { Column, Row } from "../Stack";
import { FieldMessage } from "./FieldMessage";
import { useFormField } from "./useFormField";

type Props = {
  name: string;
  label: string;
  /** `min` and `max` bound the buttons. The form's schema validates typed values. */
  min: number;
  max: number;
  step?: number;
  unit?: string;
  icon?: IconName;
  hint?: string;
};

const LabelArea = styled(Row)`
  flex-grow: 1;
  max-width: 100%;
`;

const Input = styled.TextInput<{ $fontScale: number; $hasError: boolean }>`
  width: ${({ $fontScale }) => 48 * $fontScale}px;
  min-height: ${({ theme }) => theme.touchTarget.parent}px;
  padding: 0;
  border-radius: ${({ theme }) => theme.shape.small}px;
  border-width: ${({ $hasError }) => ($hasError ? 2 : 1)}px;
  border-color: ${({ theme, $hasError }) =>
    $hasError ? theme.colors.error : theme.colors.outlineVariant};
  color: ${({ theme }) => theme.colors.onSurface};
  font-family: ${({ theme }) => theme.fontFamilies.extraBold};
  font-size: 18px;
  text-align: center;
`;

/** Keeps text that is not a whole number as typed, so that validation can reject it. */
function parseInput(text: string): number | string {
  const digits = normalizeDigits(text).trim();
  return /^\d{1,6}$/.test(digits) ? Number(digits) : text;
}

export function NumberStepper({ name, label, min, max, step = 1, unit, icon, hint }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { value, error, setValue, markTouched } = useFormField<number | string>(name);
  const stepIndex = (Number(value) || 0) / step;

  function moveToStep(index: number) {
    setValue(Math.min(max, Math.max(min, index * step)));
    markTouched();
  }

  return (
    <Column $gap="xs">
      <Row $gap="xs" $isWrapping>
        <LabelArea $gap="sm" aria-hidden>
          {icon && <Icon name={icon} size={22} />}
          <ColoredText variant="titleSmall" $color={colors.onSurface}>
            {label}
          </ColoredText>
        </LabelArea>
        <Row $gap="xs">
          <IconButton
            icon="minus"
            label={t("stepper.decrease", { label })}
            isTinted
            isDisabled={value === min}
            onPress={() => moveToStep(Math.ceil(stepIndex) - 1)}
          />
          <Input
            aria-label={label}
            accessibilityHint={error ?? unit}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            value={String(value)}
            onChangeText={(text) => setValue(parseInput(text))}
            onBlur={markTouched}
            $fontScale={fontScale}
            $hasError={error !== undefined}
          />
          {unit !== undefined && <MutedText variant="labelMedium">{unit}</MutedText>}
          <IconButton
            icon="plus"
            label={t("stepper.increase", { label })}
            isTinted
            isDisabled={value === max}
            onPress={() => moveToStep(Math.floor(stepIndex) + 1)}
          />
        </Row>
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}
