import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";

import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { logError } from "../../../core/async/logError";
import { recordLessonStart, selectLesson } from "../../../core/lessons";
import type { LessonContent } from "../../../models/lesson";
import { lessonHistoryAtom } from "../lessonHistoryAtom";
import { useIsLearningAvailable } from "./useIsLearningAvailable";

type LessonSelection = { lesson: LessonContent; age: number; updatedHistory: string[] };

/**
 * Selects a lesson on mount and adds it to the history. Later changes to the settings or the
 * membership do not affect it. Returns null when learning is unavailable.
 */
export function useSelectedLesson(startedLessonIds: string[]): LessonSelection | null {
  const { child, schedule } = useTabletSettings();
  const isAvailable = useIsLearningAvailable();
  const saveHistory = useSetAtom(lessonHistoryAtom);
  const [selection] = useState((): LessonSelection | null => {
    const { age } = child;
    const allowedTypes = schedule.activityTypes;
    const lesson = selectLesson({ age, allowedTypes, startedLessonIds, random: Math.random });
    if (!isAvailable || !lesson) return null;
    return { lesson, age, updatedHistory: recordLessonStart(startedLessonIds, lesson.id) };
  });

  useEffect(() => {
    if (selection) saveHistory(selection.updatedHistory).catch(logError);
  }, [selection, saveHistory]);

  return selection;
}
