import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { NumberStepper } from "../../../components/forms/NumberStepper";
import { Notice } from "../../../components/Notice";
import type { ChildSchedule } from "../../../core/api/types";
import { isRhythmValid, MINUTE_LIMITS, type Rhythm } from "../logic/scheduleSchema";
import { RhythmBar } from "./RhythmBar";

type Props = {
  /** The rhythm in force. With it, the card says when a change applies. */
  savedRhythm?: Rhythm;
};

const STEPPERS = [
  { name: "playMinutes", icon: "gamepad-variant", step: 5 },
  { name: "headsUpMinutes", icon: "bell-ring-outline", step: 1 },
  { name: "breakMinutes", icon: "leaf", step: 1 },
] as const;

export function RhythmCard({ savedRhythm }: Props) {
  const { t } = useTranslation("schedule");
  const { values } = useFormikContext<ChildSchedule>();
  const { playMinutes, headsUpMinutes, breakMinutes } = savedRhythm ?? values;
  const isPlayChanged =
    values.playMinutes !== playMinutes || values.headsUpMinutes !== headsUpMinutes;
  const changeNotes = [
    isPlayChanged && t("rhythm.playChange"),
    values.breakMinutes !== breakMinutes && t("rhythm.breakChange"),
  ].filter(Boolean);

  return (
    <Card title={t("rhythm.title")}>
      <RhythmBar rhythm={values} />
      {STEPPERS.map((stepper) => (
        <NumberStepper
          key={stepper.name}
          {...stepper}
          {...MINUTE_LIMITS[stepper.name]}
          label={t(`fields.${stepper.name}`)}
          unit={t("rhythm.unit")}
        />
      ))}
      {changeNotes.length > 0 && isRhythmValid(values) && (
        <Notice icon="clock-outline" message={changeNotes.join(" ")} />
      )}
    </Card>
  );
}
