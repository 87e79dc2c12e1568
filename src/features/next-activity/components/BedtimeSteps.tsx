import { useTranslation } from "react-i18next";

import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { PictureCard } from "../../../components/pictures/PictureCard";
import { PictureBoard, PictureRow } from "./PictureBoard";

type Props = { isNight?: boolean };

/** At night the steps stand alone and larger; before bedtime they are on a titled card. */
export function BedtimeSteps({ isNight = false }: Props) {
  const { t } = useTranslation("child");
  const { bedtimeSteps } = useTabletSettings().schedule;
  const { width, height, isCompact } = useChildLayout();
  const cardSize = Math.max(72, Math.min(isNight ? 132 : 84, width / 5, height / 6));

  if (bedtimeSteps.length === 0) {
    return null;
  }
  const steps = (
    <PictureRow $gap={isCompact ? "sm" : "lg"}>
      {bedtimeSteps.map((step, index) => (
        <PictureCard
          key={step}
          name={step}
          size={cardSize}
          stepNumber={index + 1}
          isNight={isNight}
        />
      ))}
    </PictureRow>
  );
  return isNight ? steps : <PictureBoard title={t("bedtimeSteps.title")}>{steps}</PictureBoard>;
}
