import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useTabletSettings } from "../../../../atoms/tabletAtoms";
import { Button } from "../../../../components/Button";
import { Hero } from "../../../../components/Hero";
import { ListGroup } from "../../../../components/ListGroup";
import { ListRow } from "../../../../components/ListRow";
import { AllowedAppsCard } from "../../../protection";
import type { StepProps } from "../../hooks/useTabletSteps";
import { SetupPage } from "../SetupPage";

export function AppsStep({ onNext, ...pageProps }: StepProps) {
  const { t } = useTranslation(["setup", "common"]);
  const { nickname } = useTabletSettings().child;
  const [usesApp, setUsesApp] = useState(false);

  return (
    <SetupPage
      {...pageProps}
      hero={<Hero pose="idle" title={t("apps.title", { nickname })} message={t("apps.message")} />}
      footer={usesApp && <Button label={t("common:actions.continue")} onPress={onNext} />}
    >
      {usesApp ? (
        <AllowedAppsCard />
      ) : (
        <ListGroup>
          <ListRow
            icon="message-text-outline"
            tone="break"
            title={t("apps.yes")}
            description={t("apps.yesDescription")}
            onPress={() => setUsesApp(true)}
          />
          <ListRow
            icon="arrow-right"
            title={t("apps.no")}
            description={t("apps.noDescription")}
            onPress={onNext}
          />
        </ListGroup>
      )}
    </SetupPage>
  );
}
