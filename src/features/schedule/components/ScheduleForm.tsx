import { FormikProvider } from "formik";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { Button } from "../../../components/Button";
import type { ChildSchedule } from "../../../core/api/types";
import { useScheduleForm } from "../hooks/useScheduleForm";
import { useStoredDraft } from "../hooks/useStoredDraft";
import { applyDraft } from "../logic/scheduleChanges";
import { scheduleDraftsAtom } from "../scheduleDraftsAtom";
import { BedtimeCard } from "./BedtimeCard";
import { LearningGroup } from "./LearningGroup";
import { RhythmCard } from "./RhythmCard";
import { SaveErrorMessage } from "./SaveErrorMessage";

type Props = {
  childId: string;
  savedSchedule: ChildSchedule;
  age: number;
  submitLabel: string;
  /** Receives only valid schedules. The form shows a rejection and keeps its values. */
  onSubmit: (schedule: ChildSchedule) => void | Promise<unknown>;
  /** Explains that learning needs a membership. The settings stay editable. */
  isLearningLocked?: boolean;
  /** Places the form's parts in a `Page`. */
  renderPage: (pageProps: {
    children: ReactNode;
    secondaryColumn: ReactNode;
    footer: ReactNode;
  }) => ReactNode;
};

/** The essential settings. Unsaved edits are restored when it mounts again. */
export function ScheduleForm(props: Props) {
  const { childId, savedSchedule, age, submitLabel, onSubmit, isLearningLocked = false } = props;
  const draft = useAtomValue(scheduleDraftsAtom)[childId];
  const form = useScheduleForm({
    age,
    initialSchedule: draft ? applyDraft(savedSchedule, draft) : savedSchedule,
    onSubmit: submitSchedule,
  });
  const clearDraft = useStoredDraft(childId, savedSchedule, form.values);

  async function submitSchedule(schedule: ChildSchedule) {
    await onSubmit({ ...schedule, revision: savedSchedule.revision });
    clearDraft();
  }

  return (
    <FormikProvider value={form}>
      {props.renderPage({
        children: (
          <>
            <RhythmCard />
            <BedtimeCard />
          </>
        ),
        secondaryColumn: <LearningGroup age={age} isLearningLocked={isLearningLocked} />,
        footer: (
          <>
            <SaveErrorMessage />
            <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
          </>
        ),
      })}
    </FormikProvider>
  );
}
