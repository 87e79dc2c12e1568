import {
  createDots,
  type DotsAction,
  getNextDotIndex,
  isOutlineClosed,
  reduceDots,
} from "../../../../src/features/learning/logic/dots";

function playTriangle(actions: DotsAction[]) {
  return actions.reduce(reduceDots, createDots(3));
}

function visitDots(...visitIndexes: number[]): DotsAction[] {
  return visitIndexes.map((visitIndex) => ({ type: "visitDot", visitIndex }));
}

test("the last dot is followed by the first", () => {
  const state = playTriangle(visitDots(0, 1, 2));

  expect(getNextDotIndex(state)).toBe(0);
  expect(isOutlineClosed(state)).toBe(false);
});

test("a visit that is reported twice advances once", () => {
  expect(playTriangle(visitDots(0, 0)).visitCount).toBe(1);
});

test("a miss after the outline is closed is ignored", () => {
  expect(playTriangle([...visitDots(0, 1, 2, 3), { type: "miss" }]).lastResult).toBe("correct");
});

test("a child who only misses still finishes the picture", () => {
  expect(isOutlineClosed(playTriangle(Array(20).fill({ type: "miss" })))).toBe(true);
});
