import type { PracticeType } from "../../../src/models/lesson";
import {
  answerCheckQuestion,
  getButton,
  readLesson,
  solvePractice,
} from "../learning/lessonActions";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";

const AGES: Record<PracticeType, number> = { jigsaw: 5, dots: 7, wordsearch: 10, quiz: 4 };

for (const [practiceType, age] of Object.entries(AGES) as [PracticeType, number][]) {
  test(`each step of a ${practiceType} lesson`, async ({ tablet, seedSingle, advanceToNext }) => {
    test.slow();
    const captureStep = (step: string) =>
      captureScreen(tablet, `activity-${practiceType}-${step}`, { audience: "child" });
    await seedSingle({ age, schedule: { activityTypes: [practiceType], breakMinutes: 10 } });
    await advanceToNext("lock");
    await getButton(tablet, "Learn something").click();

    const lesson = await readLesson(tablet);
    await captureStep("tip");

    await getButton(tablet, "Next").click();
    await captureStep("practice");

    await getButton(tablet, "Help me").click();
    await captureStep("hint");

    await solvePractice(tablet, lesson, "tapping");
    await captureStep("solved");

    await getButton(tablet, "Next").click();
    await captureStep("question");

    await answerCheckQuestion(tablet, lesson);
    await captureStep("explanation");

    await getButton(tablet, "Next").click();
    await captureStep("wrap-up");
  });
}
