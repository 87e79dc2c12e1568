import { useSetAtom } from "jotai";
import { useEffect } from "react";

import type { ChildSchedule } from "../../../core/api/types";
import { hasSameSettings } from "../logic/scheduleChanges";
import { scheduleDraftsAtom } from "../scheduleDraftsAtom";

/** Keeps unsaved edits in `scheduleDraftsAtom`. The returned function removes them. */
export function useStoredDraft(
  childId: string,
  baseSchedule: ChildSchedule,
  editedSchedule: ChildSchedule,
): () => void {
  const setDrafts = useSetAtom(scheduleDraftsAtom);

  useEffect(() => {
    const hasChanges = !hasSameSettings(baseSchedule, editedSchedule);
    const draft = hasChanges ? { baseSchedule, editedSchedule } : undefined;
    setDrafts((drafts) => ({ ...drafts, [childId]: draft }));
  }, [baseSchedule, childId, editedSchedule, setDrafts]);

  return () => setDrafts((drafts) => ({ ...drafts, [childId]: undefined }));
}
