import { fireEvent, screen } from "@testing-library/react-native";

import { fitIllustration } from "../../../src/features/learning/logic/geometry";
import {
  BOARD_PADDING,
  continueToWrapUp,
  dragThrough,
  openPractice,
  PLAY_AREA,
  pressButton,
} from "./activityHelpers";

test("is played to the wrap-up by tapping", async () => {
  const { lesson } = await openPractice({ practiceType: "dots", age: 3 });

  for (const index of [...lesson.practiceData.points.keys(), 0]) {
    await pressButton(`Dot ${index + 1}`);
  }
  await continueToWrapUp(lesson);

  expect(screen.getByText(lesson.wrapUp)).toBeOnTheScreen();
});

test("one stroke around the outline completes the picture", async () => {
  const { lesson } = await openPractice({ practiceType: "dots" });
  const scale = fitIllustration(PLAY_AREA, BOARD_PADDING).width / 400;
  const [start, ...points] = lesson.practiceData.points.map(({ x, y }) => ({
    x: BOARD_PADDING + x * scale,
    y: BOARD_PADDING + y * scale,
  }));

  await dragThrough("dots-board", [start!, ...points, start!]);

  expect(screen.getByText(/You joined all the dots/)).toBeOnTheScreen();
});

test("a stray tap and a stray stroke lead to a hint", async () => {
  await openPractice({ practiceType: "dots" });

  await fireEvent.press(screen.getByTestId("dots-background", { includeHiddenElements: true }));
  await dragThrough("dots-board", [
    { x: -100, y: 0 },
    { x: -100, y: 50 },
  ]);

  expect(screen.getByText("Number 1 is in the yellow circle.")).toBeOnTheScreen();
});

test("asking for help twice joins the next dot", async () => {
  await openPractice({ practiceType: "dots" });

  await pressButton("Help me");
  await pressButton("Help me");

  expect(screen.getByRole("button", { name: "Dot 2" })).toBeOnTheScreen();
});
