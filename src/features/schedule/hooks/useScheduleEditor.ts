import type { FormikProps } from "formik";
import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { useSaveSchedule } from "../../../atoms/queries/schedule";
import { hasErrorCode } from "../../../core/api/ApiError";
import type { ChildSchedule } from "../../../core/api/types";
import { applyDraft, hasSameSettings } from "../logic/scheduleChanges";
import { type ScheduleDraft, scheduleDraftsAtom } from "../scheduleDraftsAtom";
import { useScheduleForm } from "./useScheduleForm";
import { useStoredDraft } from "./useStoredDraft";

type Options = {
  /** Must not change while the caller is mounted. */
  childId: string;
  age: number;
  savedSchedule: ChildSchedule;
  onSaved: () => void;
};

export type ScheduleEditorState = {
  form: FormikProps<ChildSchedule>;
  baseSchedule: ChildSchedule;
  hasChanges: boolean;
  /** True after a save was rejected because another device saved first. */
  hasConflict: boolean;
  discardChanges: () => void;
  /** Applies the rejected edits to the newer schedule, without saving. */
  restoreRejectedChanges: () => void;
};

/** The form follows `savedSchedule` only while it has no unsaved changes. */
export function useScheduleEditor({
  childId,
  age,
  savedSchedule,
  onSaved,
}: Options): ScheduleEditorState {
  const saveSchedule = useSaveSchedule(childId);
  const drafts = useAtomValue(scheduleDraftsAtom);
  const [baseSchedule, setBaseSchedule] = useState(drafts[childId]?.baseSchedule ?? savedSchedule);
  const [rejectedDraft, setRejectedDraft] = useState<ScheduleDraft | null>(null);
  const form = useScheduleForm({
    age,
    initialSchedule: drafts[childId]?.editedSchedule ?? savedSchedule,
    onSubmit: submitSchedule,
  });
  const { values, resetForm } = form;
  const hasChanges = !hasSameSettings(baseSchedule, values);
  useStoredDraft(childId, baseSchedule, values);

  useEffect(() => {
    if (!hasChanges && baseSchedule !== savedSchedule) {
      setBaseSchedule(savedSchedule);
      resetForm({ values: savedSchedule });
    }
  }, [baseSchedule, hasChanges, resetForm, savedSchedule]);

  function discardChanges() {
    resetForm({ values: baseSchedule });
  }

  function rejectChanges(editedSchedule: ChildSchedule) {
    setRejectedDraft({ baseSchedule, editedSchedule });
    discardChanges();
  }

  async function submitSchedule(schedule: ChildSchedule) {
    // Settings are compared, not revisions: uploading the tablet's own save raises the revision.
    const isSuperseded = [baseSchedule, schedule].every(
      (candidate) => !hasSameSettings(candidate, savedSchedule),
    );
    if (isSuperseded) {
      rejectChanges(schedule);
      return;
    }
    try {
      if (hasChanges) {
        await saveSchedule.mutateAsync({ ...schedule, revision: savedSchedule.revision });
      }
    } catch (error) {
      if (!hasErrorCode(error, "revisionConflict")) {
        throw error;
      }
      rejectChanges(schedule);
      return;
    }
    setRejectedDraft(null);
    setBaseSchedule(schedule);
    onSaved();
  }

  function restoreRejectedChanges() {
    form.setValues(rejectedDraft ? applyDraft(values, rejectedDraft) : values);
    setRejectedDraft(null);
  }

  return {
    form,
    baseSchedule,
    hasChanges,
    hasConflict: rejectedDraft !== null,
    discardChanges,
    restoreRejectedChanges,
  };
}
