import fc from "fast-check";

import {
  hasSuitableLesson,
  listLessons,
  recordLessonStart,
  selectLesson,
} from "../../../src/core/lessons";
import { PRACTICE_TYPES, type PracticeType } from "../../../src/models/lesson";

type Scenario = { age: number; allowedTypes: PracticeType[]; randomValue: number };

const scenarios = fc
  .record({
    age: fc.integer({ min: 3, max: 12 }),
    allowedTypes: fc.subarray([...PRACTICE_TYPES], { minLength: 1 }),
    randomValue: fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
  })
  .filter(({ age, allowedTypes }) => hasSuitableLesson(age, allowedTypes));

function listExpectedIds({ age, allowedTypes }: Scenario): string[] {
  return listLessons()
    .filter(({ minAge, maxAge }) => minAge <= age && age <= maxAge)
    .filter(({ practiceType }) => allowedTypes.includes(practiceType))
    .map(({ id }) => id)
    .sort();
}

function startLessons(scenario: Scenario, lessonCount: number, history: string[] = []): string[] {
  let startedLessonIds = history;
  return Array.from({ length: lessonCount }, () => {
    const { id } = selectLesson({
      ...scenario,
      startedLessonIds,
      random: () => scenario.randomValue,
    })!;
    startedLessonIds = recordLessonStart(startedLessonIds, id);
    return id;
  });
}

function assertForScenarios(assertion: (scenario: Scenario) => void): void {
  fc.assert(fc.property(scenarios, assertion), { seed: 1 });
}

describe("selectLesson", () => {
  it("offers every suitable lesson, and no other, before repeating one", () => {
    assertForScenarios((scenario) => {
      const expectedIds = listExpectedIds(scenario);

      expect(startLessons(scenario, expectedIds.length).sort()).toEqual(expectedIds);
    });
  });

  it("repeats a lesson only after all the others, across cycles too", () => {
    assertForScenarios((scenario) => {
      const cycleLength = listExpectedIds(scenario).length;

      const lessonIds = startLessons(scenario, cycleLength * 3);

      expect(lessonIds.slice(cycleLength)).toEqual(lessonIds.slice(0, -cycleLength));
    });
  });

  it("chooses among unstarted lessons with the random source", () => {
    const scenario: Scenario = { age: 4, allowedTypes: ["jigsaw"], randomValue: 0 };

    expect(startLessons(scenario, 1)).not.toEqual(
      startLessons({ ...scenario, randomValue: 0.99 }, 1),
    );
  });

  it("prefers the lessons of a newly allowed type to a repeat", () => {
    const scenario: Scenario = { age: 4, allowedTypes: ["jigsaw"], randomValue: 0.5 };
    const history = listExpectedIds(scenario);

    const [lessonId] = startLessons({ ...scenario, allowedTypes: ["jigsaw", "dots"] }, 1, history);

    expect(history).not.toContain(lessonId);
  });

  it("ignores unknown ids in the history", () => {
    const scenario: Scenario = { age: 8, allowedTypes: ["quiz"], randomValue: 0.5 };

    expect(startLessons(scenario, 3, ["unknown"])).toEqual(startLessons(scenario, 3));
  });

  it("selects nothing when no allowed type suits the age", () => {
    expect(
      selectLesson({ age: 5, allowedTypes: ["wordsearch"], startedLessonIds: [], random: () => 0 }),
    ).toBeUndefined();
  });
});

describe("hasSuitableLesson", () => {
  it.each<[number, PracticeType[], boolean]>([
    [5, ["wordsearch"], false],
    [6, ["wordsearch"], true],
    [5, ["wordsearch", "dots"], true],
    [8, [], false],
  ])("for age %i and types %j is %s", (age, allowedTypes, expected) => {
    expect(hasSuitableLesson(age, allowedTypes)).toBe(expected);
  });
});

describe("recordLessonStart", () => {
  it("moves a repeated id to the end of the history", () => {
    expect(recordLessonStart(["owls", "stars"], "owls")).toEqual(["stars", "owls"]);
  });
});
