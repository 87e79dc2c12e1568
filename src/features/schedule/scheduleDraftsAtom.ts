import { atom, useAtomValue } from "jotai";

import type { ChildSchedule } from "../../core/api/types";

export type ScheduleDraft = {
  /** The saved schedule from which editing started. */
  baseSchedule: ChildSchedule;
  editedSchedule: ChildSchedule;
};

/** Unsaved edits by child id. They outlive the screen, which a child switch or a relock unmounts. */
export const scheduleDraftsAtom = atom<Record<string, ScheduleDraft | undefined>>({});

export function useHasScheduleDraft(childId: string): boolean {
  return useAtomValue(scheduleDraftsAtom)[childId] !== undefined;
}
