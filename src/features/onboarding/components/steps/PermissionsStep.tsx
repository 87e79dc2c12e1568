import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useTabletSettings } from "../../../../atoms/tabletAtoms";
import { Button } from "../../../../components/Button";
import { Hero } from "../../../../components/Hero";
import { Notice } from "../../../../components/Notice";
import { protectionStatusAtom } from "../../../../core/tablet/Protection";
import { PermissionList } from "../../../protection";
import type { StepProps } from "../../hooks/useTabletSteps";
import { SetupPage } from "../SetupPage";
import { AuthorisationDeniedStep } from "./AuthorisationDeniedStep";

export function PermissionsStep(stepProps: StepProps) {
  const { onNext, ...pageProps } = stepProps;
  const { t } = useTranslation(["setup", "common"]);
  const { nickname } = useTabletSettings().child;
  const authorisation = useAtomValue(protectionStatusAtom)?.permissions.authorisation;
  const [isAnswered, setIsAnswered] = useState(false);
  const isDenied = authorisation === "denied";

  if (isDenied && isAnswered) {
    return <AuthorisationDeniedStep {...stepProps} onBack={() => setIsAnswered(false)} />;
  }
  return (
    <SetupPage
      {...pageProps}
      hero={
        <Hero title={t("permissions.title")} message={t("permissions.message", { nickname })} />
      }
      footer={
        isDenied ? (
          <Button
            variant="text"
            label={t("permissions.skip")}
            onPress={() => setIsAnswered(true)}
          />
        ) : (
          <Button
            label={t("common:actions.continue")}
            isDisabled={!authorisation}
            onPress={onNext}
          />
        )
      }
    >
      {authorisation === "unsupported" && (
        <Notice tone="warning" message={t("permissions.unsupportedMessage", { nickname })} />
      )}
      <PermissionList onAnswered={(permission) => setIsAnswered(permission === "authorisation")} />
    </SetupPage>
  );
}
