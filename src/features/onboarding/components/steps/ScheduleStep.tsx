import { useTranslation } from "react-i18next";

import { useServices } from "../../../../atoms/serviceAtoms";
import { useTabletSettings } from "../../../../atoms/tabletAtoms";
import type { ChildSchedule } from "../../../../core/api/types";
import { ScheduleForm } from "../../../schedule";
import type { StepProps } from "../../hooks/useTabletSteps";
import { SetupPage } from "../SetupPage";

export function ScheduleStep({ onNext, ...pageProps }: StepProps) {
  const { t } = useTranslation("setup");
  const { tablet } = useServices();
  const { child, schedule, membership } = useTabletSettings();

  async function saveSchedule(editedSchedule: ChildSchedule) {
    await tablet.saveSchedule(editedSchedule);
    onNext();
  }

  return (
    <ScheduleForm
      childId={child.id}
      savedSchedule={schedule}
      age={child.age}
      isLearningLocked={!membership.isActive}
      submitLabel={t("schedule.submit")}
      onSubmit={saveSchedule}
      renderPage={(formParts) => (
        <SetupPage
          {...pageProps}
          {...formParts}
          title={t("schedule.title", { nickname: child.nickname })}
        />
      )}
    />
  );
}
