import { screen } from "@testing-library/react-native";

import { findLesson } from "../../../src/core/lessons";
import { LearningTopicList, TodayLearningCard } from "../../../src/features/learning";
import { MINUTE_MS } from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { startChildTablet, startParentPhone } from "../../support/TestDevice";
import { pressButton } from "./activityHelpers";

const EMPTY_TEXT = "Nothing learned yet today";
const stars = findLesson("stars")!;

describe("TodayLearningCard", () => {
  async function renderCard(lessonIds: string[], startTime?: string) {
    const device = await startChildTablet({ startTime });
    await renderOnDevice(device, <TodayLearningCard />);
    for (const lessonId of lessonIds) {
      await runAndRender(() => device.services.tablet.recordLearningEvent(lessonId, true));
    }
    return device;
  }

  test("says when nothing has been learned", async () => {
    await renderCard([]);

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test("lists a repeated topic once", async () => {
    await renderCard(["stars", "planets", "stars"]);

    expect(screen.getAllByText(stars.topic)).toHaveLength(1);
  });

  test("empties at midnight in the schedule's time zone", async () => {
    const device = await renderCard(["stars"], "23:58:00");

    await runAndRender(() => device.advance(MINUTE_MS));
    expect(screen.getByText(stars.topic)).toBeOnTheScreen();
    await runAndRender(() => device.advance(MINUTE_MS));

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });
});

describe("LearningTopicList", () => {
  const chipName = `${stars.topic}: see what was learned`;

  async function renderList(lessonId: string) {
    await renderOnDevice(
      await startParentPhone(),
      <LearningTopicList learningEvents={[{ lessonId }]} />,
    );
  }

  test("a topic opens to show what was learned", async () => {
    await renderList("stars");

    await pressButton(chipName);

    expect(screen.getByText(stars.tip)).toBeOnTheScreen();
  });

  test("pressing an open topic closes it", async () => {
    await renderList("stars");

    await pressButton(chipName);
    await pressButton(chipName);

    expect(screen.queryByText(stars.tip)).toBeNull();
  });

  test("omits a lesson that this version does not bundle", async () => {
    await renderList("lesson-from-a-newer-version");

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });
});
