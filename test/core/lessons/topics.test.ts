import { listTopics } from "../../../src/core/lessons";

function listTopicNames(...lessonIds: string[]): string[] {
  return listTopics(lessonIds.map((lessonId) => ({ lessonId }))).map(({ topic }) => topic);
}

it("lists each topic once, in order of first occurrence", () => {
  expect(listTopicNames("stars", "owls", "stars")).toEqual(["Stars", "Owls"]);
});

it("omits a lesson that this version does not bundle", () => {
  expect(listTopicNames("unknown", "owls")).toEqual(["Owls"]);
});

it("lists nothing without events", () => {
  expect(listTopicNames()).toEqual([]);
});
