import type { ApiSchemas, ChildSchedule, Membership, TabletConfig } from "../../src/core/api/types";
import { WEEKDAYS } from "../../src/core/session";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export const CHILD_ID = "00000000-0000-4000-8000-000000000001";
export const HOUSEHOLD_ID = "00000000-0000-4000-8000-000000000002";
export const PARENT = { id: "00000000-0000-4000-8000-000000000003", email: "parent@example.com" };
export const DEVICE_ID = "00000000-0000-4000-8000-000000000004";
export const TEST_PIN = "2468";

/** A wall time on Monday 1 March 2027 in Europe/Berlin, as epoch milliseconds. */
export function parseTestTime(wallTime: string): number {
  return Date.parse(`2027-03-01T${wallTime}+01:00`);
}

export function buildBedtimes(wallTime: string | null): ChildSchedule["bedtimes"] {
  return Object.fromEntries(
    WEEKDAYS.map((weekday) => [weekday, wallTime]),
  ) as ChildSchedule["bedtimes"];
}

export function buildChildSchedule(overrides: Partial<ChildSchedule> = {}): ChildSchedule {
  return {
    revision: 1,
    playMinutes: 30,
    breakMinutes: 5,
    headsUpMinutes: 5,
    bedtimes: buildBedtimes("20:00"),
    timeZone: "Europe/Berlin",
    learningOn: true,
    activityTypes: ["jigsaw", "dots", "wordsearch", "quiz"],
    voiceOn: true,
    timeRequestsOn: false,
    nextActivityCards: [],
    bedtimeSteps: [],
    stillRobotOn: false,
    plainSceneOn: false,
    digitsHidden: false,
    slowSpeechOn: false,
    quietLookOn: null,
    ...overrides,
  };
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  const trialEndsAt = "2027-03-06T12:00:00.000Z";
  return {
    plan: "trial",
    status: "active",
    trialEndsAt,
    expiresAt: trialEndsAt,
    isActive: true,
    isCancelled: false,
    ...overrides,
  };
}

export const EXPIRED_TRIAL = buildMembership({ status: "expired", isActive: false });

export function buildTabletConfig(overrides: Partial<TabletConfig> = {}): TabletConfig {
  return {
    configVersion: 1,
    deviceId: DEVICE_ID,
    householdId: HOUSEHOLD_ID,
    mode: "single",
    child: { id: CHILD_ID, nickname: "Mia", age: 6 },
    schedule: buildChildSchedule(),
    pinHash: null,
    pinSalt: null,
    membership: buildMembership(),
    ...overrides,
  };
}

export function buildChild(overrides: Partial<ApiSchemas["Child"]> = {}): ApiSchemas["Child"] {
  return {
    id: CHILD_ID,
    householdId: HOUSEHOLD_ID,
    nickname: "Mia",
    age: 6,
    hasPin: true,
    tablet: null,
    ...overrides,
  };
}

export function buildHousehold(
  overrides: Partial<ApiSchemas["Household"]> = {},
): ApiSchemas["Household"] {
  return {
    id: HOUSEHOLD_ID,
    name: "The Parks",
    ownerId: PARENT.id,
    role: "owner",
    createdAt: "2027-02-27T12:00:00.000Z",
    membership: buildMembership(),
    children: [buildChild()],
    ...overrides,
  };
}
