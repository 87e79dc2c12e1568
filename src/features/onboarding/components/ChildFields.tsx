import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import styled, { useTheme } from "styled-components/native";

import { ColoredText } from "../../../components/ColoredText";
import { FieldMessage } from "../../../components/forms/FieldMessage";
import { TextField } from "../../../components/forms/TextField";
import { useFormField } from "../../../components/forms/useFormField";
import { PressableSurface } from "../../../components/PressableSurface";
import { Column, Row } from "../../../components/Stack";
import { MAX_CHILD_AGE, MIN_CHILD_AGE } from "../hooks/useChildForm";

const AGES = Array.from(
  { length: MAX_CHILD_AGE - MIN_CHILD_AGE + 1 },
  (_, index) => MIN_CHILD_AGE + index,
);

/** The basis gives two rows of five at any width. */
const AgeOption = styled(PressableSurface)<{ $isSelected: boolean }>`
  flex: 1 0 17%;
  min-height: ${({ theme }) => theme.touchTarget.parent}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.shape.medium}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : theme.colors.surfaceVariant};
`;

/** The fields of `useChildForm`. */
export function ChildFields() {
  const { t } = useTranslation("setup");
  const { colors } = useTheme();
  const { value, error, setValue } = useFormField<number>("age");

  return (
    <>
      <TextField
        name="nickname"
        label={t("child.nicknameLabel")}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Column $gap="xs">
        <Text variant="titleSmall" aria-hidden>
          {t("child.ageLabel")}
        </Text>
        <Row role="radiogroup" aria-label={t("child.ageLabel")} $gap="sm" $isWrapping>
          {AGES.map((age) => (
            <AgeOption
              key={age}
              role="radio"
              aria-label={t("child.ageOption", { age })}
              aria-checked={age === value}
              $isSelected={age === value}
              onPress={() => setValue(age)}
            >
              <ColoredText
                variant="titleMedium"
                $color={age === value ? colors.onPrimary : colors.onSurface}
              >
                {age}
              </ColoredText>
            </AgeOption>
          ))}
        </Row>
        <FieldMessage error={error} hint={t("child.ageHint")} />
      </Column>
    </>
  );
}
