import { useTranslation } from "react-i18next";

import { useSwitchToSingleModeMutation } from "../../../../atoms/queries/pairings";
import { useTabletSettings } from "../../../../atoms/tabletAtoms";
import { Button } from "../../../../components/Button";
import { ErrorNotice } from "../../../../components/ErrorNotice";
import { Hero } from "../../../../components/Hero";
import { useHardwareBack } from "../../../../components/hooks/useHardwareBack";
import { ListGroup } from "../../../../components/ListGroup";
import { ListRow } from "../../../../components/ListRow";
import { usePermissionRequest } from "../../../protection";
import type { StepProps } from "../../hooks/useTabletSteps";
import { SetupPage } from "../SetupPage";

/** Offers a retry or the in-app lock. A paired tablet falls back to single mode with it. */
export function AuthorisationDeniedStep({ onNext, ...pageProps }: StepProps) {
  const { t } = useTranslation(["setup", "common"]);
  const { child, mode } = useTabletSettings();
  const request = usePermissionRequest();
  const modeSwitch = useSwitchToSingleModeMutation();
  const isPaired = mode === "paired";
  useHardwareBack(pageProps.onBack);

  return (
    <SetupPage
      {...pageProps}
      hero={
        <Hero
          pose="think"
          title={t("permissions.deniedTitle")}
          message={t("permissions.deniedMessage", { nickname: child.nickname })}
        />
      }
      footer={
        <>
          <Button
            label={t("common:actions.retry")}
            isLoading={request.isPending}
            onPress={() => request.mutate("authorisation")}
          />
          <Button
            variant="secondary"
            label={t(isPaired ? "permissions.useSingleMode" : "permissions.useInAppLock")}
            isLoading={modeSwitch.isPending}
            onPress={isPaired ? () => modeSwitch.mutate(undefined, { onSuccess: onNext }) : onNext}
          />
        </>
      }
    >
      <ErrorNotice error={modeSwitch.error ?? request.error} />
      <ListGroup title={t("permissions.inAppLock.title")}>
        <ListRow
          icon="timer-outline"
          tone="break"
          title={t("permissions.inAppLock.timersTitle")}
          description={t("permissions.inAppLock.timersDescription")}
        />
        <ListRow
          icon="shield-check-outline"
          title={t("permissions.inAppLock.laterTitle")}
          description={t(isPaired ? "permissions.laterPaired" : "permissions.later")}
        />
      </ListGroup>
    </SetupPage>
  );
}
