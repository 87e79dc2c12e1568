import type { ToneName } from "../../../components/toneTypes";
import type { LessonSubject } from "../../../models/lesson";

export const SUBJECT_TONES: Record<LessonSubject, ToneName> = {
  animals: "break",
  space: "play",
  nature: "break",
  body: "play",
  feelings: "warning",
  numbers: "warning",
  everyday: "play",
};
