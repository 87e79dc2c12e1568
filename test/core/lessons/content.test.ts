import { readdirSync } from "node:fs";
import { basename, join } from "node:path";

import { getIllustration, listLessons } from "../../../src/core/lessons";
import type { Point } from "../../../src/models/illustration";
import { LESSON_SUBJECTS, PRACTICE_TYPES } from "../../../src/models/lesson";
import { illustrationSchema, lessonSchema } from "./schemas";

const AGES = [3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const lessons = listLessons();
const dotsLessons = lessons.filter((lesson) => lesson.practiceType === "dots");
const quizLessons = lessons.filter((lesson) => lesson.practiceType === "quiz");
const wordSearchLessons = lessons.filter((lesson) => lesson.practiceType === "wordsearch");
const illustrationIds = lessons.flatMap(({ practiceData }) =>
  "illustrationId" in practiceData ? [practiceData.illustrationId] : [],
);

function listAssetIds(directoryName: string): string[] {
  return readdirSync(join(__dirname, "../../../assets", directoryName))
    .map((fileName) => basename(fileName, ".json"))
    .sort();
}

function listLessonsForAge(age: number) {
  return lessons.filter(({ minAge, maxAge }) => minAge <= age && age <= maxAge);
}

function getMinimumDistance(points: Point[]): number {
  return Math.min(
    ...points.flatMap((first, index) =>
      points.slice(index + 1).map((second) => Math.hypot(first.x - second.x, first.y - second.y)),
    ),
  );
}

describe("bundled files", () => {
  it("lists every lesson file once, under its file name", () => {
    expect(lessons.map(({ id }) => id).sort()).toEqual(listAssetIds("lessons"));
  });

  it("uses every illustration file in exactly one lesson", () => {
    expect([...illustrationIds].sort()).toEqual(listAssetIds("illustrations"));
  });

  it.each(lessons)("lesson $id matches the schema", (lesson) => {
    expect(lessonSchema.validate(lesson).error?.message).toBeUndefined();
  });

  it.each(illustrationIds)("illustration %s matches the schema", (id) => {
    expect(illustrationSchema.validate(getIllustration(id)).error?.message).toBeUndefined();
  });

  it.each([
    ["an icon that the font lacks", { icon: "octopus-wearing-a-hat" }],
    ["a correctIndex past the last choice", { correctIndex: 3 }],
    ["a word search for age 5", { minAge: 5 }],
    ["missing choicePictures for age 6", { minAge: 6, choicePictures: undefined }],
    ["practiceData of another type", { practiceType: "quiz" }],
  ])("the lesson schema rejects %s", (_, overrides) => {
    expect(lessonSchema.validate({ ...wordSearchLessons[0], ...overrides }).error).toBeDefined();
  });
});

describe("practice data", () => {
  it.each(dotsLessons)("$id keeps its dots at least 36 units apart", ({ practiceData }) => {
    expect(getMinimumDistance(practiceData.points)).toBeGreaterThanOrEqual(36);
  });

  it.each(wordSearchLessons)("$id has five words for a 6x6 grid", ({ practiceData }) => {
    expect(practiceData.words.filter((word) => word.length <= 6).length).toBeGreaterThanOrEqual(5);
  });

  it.each(quizLessons)("$id varies the position of its answers", ({ practiceData }) => {
    const correctIndexes = new Set(practiceData.questions.map(({ correctIndex }) => correctIndex));

    expect(correctIndexes.size).toBeGreaterThan(1);
  });
});

describe("coverage", () => {
  it("has at least 60 lessons", () => {
    expect(lessons.length).toBeGreaterThanOrEqual(60);
  });

  it("gives every lesson its own topic", () => {
    expect(new Set(lessons.map(({ topic }) => topic)).size).toBe(lessons.length);
  });

  it.each(PRACTICE_TYPES)("has at least 12 %s lessons", (type) => {
    const lessonCount = lessons.filter(({ practiceType }) => practiceType === type).length;

    expect(lessonCount).toBeGreaterThanOrEqual(12);
  });

  it.each(AGES)("has at least 20 lessons for age %i", (age) => {
    expect(listLessonsForAge(age).length).toBeGreaterThanOrEqual(20);
  });

  it.each(AGES)("covers every subject for age %i", (age) => {
    const subjects = new Set(listLessonsForAge(age).map(({ subject }) => subject));

    expect(subjects).toEqual(new Set(LESSON_SUBJECTS));
  });

  it.each(
    AGES.flatMap((age) => PRACTICE_TYPES.map((type) => ({ age, type }))).filter(
      ({ age, type }) => type !== "wordsearch" || age >= 6,
    ),
  )("has at least 4 $type lessons for age $age", ({ age, type }) => {
    const lessonCount = listLessonsForAge(age).filter(
      ({ practiceType }) => practiceType === type,
    ).length;

    expect(lessonCount).toBeGreaterThanOrEqual(4);
  });

  it.each([0, 1, 2])("has the answer at index %i in over a quarter of check questions", (index) => {
    const lessonCount = lessons.filter(({ correctIndex }) => correctIndex === index).length;

    expect(lessonCount).toBeGreaterThan(lessons.length / 4);
  });
});
