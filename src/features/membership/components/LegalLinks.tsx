import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { Button } from "../../../components/Button";
import { useOpenServerPage } from "../../../components/hooks/useOpenServerPage";
import { Row } from "../../../components/Stack";

const CenteredRow = styled(Row)`
  justify-content: center;
`;

export function LegalLinks() {
  const { t } = useTranslation("settings");
  const openServerPage = useOpenServerPage();

  return (
    <CenteredRow $gap="xs" $isWrapping>
      <Button variant="text" label={t("terms")} onPress={() => openServerPage("terms")} />
      <Button variant="text" label={t("privacy.title")} onPress={() => openServerPage("privacy")} />
    </CenteredRow>
  );
}
