import type { MaterialDesignIconsIconName } from "@react-native-vector-icons/material-design-icons";

import type { Point } from "./illustration";

export const PRACTICE_TYPES = ["jigsaw", "dots", "wordsearch", "quiz"] as const;
export type PracticeType = (typeof PRACTICE_TYPES)[number];

export const LESSON_SUBJECTS = [
  "animals",
  "space",
  "nature",
  "body",
  "feelings",
  "numbers",
  "everyday",
] as const;
export type LessonSubject = (typeof LESSON_SUBJECTS)[number];

export type IconName = MaterialDesignIconsIconName;

/** The picture beside an answer, for children who cannot read its label. Colours are #RRGGBB. */
export type AnswerPictureData =
  | { kind: "icon"; icon: IconName; color: string }
  | { kind: "count"; icon: IconName; color: string; count: number }
  | { kind: "swatch"; color: string }
  | { kind: "numeral"; value: number };

export type JigsawPracticeData = { illustrationId: string };

export type DotsPracticeData = {
  illustrationId: string;
  /** The subject's outline in illustration coordinates. The last point joins the first. */
  points: Point[];
};

export type WordSearchPracticeData = {
  /** Upper-case A-Z, most important first. */
  words: string[];
};

export type QuizChoice = { label: string; picture: AnswerPictureData };

export type QuizQuestion = {
  question: string;
  choices: QuizChoice[];
  correctIndex: number;
  explanation: string;
};

export type QuizPracticeData = { questions: QuizQuestion[] };

export type LessonPractice =
  | { practiceType: "jigsaw"; practiceData: JigsawPracticeData }
  | { practiceType: "dots"; practiceData: DotsPracticeData }
  | { practiceType: "wordsearch"; practiceData: WordSearchPracticeData }
  | { practiceType: "quiz"; practiceData: QuizPracticeData };

export type LessonContent = LessonPractice & {
  id: string;
  topic: string;
  subject: LessonSubject;
  /** Shown on the topic chip. */
  icon: IconName;
  /** Inclusive, in years. */
  minAge: number;
  /** Inclusive, in years. */
  maxAge: number;
  tip: string;
  question: string;
  choices: string[];
  /** Parallel to `choices`. Present whenever `minAge` is under 7. */
  choicePictures?: AnswerPictureData[];
  correctIndex: number;
  /** Follows any answer, so it states the fact without saying "yes" or "no". */
  explanation: string;
  wrapUp: string;
  /** Pages that support the lesson's facts. For maintainers; never displayed. */
  sourceUrls: string[];
};
