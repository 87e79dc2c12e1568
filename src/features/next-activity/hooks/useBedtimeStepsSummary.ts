import { useTranslation } from "react-i18next";

import { useTabletSettings } from "../../../atoms/tabletAtoms";

/** For example "First teeth, then pyjamas." Empty when the schedule has no bedtime steps. */
export function useBedtimeStepsSummary(): string {
  const { t } = useTranslation(["child", "common"]);
  const clauses = useTabletSettings().schedule.bedtimeSteps.map((step, index) =>
    t(index === 0 ? "bedtimeSteps.first" : "bedtimeSteps.then", {
      step: t(`common:pictures.${step}`).toLowerCase(),
    }),
  );

  return clauses.length > 0 ? t("bedtimeSteps.summary", { steps: clauses.join(", ") }) : "";
}
