import { test as baseTest } from "@playwright/test";

import { API_URL, Deployment } from "./Deployment";
import { Household } from "./Household";

type TestFixtures = {
  createHousehold: (phoneApiUrl?: string) => Promise<Household>;
  household: Household;
};

const DEPLOYMENT_TIMEOUT_MS = 180_000;

export const test = baseTest.extend<TestFixtures, { deployment: Deployment }>({
  deployment: [
    // Playwright requires a destructuring pattern here.

    async ({}, provide) => {
      const deployment = new Deployment();
      try {
        await deployment.install();
        await deployment.start();
        await provide(deployment);
      } finally {
        await deployment.remove();
      }
    },
    { scope: "worker", timeout: DEPLOYMENT_TIMEOUT_MS },
  ],
  createHousehold: async ({ deployment }, provide) => {
    const households: Household[] = [];
    await provide(async (phoneApiUrl = API_URL) => {
      const household = new Household(deployment, phoneApiUrl);
      households.push(household);
      await household.setUp();
      return household;
    });
    households.forEach((household) => household.stop());
    await deployment.start();
  },
  household: async ({ createHousehold }, provide) => provide(await createHousehold()),
});
