import { expect, test } from "./support/fixtures";
import { reportPastDays } from "./support/scheduleActions";
import { expectHeading, openParentArea, pressButton } from "./support/setupActions";

test("the week shows what the tablet recorded and shares it as text", async ({
  phone,
  seedPaired,
  clock,
}) => {
  await seedPaired();
  await clock.advanceTo("2030-03-05T20:05:00Z");
  const daySummary = "Tuesday 5 March: 30 min of play, 1 break, bedtime at 8:00 PM";

  await pressButton(phone, /This week/);
  await expect(phone.getByRole("radio", { name: daySummary })).toBeVisible();
  await pressButton(phone, "Share a summary");

  const sharedTexts = await phone.device.evaluate(
    ({ dependencies }) => dependencies.shareSheet.sharedTexts,
  );
  expect(sharedTexts).toEqual([expect.stringContaining(daySummary)]);
});

test.describe("on an iPad", () => {
  test.use({ platform: "ios" });

  test("an earlier week is labelled as elapsed time", async ({ tablet, seedPaired }) => {
    await seedPaired();
    await reportPastDays(tablet, "2030-02-20T20:00:00Z");
    await openParentArea(tablet);
    await pressButton(tablet, /This week/);

    await pressButton(tablet, "Earlier week");
    await tablet
      .getByRole("radio", { name: /^Saturday 23 February: 3 h 30 min elapsed, 6 breaks/ })
      .click();

    await expectHeading(tablet, "Saturday 23 February");
    await expect(tablet.getByLabel("Elapsed time: 11 h 30 min")).toBeVisible();
  });
});
