import type { LessonContent } from "../../models/lesson";
import { findLesson } from "./catalogue";

/**
 * Returns one lesson for each topic in `learningEvents`, in order of first occurrence. Topics are
 * unique in the catalogue. Events for lessons that this version does not bundle are omitted.
 */
export function listTopics(learningEvents: readonly { lessonId: string }[]): LessonContent[] {
  const lessonIds = new Set(learningEvents.map(({ lessonId }) => lessonId));
  return [...lessonIds].flatMap((lessonId) => findLesson(lessonId) ?? []);
}
