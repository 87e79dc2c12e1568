import { getResponseData } from "../../src/core/api/client";
import type { ChildSchedule } from "../../src/core/api/types";
import { getServices } from "../../src/core/services/createServices";
import type { AppDependencies } from "../../src/core/services/types";

export const DEMO_PIN = "2468";

export type DemoHouseholdOptions = {
  email?: string;
  nickname?: string;
  age?: number;
  timeZone?: string;
  plan?: "none" | "trial" | "monthly" | "yearly";
  schedule?: Partial<ChildSchedule>;
};

export type DemoHousehold = {
  email: string;
  parentToken: string;
  householdId: string;
  childId: string;
};

/** Needs a server that runs with its development settings. */
export async function createDemoHousehold(
  apiBaseUrl: string,
  options: DemoHouseholdOptions = {},
): Promise<DemoHousehold> {
  const response = await fetch(`${apiBaseUrl}/api/dev/households`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(options),
  });
  if (!response.ok) {
    throw new Error(`POST /api/dev/households gave ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

async function signInDemoParent(dependencies: AppDependencies, token: string): Promise<void> {
  const { account, start } = getServices(dependencies);
  await start();
  const user = await getResponseData(account.createClientForToken(token).GET("/api/v1/me"));
  await account.signIn({ token, user });
}

export async function seedDemoPhone(
  dependencies: AppDependencies,
  household: DemoHousehold,
): Promise<void> {
  await signInDemoParent(dependencies, household.parentToken);
  await getServices(dependencies).account.markAsOwnDevice();
}

/** Performs a tablet's setup through the real API, and starts the first play interval. */
export async function seedDemoTablet(
  dependencies: AppDependencies,
  { parentToken, childId }: DemoHousehold,
  mode: "single" | "paired",
): Promise<void> {
  const { account, anonymousApi, tablet, start } = getServices(dependencies);
  await start();
  const parentApi = account.createClientForToken(parentToken);
  const device = { platform: dependencies.platform, timeZone: dependencies.clock.getTimeZone() };
  if (mode === "single") {
    await signInDemoParent(dependencies, parentToken);
    const registration = parentApi.POST("/api/v1/children/{childId}/tablet", {
      params: { path: { childId } },
      body: { ...device, replaceTablet: true },
    });
    await tablet.register(await getResponseData(registration));
  } else {
    const { code, secret } = await getResponseData(
      anonymousApi.POST("/api/v1/pairings", { body: device }),
    );
    await parentApi.POST("/api/v1/pairings/claim", {
      body: { code, childId, replaceTablet: true },
    });
    await tablet.exchangePairingSecret(secret);
  }
  await tablet.setPin(DEMO_PIN);
  await tablet.completeSetup();
  await tablet.synchronise();
}
