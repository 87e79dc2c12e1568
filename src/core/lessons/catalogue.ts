import type { IllustrationData } from "../../models/illustration";
import type { LessonContent } from "../../models/lesson";
import { illustrationFiles } from "./illustrationFiles";
import { lessonFiles } from "./lessonFiles";

// TypeScript widens the string literals of a JSON module. The schema tests justify these casts.
const lessons = lessonFiles as readonly LessonContent[];
const illustrations = illustrationFiles as readonly IllustrationData[];

export function listLessons(): readonly LessonContent[] {
  return lessons;
}

/** Returns undefined for an id that this version of the app does not bundle. */
export function findLesson(lessonId: string): LessonContent | undefined {
  return lessons.find(({ id }) => id === lessonId);
}

export function getIllustration(illustrationId: string): IllustrationData {
  const illustration = illustrations.find(({ id }) => id === illustrationId);
  if (!illustration) {
    throw new Error(`illustrationId "${illustrationId}" is not in the catalogue`);
  }
  return illustration;
}
