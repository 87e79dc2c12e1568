import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useTabletSettings } from "../../../../atoms/tabletAtoms";
import { Button } from "../../../../components/Button";
import { Hero } from "../../../../components/Hero";
import { AllowedAppsCard } from "../../../protection";
import { WeatherPermissionCard } from "../../../weather";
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
      footer={
        <Button label={t(usesApp ? "common:actions.continue" : "apps.no")} onPress={onNext} />
      }
    >
      {usesApp ? (
        <AllowedAppsCard />
      ) : (
        <Button
          variant="secondary"
          icon="message-text-outline"
          label={t("apps.yes")}
          onPress={() => setUsesApp(true)}
        />
      )}
      <WeatherPermissionCard />
    </SetupPage>
  );
}
