import { FormikProvider } from "formik";

import { Button } from "../../../components/Button";
import { Column } from "../../../components/Stack";
import type { ChildSchedule } from "../../../core/api/types";
import { useScheduleForm } from "../hooks/useScheduleForm";
import { BedtimeCard } from "./BedtimeCard";
import { LearningGroup } from "./LearningGroup";
import { RhythmCard } from "./RhythmCard";
import { SaveErrorMessage } from "./SaveErrorMessage";

type Props = {
  initialSchedule: ChildSchedule;
  age: number;
  submitLabel: string;
  /** Receives only valid schedules. The form shows a rejection and keeps its values. */
  onSubmit: (schedule: ChildSchedule) => void | Promise<unknown>;
  /** Explains that learning needs a membership. The settings stay editable. */
  isLearningLocked?: boolean;
};

/** The essential settings with their submit button, as the content of a `Page`. */
export function ScheduleForm({ submitLabel, isLearningLocked = false, ...formOptions }: Props) {
  const form = useScheduleForm(formOptions);

  return (
    <FormikProvider value={form}>
      <Column>
        <RhythmCard />
        <BedtimeCard />
        <LearningGroup age={formOptions.age} isLearningLocked={isLearningLocked} />
        <SaveErrorMessage />
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
      </Column>
    </FormikProvider>
  );
}
