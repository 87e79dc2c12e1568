import { expect, test, WITH_MOTION } from "./support/fixtures";

test.use(WITH_MOTION);

test("the preview reaches a break from a demo household", async ({ page, server: _server }) => {
  await page.goto("/");

  await page.getByRole("button", { name: "Tablet and phone" }).click();
  await page.getByRole("button", { name: "Next stop" }).click({ timeout: 60_000 });

  const getLockKind = () =>
    page
      .frame("tablet")!
      .evaluate(() => window.device?.dependencies.screenTime.getActiveLock()?.lockKind);
  await expect.poll(getLockKind).toBe("break");
});

test("a break survives a restart without a network", async ({
  tablet,
  seedSingle,
  advanceToNext,
}) => {
  await seedSingle();
  await tablet.device.setOnline(false);
  await advanceToNext("lock");

  await tablet.device.restart();

  const getLockKind = () =>
    tablet.device.evaluate((device) => device.dependencies.screenTime.getActiveLock()?.lockKind);
  await expect.poll(getLockKind).toBe("break");
});

test("a sign-in code travels through Celery and SMTP", async ({ request, inbox }) => {
  const email = "smoke@example.com";
  await request.post("/api/v1/auth/codes", { data: { email } });

  const code = await inbox.readSignInCode(email);

  await expect(await request.post("/api/v1/auth/tokens", { data: { email, code } })).toBeOK();
});
