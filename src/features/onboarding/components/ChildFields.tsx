import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { ChoiceChip } from "../../../components/ChoiceChip";
import { FieldMessage } from "../../../components/forms/FieldMessage";
import { TextField } from "../../../components/forms/TextField";
import { useFormField } from "../../../components/forms/useFormField";
import { Column, Fill, Row } from "../../../components/Stack";
import { MAX_CHILD_AGE, MIN_CHILD_AGE } from "../hooks/useChildForm";

const AGES = Array.from(
  { length: MAX_CHILD_AGE - MIN_CHILD_AGE + 1 },
  (_, index) => MIN_CHILD_AGE + index,
);
const AGE_ROWS = [AGES.slice(0, AGES.length / 2), AGES.slice(AGES.length / 2)];

/** The fields of `useChildForm`. */
export function ChildFields() {
  const { t } = useTranslation("setup");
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
        <Column role="radiogroup" aria-label={t("child.ageLabel")} $gap="sm">
          {AGE_ROWS.map((ages) => (
            <Row key={ages[0]} $gap="sm">
              {ages.map((age) => (
                <Fill key={age}>
                  <ChoiceChip
                    role="radio"
                    label={String(age)}
                    accessibilityLabel={t("child.ageOption", { age })}
                    isSelected={age === value}
                    onPress={() => setValue(age)}
                  />
                </Fill>
              ))}
            </Row>
          ))}
        </Column>
        <FieldMessage error={error} hint={t("child.ageHint")} />
      </Column>
    </>
  );
}
