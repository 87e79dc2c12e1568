import { expect, test } from "./support/fixtures";
import { getCommandRows, openTab } from "./support/parentActions";

/** The app's 15 seconds, and time for the browser to draw the result. */
const CONNECTION_TEST_TIMEOUT = { timeout: 17_000 };
const LAPSED_MEMBERSHIP = { plan: "trial", status: "expired" } as const;

test("the connection test reports a connected tablet", async ({ phone, seedPaired }) => {
  await seedPaired();
  await openTab(phone, "Remote");

  await phone.getByRole("button", { name: /Test connection/ }).click();

  await expect(phone.getByRole("button", { name: /Connected, checked 3:0/ })).toBeVisible();
});

test("the dashboard shows the last connection check", async ({ phone, seedPaired }) => {
  await seedPaired();
  await openTab(phone, "Remote");
  await phone.getByRole("button", { name: /Test connection/ }).click();

  await openTab(phone, "Today");

  await expect(
    phone
      .getByText(/Connected, checked 3:0/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test("the connection test stays at not reachable after a late reply", async ({
  tablet,
  phone,
  seedPaired,
}) => {
  await seedPaired();
  await tablet.device.setOnline(false);
  await openTab(phone, "Remote");

  await phone.getByRole("button", { name: /Test connection/ }).click();
  const failedTest = phone.getByRole("button", { name: /Not reachable/ });
  await expect(failedTest).toBeVisible(CONNECTION_TEST_TIMEOUT);
  await tablet.device.setOnline(true);

  await expect(getCommandRows(phone, "Test connection")).toContainText("Applied");
  await expect(failedTest).toBeVisible();
});

for (const { isOnline, result } of [
  { isOnline: true, result: "Connected" },
  { isOnline: false, result: "Not reachable" },
]) {
  test(`acceptance check 10: with a lapsed membership the test reports "${result}"`, async ({
    tablet,
    phone,
    seedPaired,
    server,
  }) => {
    const { householdId } = await seedPaired();
    await server.setMembership(householdId, LAPSED_MEMBERSHIP);
    await tablet.device.setOnline(isOnline);
    await openTab(phone, "Remote");
    await expect(
      phone.getByRole("heading", { name: "Remote controls need a membership" }),
    ).toBeVisible();

    await phone.getByRole("button", { name: /Test connection/ }).click();

    await expect(phone.getByRole("button", { name: `${result}, checked` })).toBeVisible(
      CONNECTION_TEST_TIMEOUT,
    );
  });
}
