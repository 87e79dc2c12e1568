import { useState } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import {
  joinTimeParts,
  splitWallTime,
  stepWallTime,
  type TimeParts,
} from "../../core/time/wallTime";
import { ChoiceChip } from "../ChoiceChip";
import { IconButton } from "../IconButton";
import { Column, Row } from "../Stack";
import { FieldMessage } from "./FieldMessage";
import { useFormField } from "./useFormField";

type Props = { name: string; uses24HourClock: boolean; hint?: string };

const STEP_MINUTES = 15;
const MAX_FONT_SCALE = 1.3;

const Controls = styled(Row)`
  justify-content: space-between;
`;

const Input = styled.TextInput<{ $hasError: boolean }>`
  width: 68px;
  height: 64px;
  padding: 0;
  border-radius: ${({ theme }) => theme.shape.small}px;
  border-width: ${({ $hasError }) => ($hasError ? 2 : 1)}px;
  border-color: ${({ theme, $hasError }) => ($hasError ? theme.colors.error : theme.colors.outline)};
  background-color: ${({ theme }) => theme.colors.surface};
  color: ${({ theme }) => theme.colors.onSurface};
  font-family: ${({ theme }) => theme.fontFamilies.extraBold};
  font-size: 34px;
  text-align: center;
`;

const Separator = styled.Text`
  color: ${({ theme }) => theme.colors.onSurface};
  font-family: ${({ theme }) => theme.fontFamilies.extraBold};
  font-size: 34px;
`;

/**
 * Edits a form value of "HH:mm", which must be valid on mount. The value is "" while the typed
 * text is not a time, so that the form's schema rejects it.
 */
export function TimeField({ name, uses24HourClock, hint }: Props) {
  const { t } = useTranslation("schedule", { keyPrefix: "time" });
  const { value, error, setValue, markTouched } = useFormField<string>(name);
  const [parts, setParts] = useState(() => splitWallTime(value, uses24HourClock));
  const isValid = value !== "";

  function changeParts(nextParts: TimeParts) {
    setParts(nextParts);
    setValue(joinTimeParts(nextParts) ?? "");
  }

  function stepTime(direction: 1 | -1) {
    changeParts(splitWallTime(stepWallTime(value, STEP_MINUTES, direction), uses24HourClock));
  }

  function handleBlur() {
    markTouched();
    if (isValid) {
      setParts(splitWallTime(value, uses24HourClock));
    }
  }

  function renderInput(partName: "hour" | "minute") {
    return (
      <Input
        aria-label={t(partName)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={parts[partName]}
        onChangeText={(text) => changeParts({ ...parts, [partName]: text })}
        onBlur={handleBlur}
        $hasError={error !== undefined}
      />
    );
  }

  return (
    <Column>
      <Controls $gap="xs">
        <IconButton
          icon="minus"
          label={t("earlier")}
          isTinted
          isDisabled={!isValid}
          onPress={() => stepTime(-1)}
        />
        <Row $gap="xs">
          {renderInput("hour")}
          <Separator aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALE}>
            :
          </Separator>
          {renderInput("minute")}
        </Row>
        <IconButton
          icon="plus"
          label={t("later")}
          isTinted
          isDisabled={!isValid}
          onPress={() => stepTime(1)}
        />
      </Controls>
      {!uses24HourClock && (
        <Row role="radiogroup" aria-label={t("period")} $gap="sm" $isWrapping>
          {(["am", "pm"] as const).map((period) => (
            <ChoiceChip
              key={period}
              role="radio"
              columnCount={2}
              label={t(period)}
              isSelected={parts.period === period}
              onPress={() => changeParts({ ...parts, period })}
            />
          ))}
        </Row>
      )}
      <FieldMessage error={error && !isValid ? t("invalid") : error} hint={hint} />
    </Column>
  );
}
