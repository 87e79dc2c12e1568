import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { THEME_PREFERENCES, themePreferenceAtom } from "../../../atoms/preferenceAtoms";
import { ChoiceChip } from "../../../components/ChoiceChip";
import { ListGroup } from "../../../components/ListGroup";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import { Row } from "../../../components/Stack";
import { getErrorMessage } from "../../../core/api/getErrorMessage";

const Choices = styled(Row)`
  padding: ${({ theme }) => theme.spacing.md}px;
`;

export function ThemeGroup() {
  const { t } = useTranslation("settings");
  const showSnackbar = useShowSnackbar();
  const [selectedPreference, savePreference] = useAtom(themePreferenceAtom);

  return (
    <ListGroup title={t("theme.title")}>
      <Choices $gap="sm" $isWrapping role="radiogroup" aria-label={t("theme.title")}>
        {THEME_PREFERENCES.map((preference) => (
          <ChoiceChip
            key={preference}
            role="radio"
            label={t(`theme.${preference}`)}
            isSelected={preference === selectedPreference}
            onPress={() =>
              savePreference(preference).catch((error) => showSnackbar(getErrorMessage(error)))
            }
          />
        ))}
      </Choices>
    </ListGroup>
  );
}
