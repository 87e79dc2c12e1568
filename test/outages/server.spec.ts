import { expect } from "@playwright/test";

import { DEMO_PIN } from "../../dev/fakes/demoHousehold";
import { isServerReachableAtom } from "../../src/core/sync/TabletSync";
import { API_URL, SECOND_API_URL } from "./support/Deployment";
import { test } from "./support/fixtures";
import { requestCode, signInWithMailedCode } from "./support/signIn";

for (const serviceName of ["postgres", "api"] as const) {
  test(`a crash of the ${serviceName} process loses no command or event`, async ({
    deployment,
    household,
  }) => {
    const { tablet, store } = household.tablet.services;
    household.tablet.setOnline(false);
    const commandId = await household.sendCommand("ping");

    await deployment[serviceName].crash();
    household.tablet.setOnline(true);
    const localCommand = await tablet.runCommand("startBreak");
    await tablet.recordLearningEvent("moon-phases", true);
    await expect.poll(() => store.get(isServerReachableAtom)).toBe(false);
    await expect(household.sendCommand("resume")).rejects.toMatchObject({ isTransient: true });
    await deployment[serviceName].start();

    expect(localCommand.status).toBe("applied");
    await household.waitUntilApplied(commandId);
    await expect.poll(() => household.listMissingEventIds()).toEqual([]);
    await expect.poll(() => store.get(isServerReachableAtom)).toBe(true);
  });
}

test("the API is ready again and mails codes after a PostgreSQL restart", async ({
  deployment,
  household: { phone },
}) => {
  const getReadinessStatus = async () => (await fetch(`${API_URL}/ready`)).status;
  await deployment.postgres.crash();
  await expect.poll(getReadinessStatus).toBe(503);

  await deployment.postgres.start();

  await expect.poll(getReadinessStatus).toBe(200);
  await requestCode(phone, "postgres@example.com");
  expect(await signInWithMailedCode(phone, "postgres@example.com")).toBeTruthy();
});

test("a phone and a tablet work together through two API processes", async ({
  deployment,
  createHousehold,
}) => {
  await deployment.secondApi.start();
  const household = await createHousehold(SECOND_API_URL);
  const { phone, tablet } = household;

  await household.waitUntilApplied(await household.sendCommand("startBreak"));
  phone.receivedMessageTypes.length = 0;
  await tablet.services.tablet.recordLearningEvent("moon-phases", true);

  expect(tablet.receivedMessageTypes).toContain("fetch");
  await expect.poll(() => phone.receivedMessageTypes).toContain("changed");
});

test("a restore keeps older tablets working and newer ones locked", async ({
  deployment,
  createHousehold,
}) => {
  const olderHousehold = await createHousehold();
  deployment.backUpDatabase();
  const newerHousehold = await createHousehold();
  const { tablet } = newerHousehold.tablet.services;
  await tablet.runCommand("setBedtime", { bedtimeAt: null });
  const expectedState = newerHousehold.getTabletState();

  await Promise.all([deployment.api.crash(), deployment.worker.crash()]);
  deployment.restoreDatabase();
  await deployment.start();

  await olderHousehold.waitUntilApplied(await olderHousehold.sendCommand("startBreak"));
  await expect(tablet.api.GET("/api/v1/tablet/config")).rejects.toMatchObject({
    code: "invalidToken",
  });
  expect(newerHousehold.getTabletState()).toBe(expectedState);
  expect(await tablet.pinGuard.verifyPin(DEMO_PIN)).toMatchObject({ outcome: "accepted" });
});
