import { useTranslation } from "react-i18next";

import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { PictureCard } from "../../../components/pictures/PictureCard";
import { PictureBoard, PictureRow } from "./PictureBoard";

type Props = { isNight?: boolean };

/** Before bedtime the steps are on a titled card, where it fits. At night they are larger. */
export function BedtimeSteps({ isNight = false }: Props) {
  const { t } = useTranslation("child");
  const { bedtimeSteps } = useTabletSettings().schedule;
  const { width, height, isCompact, isSmallPhone } = useChildLayout();
  const cardSize = Math.max(72, Math.min(isNight ? 132 : 84, width / 5, height / 6));

  if (bedtimeSteps.length === 0) {
    return null;
  }
  const cards = bedtimeSteps.map((step, index) => (
    <PictureCard key={step} name={step} size={cardSize} stepNumber={index + 1} isNight={isNight} />
  ));
  return isNight || isSmallPhone ? (
    <PictureRow $gap={isCompact ? "sm" : "lg"}>{cards}</PictureRow>
  ) : (
    <PictureBoard title={t("bedtimeSteps.title")}>{cards}</PictureBoard>
  );
}
