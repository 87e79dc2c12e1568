import { renderHook, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { QuestionBoard } from "../../../src/features/learning/components/question/QuestionBoard";
import { useTransitionDuration } from "../../../src/features/learning/hooks/useTransitionDuration";
import type { Question } from "../../../src/features/learning/logic/question";
import { countAnimatedViews } from "../../components/countAnimatedViews";
import { renderThemed, setWindowSize } from "../../components/renderThemed";
import { runAndRender } from "../../support/renderOnDevice";
import {
  completeCheckQuestion,
  completeQuiz,
  openActivity,
  openPractice,
  pressButton,
} from "./activityHelpers";

const DEFAULT_WINDOW = Dimensions.get("window");

const COLOR_QUESTION: Question = {
  question: "Which colour is grass?",
  choices: ["Purple", "Green", "Orange"].map((label) => ({
    label,
    picture: { kind: "swatch", color: label.toLowerCase() },
  })),
  correctIndex: 1,
  explanation: "Grass is green.",
};

function setMotionReduced(isReduced: boolean): void {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduced);
}

afterEach(async () => {
  setMotionReduced(false);
  await runAndRender(() => Dimensions.set({ window: DEFAULT_WINDOW }));
});

describe("large text", () => {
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
    [1, "column"],
    [2, "row"],
  ] as const)(
    "at a font scale of %d an answer's picture and label form a %s",
    async (fontScale, flexDirection) => {
      await setWindowSize(360, 640, fontScale);

      await renderThemed(
        <GestureHandlerRootView>
          <QuestionBoard question={COLOR_QUESTION} isRevealed={false} onSelect={jest.fn()} />
        </GestureHandlerRootView>,
      );

      expect(screen.getByRole("button", { name: "Purple" })).toHaveStyle({ flexDirection });
    },
  );

  test.each([
    [1, "row"],
    [2, "column"],
  ] as const)(
    "at a font scale of %d the tip's picture and text form a %s",
    async (fontScale, flexDirection) => {
      await setWindowSize(1180, 820, fontScale);

      const { lesson } = await openActivity({ practiceType: "quiz" });

      expect(screen.getByText(lesson.tip).parent?.parent).toHaveStyle({ flexDirection });
    },
  );

  test.each([
    [1, 1],
    [2, 0],
  ])("at a font scale of %d the header has %d wrap-up labels", async (fontScale, expectedCount) => {
    await setWindowSize(1180, 820, fontScale);

    await openActivity({ practiceType: "quiz" });

    expect(screen.queryAllByText("Wrap-up")).toHaveLength(expectedCount);
  });
});

describe("reduced motion", () => {
  test.each([
    [false, true],
    [true, false],
  ])("with isReduced %j the lesson's robot has isAnimated %j", async (isReduced, expected) => {
    setMotionReduced(isReduced);

    await openActivity({ practiceType: "jigsaw" });

    expect(countAnimatedViews(screen.getByRole("img", { name: /^Pim/ })) > 0).toBe(expected);
  });

  test.each([
    [false, 320],
    [true, 0],
  ])("with isReduced %j a puzzle's transition lasts %i ms", async (isReduced, expectedMs) => {
    setMotionReduced(isReduced);

    const { result } = await renderHook(() => useTransitionDuration(320));

    expect(result.current).toBe(expectedMs);
  });
});
