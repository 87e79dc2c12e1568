import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../../atoms/serviceAtoms";
import { useTabletSettings } from "../../../../atoms/tabletAtoms";
import { Button } from "../../../../components/Button";
import { ErrorNotice } from "../../../../components/ErrorNotice";
import { Hero } from "../../../../components/Hero";
import { useHardwareBack } from "../../../../components/hooks/useHardwareBack";
import { ListGroup } from "../../../../components/ListGroup";
import { ListRow } from "../../../../components/ListRow";
import { PracticeRunScreen } from "../../../practice-run";
import { WeatherPermissionCard } from "../../../weather";
import type { StepProps } from "../../hooks/useTabletSteps";
import { SetupPage } from "../SetupPage";

export function ReadyStep({ stepNumber, onBack }: StepProps) {
  const { t } = useTranslation("setup");
  const { parentGate, tablet } = useServices();
  const { child, schedule } = useTabletSettings();
  const [isPractising, setIsPractising] = useState(false);
  const completion = useMutation({
    mutationFn: () => {
      parentGate.close();
      return tablet.completeSetup();
    },
  });

  if (isPractising) {
    return <SetupPracticeRun onClose={() => setIsPractising(false)} />;
  }
  return (
    <SetupPage
      stepNumber={stepNumber}
      onBack={onBack}
      hero={
        <Hero
          pose="cheer"
          title={t("ready.title", { nickname: child.nickname })}
          message={t("ready.message")}
        />
      }
      footer={
        <>
          <Button
            variant="secondary"
            icon="account-child-outline"
            label={t("ready.practise")}
            onPress={() => setIsPractising(true)}
          />
          <Button
            icon="play"
            label={t("ready.start")}
            isLoading={completion.isPending}
            onPress={completion.mutate}
          />
        </>
      }
    >
      <ErrorNotice error={completion.error} />
      <ListGroup>
        <ListRow
          icon="gamepad-variant"
          title={t("ready.playTitle", { minutes: schedule.playMinutes })}
          description={t("ready.playDescription", { minutes: schedule.headsUpMinutes })}
        />
        <ListRow
          icon="leaf"
          tone="break"
          title={t("ready.breakTitle", { minutes: schedule.breakMinutes })}
          description={t("ready.breakDescription")}
        />
      </ListGroup>
      <WeatherPermissionCard />
    </SetupPage>
  );
}

function SetupPracticeRun({ onClose }: { onClose: () => void }) {
  useHardwareBack(onClose);
  return <PracticeRunScreen onClose={onClose} />;
}
