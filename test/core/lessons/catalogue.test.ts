import { findLesson, getIllustration } from "../../../src/core/lessons";

it("finds a lesson by id", () => {
  expect(findLesson("sea-turtles")?.topic).toBe("Sea turtles");
});

it("finds no lesson for an unknown id", () => {
  expect(findLesson("unknown")).toBeUndefined();
});

it("names an unknown illustration id in its error", () => {
  expect(() => getIllustration("unknown")).toThrow('illustrationId "unknown"');
});
