import { screen } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";

import { recentEventsAtom } from "../../../src/core/tablet/EventLog";
import { ActivityScreen } from "../../../src/features/learning";
import type { LessonContent } from "../../../src/models/lesson";
import { ChildNavigator } from "../../../src/navigation/ChildNavigator";
import { setWindowSize } from "../../components/renderThemed";
import { EXPIRED_TRIAL, MINUTE_MS } from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { stubHardwareBack } from "../../support/stubHardwareBack";
import type { TestDevice } from "../../support/TestDevice";
import {
  completeCheckQuestion,
  completeQuiz,
  getDisplayedLesson,
  openActivity,
  openPractice,
  pressButton,
  startBreak,
} from "./activityHelpers";

const DEFAULT_WINDOW = Dimensions.get("window");

function listLearningEvents(device: TestDevice) {
  return device.read(recentEventsAtom).learningEvents;
}

function getWrongChoice({ choices, correctIndex }: LessonContent): string {
  return choices[(correctIndex + 1) % choices.length]!;
}

async function openCheckQuestion() {
  const activity = await openPractice({ practiceType: "quiz" });
  await completeQuiz(activity.lesson);
  return activity;
}

async function openFromBreak(): Promise<TestDevice> {
  const device = await startBreak({ practiceType: "quiz" });
  await renderOnDevice(device, <ChildNavigator />);
  await pressButton("Learn something");
  return device;
}

afterEach(() => jest.restoreAllMocks());

describe("finishing", () => {
  test("saves exactly one learning event and closes", async () => {
    const { device, lesson, onClose } = await openCheckQuestion();

    await completeCheckQuestion(lesson);
    await pressButton("Finish");

    expect(listLearningEvents(device)).toMatchObject([{ lessonId: lesson.id, correct: true }]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("a wrong answer gets the explanation", async () => {
    const { lesson } = await openCheckQuestion();

    await pressButton(getWrongChoice(lesson));

    expect(screen.getByText(lesson.explanation)).toBeOnTheScreen();
  });

  test("a wrong answer still counts as learning", async () => {
    const { device, lesson } = await openCheckQuestion();

    await pressButton(getWrongChoice(lesson));
    await pressButton("Next");

    expect(listLearningEvents(device)).toMatchObject([{ lessonId: lesson.id, correct: false }]);
  });

  test("a lesson finished offline is uploaded on reconnecting", async () => {
    const { device, lesson } = await openCheckQuestion();
    await runAndRender(() => device.setOnline(false));
    await completeCheckQuestion(lesson);

    await runAndRender(() => device.setOnline(true));

    expect(device.server.listRequests("POST /tablet/report").at(-1)?.body).toMatchObject({
      learningEvents: [{ lessonId: lesson.id }],
    });
  });

  test("is possible after the break's countdown has ended", async () => {
    const { device, lesson } = await openCheckQuestion();

    await runAndRender(() => device.advance(6 * MINUTE_MS));
    await completeCheckQuestion(lesson);

    expect(screen.getByLabelText("The break has finished")).toBeOnTheScreen();
    expect(listLearningEvents(device)).toHaveLength(1);
  });

  test("is possible after the membership has lapsed", async () => {
    const { device, lesson } = await openCheckQuestion();
    device.server.updateConfig({ membership: EXPIRED_TRIAL });

    await runAndRender(() => device.services.tablet.synchronise());
    await completeCheckQuestion(lesson);

    expect(screen.getByText(lesson.wrapUp)).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  test("the close button leaves an unfinished lesson without saving it", async () => {
    const { device, onClose } = await openCheckQuestion();

    await pressButton("Leave the lesson");

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(listLearningEvents(device)).toEqual([]);
  });

  test("Android's back button leaves the lesson", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const pressBack = stubHardwareBack();
    await openFromBreak();

    await pressBack();

    expect(screen.queryByRole("button", { name: "Leave the lesson" })).toBeNull();
    expect(screen.getByRole("button", { name: "Learn something" })).toBeOnTheScreen();
  });

  test("bedtime ends a lesson in progress", async () => {
    const device = await openFromBreak();

    await runAndRender(() => device.services.tablet.runCommand("setBedtime", { bedtimeAt: null }));
    await runAndRender(() => device.advance(20 * MINUTE_MS));

    expect(screen.queryByRole("button", { name: "Leave the lesson" })).toBeNull();
  });
});

describe("starting", () => {
  test("the next lesson differs from the last one, after a restart too", async () => {
    jest.spyOn(Math, "random").mockReturnValue(0);
    const { device, lesson } = await openActivity({ practiceType: "quiz" });
    await screen.unmount();
    await device.restart();

    await renderOnDevice(device, <ActivityScreen onClose={jest.fn()} />);

    expect(getDisplayedLesson().id).not.toBe(lesson.id);
  });

  test.each([
    ["without a membership", { config: { membership: EXPIRED_TRIAL } }],
    ["when learning is off", { schedule: { learningOn: false } }],
    ["when no lesson suits the age", { age: 3 }],
  ])("no lesson starts %s", async (_name, options) => {
    const device = await startBreak({ practiceType: "wordsearch", ...options });

    await renderOnDevice(device, <ActivityScreen onClose={jest.fn()} />);

    expect(screen.getByText(/There is no lesson right now/)).toBeOnTheScreen();
  });

  test("the break's countdown keeps running", async () => {
    const { device } = await openActivity({ practiceType: "jigsaw" });

    await runAndRender(() => device.advance(2 * MINUTE_MS));

    expect(screen.getByRole("timer", { name: "3 minutes of break left" })).toBeOnTheScreen();
  });
});

describe("voice", () => {
  afterEach(() => runAndRender(() => Dimensions.set({ window: DEFAULT_WINDOW })));

  test.each([
    { width: 360, height: 640 },
    { width: 640, height: 360 },
    { width: 1180, height: 820 },
  ])(
    "the tip is shown, spoken and can be replayed at $width x $height",
    async ({ width, height }) => {
      await setWindowSize(width, height);
      const { device, lesson } = await openActivity({ practiceType: "dots" });

      await pressButton("Say it again");

      expect(screen.getByText(lesson.tip)).toBeOnTheScreen();
      expect(
        device.dependencies.speech.listTexts().filter((text) => text.includes(lesson.tip)),
      ).toHaveLength(2);
    },
  );

  test("the tip ends with the instruction for the next step", async () => {
    const { device } = await openActivity({ practiceType: "dots" });

    expect(device.dependencies.speech.listTexts().at(-1)).toMatch(/Tap the arrow\.$/);
  });

  test("a phone shows the robot when the voice is off", async () => {
    await setWindowSize(360, 640);

    await openActivity({ practiceType: "quiz", schedule: { voiceOn: false } });

    expect(screen.getByRole("img", { name: /^Pim/ })).toBeOnTheScreen();
  });

  test("nothing is spoken or offered for replay when the voice is off", async () => {
    const { device } = await openActivity({ practiceType: "quiz", schedule: { voiceOn: false } });

    expect(device.dependencies.speech.listTexts()).toEqual([]);
    expect(screen.queryByRole("button", { name: "Say it again" })).toBeNull();
  });
});
