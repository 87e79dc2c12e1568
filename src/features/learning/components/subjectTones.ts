import type { ToneName } from "../../../components/toneTypes";
import type { LessonSubject } from "../../../models/lesson";

export const SUBJECT_TONES: Record<LessonSubject, ToneName> = {
  animals: "warning",
  space: "play",
  nature: "break",
  body: "warning",
  feelings: "play",
  numbers: "break",
  everyday: "play",
};
