import type { PracticeType } from "../../../src/models/lesson";
import {
  answerCheckQuestion,
  getButton,
  playLesson,
  readLesson,
  solvePractice,
} from "../learning/lessonActions";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { postCommand } from "../support/postCommand";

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

test("Child Home after two lessons", async ({ tablet, seedPaired, advanceToNext }) => {
  const household = await seedPaired({
    schedule: { activityTypes: ["quiz"], timeRequestsOn: true },
  });
  await advanceToNext("lock");
  for (let lessonCount = 0; lessonCount < 2; lessonCount += 1) {
    await getButton(tablet, "Learn something").click();
    await playLesson(tablet, "tapping");
    await getButton(tablet, "Finish").click();
  }

  await postCommand(tablet, household, "resume");
  await getButton(tablet, "Back to the game").click();
  await captureScreen(tablet, "child-home-learned", { audience: "child" });
});
