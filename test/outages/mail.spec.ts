import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { CHILD_NICKNAME } from "./support/Household";
import { requestCode, signInWithMailedCode } from "./support/signIn";

for (const serviceName of ["worker", "smtp"] as const) {
  test(`commands work without the ${serviceName} process`, async ({ deployment, household }) => {
    await deployment[serviceName].crash();

    await household.waitUntilApplied(await household.sendCommand("startBreak"));

    expect(household.getTabletState()).not.toBe("playing");
  });
}

test("a code requested without a worker arrives when one starts", async ({
  deployment,
  household: { phone },
}) => {
  await deployment.worker.crash();
  await requestCode(phone, "worker@example.com");

  await deployment.worker.start();

  expect(await signInWithMailedCode(phone, "worker@example.com")).toBeTruthy();
});

test("a code requested without SMTP arrives when it returns", async ({
  deployment,
  household: { phone },
}) => {
  await deployment.smtp.crash();
  await requestCode(phone, "smtp@example.com");
  await deployment.worker.waitForOutput(/retry: .*ConnectionRefusedError/);

  await deployment.smtp.start();

  expect(await signInWithMailedCode(phone, "smtp@example.com")).toBeTruthy();
});

test("a notice and an invite link leave no name, address or token in the logs", async ({
  deployment: { api, worker },
  household: { tablet },
}) => {
  tablet.dependencies.screenTime.setPermission("authorisation", "denied");
  await fetch(`${tablet.dependencies.apiBaseUrl}/invite/secret-token`);

  await worker.waitForOutput(/send_notice_email.* succeeded/);
  await api.waitForOutput(/Gone: \/invite\//);

  const sensitivePattern = new RegExp(`${CHILD_NICKNAME}|@example\\.com|secret-token`);
  expect(api.output + worker.output).not.toMatch(sensitivePattern);
});
