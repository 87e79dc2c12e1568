import type { LessonContent, PracticeType } from "../../models/lesson";
import { listLessons } from "./catalogue";

export type LessonSelectionOptions = {
  age: number;
  allowedTypes: readonly PracticeType[];
  /** The history of started lessons, oldest first. It may hold repeated and unknown ids. */
  startedLessonIds: readonly string[];
  /** Returns a number in [0, 1), as `Math.random` does. */
  random: () => number;
};

function listSuitableLessons(age: number, allowedTypes: readonly PracticeType[]): LessonContent[] {
  return listLessons().filter(
    ({ minAge, maxAge, practiceType }) =>
      minAge <= age && age <= maxAge && allowedTypes.includes(practiceType),
  );
}

export function hasSuitableLesson(age: number, allowedTypes: readonly PracticeType[]): boolean {
  return listSuitableLessons(age, allowedTypes).length > 0;
}

/**
 * Picks a random suitable lesson that has not been started. Once all have been started it picks the
 * least recently started one, so a lesson returns only after every other suitable lesson.
 * Returns undefined when no lesson suits `age` and `allowedTypes`.
 */
export function selectLesson({
  age,
  allowedTypes,
  startedLessonIds,
  random,
}: LessonSelectionOptions): LessonContent | undefined {
  const suitableLessons = listSuitableLessons(age, allowedTypes);
  const lastStartIndexes = suitableLessons.map(({ id }) => startedLessonIds.lastIndexOf(id));
  // A lesson that was never started has index -1, so those tie for the minimum.
  const oldestIndex = Math.min(...lastStartIndexes);
  const candidates = suitableLessons.filter((_, index) => lastStartIndexes[index] === oldestIndex);
  return candidates[Math.floor(random() * candidates.length)];
}

/** Moves `lessonId` to the end of the history, which therefore holds each id at most once. */
export function recordLessonStart(startedLessonIds: readonly string[], lessonId: string): string[] {
  return [...startedLessonIds.filter((id) => id !== lessonId), lessonId];
}
