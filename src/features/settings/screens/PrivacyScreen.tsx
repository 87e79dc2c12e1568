import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import { useOpenServerPage } from "../../../components/hooks/useOpenServerPage";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { Page } from "../../../components/Page";

type Props = { onBack: () => void };

const SECTION_NAMES = ["neverReceived", "sharing", "choices"] as const;

/** The facts of the server's `/privacy` page, readable offline. That page names the operator. */
export function PrivacyScreen({ onBack }: Props) {
  const { t } = useTranslation("settings");
  const openServerPage = useOpenServerPage();
  const keptItems = Object.values(t("privacy.kept.items", { returnObjects: true }));

  return (
    <Page title={t("privacy.title")} onBack={onBack}>
      <Text variant="bodyLarge">{t("privacy.introduction")}</Text>
      <ListGroup title={t("privacy.kept.title")}>
        {keptItems.map(({ title, text }) => (
          <ListRow key={title} title={title} description={text} />
        ))}
      </ListGroup>
      {SECTION_NAMES.map((name) => (
        <Card key={name} title={t(`privacy.${name}.title`)}>
          <MutedText variant="bodyMedium">{t(`privacy.${name}.text`)}</MutedText>
        </Card>
      ))}
      <Button
        variant="secondary"
        icon="open-in-new"
        label={t("privacy.fullNotice")}
        onPress={() => openServerPage("privacy")}
      />
    </Page>
  );
}
