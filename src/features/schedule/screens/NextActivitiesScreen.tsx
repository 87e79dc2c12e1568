import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "../../../components/Page";
import { PictureChooser } from "../components/PictureChooser";
import { BEDTIME_STEPS, NEXT_ACTIVITY_CARDS } from "../logic/pictureOptions";

type Props = { nickname: string; footer: ReactNode; onBack: () => void };

export function NextActivitiesScreen({ nickname, footer, onBack }: Props) {
  const { t } = useTranslation("schedule");

  return (
    <Page
      title={t("next.title")}
      onBack={onBack}
      footer={footer}
      secondaryColumn={
        <PictureChooser
          name="bedtimeSteps"
          title={t("next.stepsTitle")}
          hint={t("next.stepsHint", { name: nickname })}
          options={BEDTIME_STEPS}
          isOrdered
        />
      }
    >
      <PictureChooser
        name="nextActivityCards"
        title={t("next.cardsTitle")}
        hint={t("next.cardsHint", { name: nickname })}
        options={NEXT_ACTIVITY_CARDS}
      />
    </Page>
  );
}
