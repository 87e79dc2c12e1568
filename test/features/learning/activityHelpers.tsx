import { fireEvent, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { listLessons } from "../../../src/core/lessons";
import { ActivityScreen } from "../../../src/features/learning";
import { getBoardPadding } from "../../../src/features/learning/logic/geometry";
import type { Point } from "../../../src/models/illustration";
import type { LessonContent, PracticeType } from "../../../src/models/lesson";
import { CHILD_ID, MINUTE_MS } from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { startChildTablet, type TabletOptions, type TestDevice } from "../../support/TestDevice";

export const PLAY_AREA = { x: 0, y: 0, width: 1000, height: 600 };
export const BOARD_PADDING = getBoardPadding(PLAY_AREA);

type PracticeOptions<Type> = TabletOptions & { practiceType: Type; age?: number };

/** A tablet at the start of a 5-minute break that allows only `practiceType`. */
export async function startBreak({
  practiceType,
  age = 6,
  ...options
}: PracticeOptions<PracticeType>): Promise<TestDevice> {
  const device = await startChildTablet({
    schedule: { activityTypes: [practiceType], ...options.schedule },
    config: { child: { id: CHILD_ID, nickname: "Mia", age }, ...options.config },
  });
  await device.advance(30 * MINUTE_MS);
  return device;
}

export function getDisplayedLesson(): LessonContent {
  const lesson = listLessons().find(({ topic }) => screen.queryByText(topic));
  if (!lesson) throw new Error("No lesson topic is on the screen");
  return lesson;
}

export async function openActivity<Type extends PracticeType>(options: PracticeOptions<Type>) {
  const device = await startBreak(options);
  const onClose = jest.fn();
  const onRender = jest.fn();
  await renderOnDevice(
    device,
    <Profiler id="activity" onRender={onRender}>
      <ActivityScreen onClose={onClose} />
    </Profiler>,
  );
  const lesson = getDisplayedLesson() as LessonContent & { practiceType: Type };
  return { device, onClose, onRender, lesson };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole("button", { name }));
  await runAndRender(() => undefined);
}

export function listButtonLabels(name: RegExp): string[] {
  return screen
    .getAllByRole("button", { name })
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
}

/** Opens a lesson at its practice step and lays out the play area of its puzzle. */
export async function openPractice<Type extends PracticeType>(options: PracticeOptions<Type>) {
  const activity = await openActivity(options);
  await pressButton("Next");
  for (const area of screen.queryAllByTestId("play-area")) {
    await fireEvent(area, "layout", { nativeEvent: { layout: PLAY_AREA } });
  }
  return activity;
}

/** Drags through `points`, which are in the coordinates of the gesture's view. */
export async function dragThrough(
  gestureTestId: string,
  points: [Point, ...Point[]],
): Promise<void> {
  const [start] = points;
  const events = points.map(({ x, y }) => ({
    x,
    y,
    absoluteX: x,
    absoluteY: y,
    translationX: x - start.x,
    translationY: y - start.y,
  }));
  await runAndRender(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { ...events[0], state: State.BEGAN },
      ...events.map((event) => ({ ...event, state: State.ACTIVE })),
      { ...events.at(-1), state: State.END },
    ]),
  );
}

/** Plays a quiz from its first question up to the lesson's check question. */
export async function completeQuiz(
  lesson: LessonContent & { practiceType: "quiz" },
): Promise<void> {
  for (const { choices, correctIndex } of lesson.practiceData.questions) {
    await pressButton(choices[correctIndex]!.label);
    await pressButton("Next");
  }
}

/** Answers the check question correctly and continues to the wrap-up. */
export async function completeCheckQuestion(lesson: LessonContent): Promise<void> {
  await pressButton(lesson.choices[lesson.correctIndex]!);
  await pressButton("Next");
}

/** Continues from a solved puzzle, through the check question, to the wrap-up. */
export async function continueToWrapUp(lesson: LessonContent): Promise<void> {
  await pressButton("Next");
  await completeCheckQuestion(lesson);
}
