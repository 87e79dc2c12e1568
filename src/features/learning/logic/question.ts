import type { AnswerPictureData, LessonContent } from "../../../models/lesson";

export type Choice = { label: string; picture?: AnswerPictureData };

/** The shape that a quiz question and a lesson's check question share. */
export type Question = {
  question: string;
  choices: Choice[];
  correctIndex: number;
  explanation: string;
};

export function getCheckQuestion(lesson: LessonContent): Question {
  const { question, correctIndex, explanation, choicePictures } = lesson;
  const choices = lesson.choices.map((label, index) => ({
    label,
    picture: choicePictures?.[index],
  }));
  return { question, choices, correctIndex, explanation };
}

/** Returns the question and its choices in screen order, for a child who cannot read them. */
export function listQuestionTexts({ question, choices }: Question): string[] {
  return [question, ...choices.map(({ label }) => label)];
}
