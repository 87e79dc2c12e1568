import { PRACTICE_TYPES } from "../../src/models/lesson";
import { getButton, playLesson } from "./learning/lessonActions";
import { expect, test } from "./support/fixtures";

const EMPTY_TEXT = "Nothing learned yet today";

test("acceptance check 7: a completed quiz appears in today's learning on both devices", async ({
  tablet,
  phone,
  seedPaired,
  advanceToNext,
  advanceClock,
}) => {
  await seedPaired({ schedule: { activityTypes: ["quiz"] } });
  await expect(tablet.getByText(EMPTY_TEXT)).toBeVisible();
  await advanceToNext("lock");

  await getButton(tablet, "Learn something").click();
  const lesson = await playLesson(tablet, "tapping");
  await getButton(tablet, "Finish").click();

  await getButton(phone, `${lesson.topic}: see what was learned`).click();
  await expect(phone.getByText(lesson.tip)).toBeVisible();

  await advanceClock(5);
  await phone
    .getByRole("button", { name: /^Resume/ })
    .first()
    .click();
  await getButton(tablet, "Back to the game").click();
  await expect(tablet.getByRole("heading", { name: "Today’s learning" })).toBeVisible();
  await expect(tablet.getByText(lesson.topic, { exact: true })).toBeVisible();
});

for (const practiceType of PRACTICE_TYPES) {
  for (const method of ["dragging", "tapping"] as const) {
    test(`${practiceType} is played offline to its wrap-up by ${method}`, async ({
      tablet,
      seedSingle,
      advanceToNext,
    }) => {
      await seedSingle({ schedule: { activityTypes: [practiceType] } });
      await tablet.device.setOnline(false);
      await advanceToNext("lock");
      await getButton(tablet, "Learn something").click();

      const lesson = await playLesson(tablet, method);

      await expect(tablet.getByText(lesson.wrapUp)).toBeVisible();
      await getButton(tablet, "Finish").click();
      await expect(getButton(tablet, "Learn something")).toBeVisible();
    });
  }
}
