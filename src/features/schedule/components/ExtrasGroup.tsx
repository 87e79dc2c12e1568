import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import { getComfortSettings } from "../../../atoms/tabletAtoms";
import { SwitchField } from "../../../components/forms/SwitchField";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import type { ChildSchedule } from "../../../core/api/types";

type Props = {
  nickname: string;
  age: number;
  onOpenNextActivities: () => void;
  onOpenComfort: () => void;
};

const COMFORT_FIELD_NAMES = [
  "stillRobotOn",
  "plainSceneOn",
  "digitsHidden",
  "slowSpeechOn",
  "quietLookOn",
] as const;

const SUMMARY_SEPARATOR = " · ";

export function ExtrasGroup({ nickname, age, onOpenNextActivities, onOpenComfort }: Props) {
  const { t } = useTranslation("schedule");
  const { values } = useFormikContext<ChildSchedule>();
  const cardCount = values.nextActivityCards.length;
  const stepCount = values.bedtimeSteps.length;
  const picturesSummary = [
    cardCount > 0 && t("next.cardCount", { count: cardCount }),
    stepCount > 0 && t("next.stepCount", { count: stepCount }),
  ]
    .filter(Boolean)
    .join(SUMMARY_SEPARATOR);
  const comfortValues = { ...values, quietLookOn: getComfortSettings(values, age).isQuietLook };
  const comfortSummary = COMFORT_FIELD_NAMES.filter((fieldName) => comfortValues[fieldName])
    .map((fieldName) => t(`comfort.${fieldName}`))
    .join(SUMMARY_SEPARATOR);

  return (
    <ListGroup title={t("extras.title", { name: nickname })}>
      <ListRow
        icon="cards-outline"
        tone="warning"
        title={t("next.title")}
        description={picturesSummary || t("next.emptySummary")}
        onPress={onOpenNextActivities}
      />
      <ListRow
        icon="feather"
        tone="break"
        title={t("comfort.title")}
        description={comfortSummary || t("comfort.emptySummary")}
        onPress={onOpenComfort}
      />
      <SwitchField
        name="timeRequestsOn"
        icon="hand-back-right-outline"
        title={t("extras.timeRequests")}
        description={t("extras.timeRequestsHint", { name: nickname })}
      />
    </ListGroup>
  );
}
