import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions } from "react-native";

import { useTransitionDuration } from "../../../src/features/learning/hooks/useTransitionDuration";
import { setWindowSize } from "../../components/renderThemed";
import { runAndRender } from "../../support/renderOnDevice";
import { completeCheckQuestion, completeQuiz, openPractice, pressButton } from "./activityHelpers";

const DEFAULT_WINDOW = Dimensions.get("window");

afterEach(async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
  await runAndRender(() => Dimensions.set({ window: DEFAULT_WINDOW }));
});

test.each([
  [360, 640],
  [640, 360],
  [1180, 820],
])("a lesson can be finished with 200%% text at %i x %i", async (width, height) => {
  await setWindowSize(width, height, 2);
  const { lesson, onClose } = await openPractice({ practiceType: "quiz" });

  await completeQuiz(lesson);
  await completeCheckQuestion(lesson);
  await pressButton("Finish");

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 320],
  [true, 0],
])("with reduced motion %j a puzzle's transition lasts %i ms", async (isReduced, expectedMs) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduced);

  const { result } = await renderHook(() => useTransitionDuration(320));

  expect(result.current).toBe(expectedMs);
});
