import { useTranslation } from "react-i18next";

import manifest from "../../../../package.json";
import { MutedText } from "../../../components/ColoredText";
import { Hero } from "../../../components/Hero";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/Page";

type Props = { onBack: () => void };

export function AppInfoScreen({ onBack }: Props) {
  const { t } = useTranslation(["settings", "common"]);

  return (
    <Page hero={<Hero title={t("common:appName")} message={t("about.tagline")} />} onBack={onBack}>
      <Notice tone="play" title={t("about.disclaimerTitle")} message={t("about.disclaimer")} />
      <ListGroup>
        <ListRow
          icon="heart-outline"
          tone="warning"
          title={t("about.audienceTitle")}
          description={t("about.audience")}
        />
        <ListRow
          icon="eye-off-outline"
          tone="break"
          title={t("about.promiseTitle")}
          description={t("about.promise")}
        />
      </ListGroup>
      <MutedText variant="bodyMedium" selectable $isCentered>
        {t("about.version", { version: manifest.version })}
      </MutedText>
    </Page>
  );
}
