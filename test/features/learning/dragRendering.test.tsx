import { act } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import { createJigsaw, getActivePiece } from "../../../src/features/learning/logic/jigsaw";
import { openPractice } from "./activityHelpers";

const FRAME_COUNT = 30;

function buildPanEvent(offset: number) {
  return {
    x: offset,
    y: 0,
    absoluteX: offset,
    absoluteY: 0,
    translationX: offset,
    translationY: 0,
  };
}

/** Returns the number of React commits between a drag's activation and its last movement. */
async function countDragRenders(gestureTestId: string, onRender: jest.Mock): Promise<number> {
  const gesture = createGestureController(gestureTestId);
  await act(() => gesture.begin(buildPanEvent(0)));
  await act(() => gesture.activate(buildPanEvent(0)));
  onRender.mockClear();
  for (let frameIndex = 1; frameIndex <= FRAME_COUNT; frameIndex += 1) {
    await act(() => gesture.update(buildPanEvent(-frameIndex)));
  }
  return onRender.mock.calls.length;
}

beforeEach(() => jest.spyOn(Math, "random").mockReturnValue(0));
afterEach(() => jest.restoreAllMocks());

test.each([
  ["jigsaw", `jigsaw-piece-${getActivePiece(createJigsaw(6, 0))?.index}`],
  ["dots", "dots-board"],
  ["wordsearch", "word-search-grid"],
] as const)(
  "moving a finger in the %s causes no React render",
  async (practiceType, gestureTestId) => {
    const { onRender } = await openPractice({ practiceType });

    expect(await countDragRenders(gestureTestId, onRender)).toBe(0);
  },
);

test("moving a quiz answer causes no React render", async () => {
  const { lesson, onRender } = await openPractice({ practiceType: "quiz" });
  const { label } = lesson.practiceData.questions[0]!.choices[0]!;

  expect(await countDragRenders(`choice-${label}`, onRender)).toBe(0);
});
