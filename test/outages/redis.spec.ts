import { expect } from "@playwright/test";

import { getErrorMessage } from "../../src/core/api/getErrorMessage";
import { API_URL } from "./support/Deployment";
import { test } from "./support/fixtures";
import { requestCode, signInWithMailedCode } from "./support/signIn";

test("without Redis, a command reaches a tablet that has no socket", async ({
  deployment,
  household,
}) => {
  const { tablet } = household;
  tablet.setOnline(false);
  await deployment.redis.crash();
  tablet.receivedMessageTypes.length = 0;
  tablet.setOnline(true);
  await tablet.services.tablet.synchronise();

  await household.waitUntilApplied(await household.sendCommand("startBreak"));

  expect(tablet.receivedMessageTypes).toEqual([]);
  await expect.poll(() => household.listMissingEventIds()).toEqual([]);
});

test("without Redis, the API stays ready and sign-in fails with a retry message", async ({
  deployment,
  household,
}) => {
  await deployment.redis.crash();

  const error = await requestCode(household.phone, "refused@example.com").catch((reason) => reason);

  expect(error).toMatchObject({ code: "serviceUnavailable", status: 503 });
  expect(getErrorMessage(error)).toMatch(/try again/i);
  expect((await fetch(`${API_URL}/ready`)).status).toBe(200);
});

test("after a Redis restart, open sockets and sign-in work again", async ({
  deployment,
  household,
}) => {
  const { phone } = household;
  await deployment.redis.crash();
  phone.receivedMessageTypes.length = 0;

  await deployment.redis.start();

  await expect(async () => {
    await household.sendCommand("ping");
    expect(phone.receivedMessageTypes).toContain("changed");
  }).toPass();
  await requestCode(phone, "redis@example.com");
  expect(phone.receivedMessageTypes).not.toContain("ready");
  expect(await signInWithMailedCode(phone, "redis@example.com")).toBeTruthy();
});

test("a queued e-mail survives a Redis restart", async ({ deployment, household: { phone } }) => {
  await deployment.worker.crash();
  await requestCode(phone, "queued@example.com");

  await deployment.redis.crash();
  await deployment.start();

  expect(await signInWithMailedCode(phone, "queued@example.com")).toBeTruthy();
});

test("a request that queues an e-mail fails when Redis stops answering", async ({
  deployment,
  household,
}) => {
  const { phone, tablet, childId } = household;
  deployment.redis.suspend();

  const error = await tablet.services.tablet
    .resetPin("1357", childId, phone.services.account.getToken()!)
    .catch((reason) => reason);
  await deployment.redis.crash();

  expect(error).toMatchObject({ code: "serviceUnavailable" });
});
