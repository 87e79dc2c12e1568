import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { seedDemoTablet } from "../../../dev/fakes/demoHousehold";
import { getResponseData } from "../../../src/core/api/client";
import type { CommandType } from "../../../src/core/session";
import { recentEventsAtom } from "../../../src/core/tablet/EventLog";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { API_URL, type Deployment } from "./Deployment";
import { Device } from "./Device";
import { requestCode, signInWithMailedCode } from "./signIn";

export const CHILD_NICKNAME = "Mirabel";

/** A parent's phone and a paired tablet. */
export class Household {
  readonly phone: Device;
  readonly tablet = new Device(API_URL);
  /** The id of every activity entry and learning event that the tablet has recorded. */
  readonly recordedEventIds = new Set<string>();
  readonly childId = randomUUID();
  private readonly id = randomUUID();

  constructor(
    private readonly deployment: Deployment,
    phoneApiUrl: string,
  ) {
    this.phone = new Device(phoneApiUrl);
    const { store } = this.tablet.services;
    store.sub(recentEventsAtom, () => {
      const { entries, learningEvents } = store.get(recentEventsAtom);
      [...entries, ...learningEvents].forEach(({ id }) => this.recordedEventIds.add(id));
    });
  }

  /** Resolves when both devices have an open socket. */
  async setUp(): Promise<void> {
    const { phone, tablet, childId, id: householdId } = this;
    const email = `${householdId}@example.com`;
    await requestCode(phone, email);
    const parentToken = await signInWithMailedCode(phone, email);
    await this.createChild();
    await this.deployment.runQuery(
      "UPDATE memberships_membership SET plan = 'yearly', status = 'active', " +
        "expires_at = now() + interval '1 year' WHERE household_id = $1",
      [householdId],
    );
    await seedDemoTablet(
      tablet.dependencies,
      { email, parentToken, householdId, childId },
      "paired",
    );
    phone.dependencies.pushChannel.register(parentToken);
    await expect.poll(() => phone.receivedMessageTypes).toContain("ready");
    await expect.poll(() => tablet.receivedMessageTypes).toContain("ready");
  }

  stop(): void {
    for (const { services, dependencies } of [this.phone, this.tablet]) {
      services.stop();
      dependencies.pushChannel.unregister();
    }
  }

  getTabletState(): string | undefined {
    return this.tablet.services.store.get(sessionAtom)?.state;
  }

  /** Sends a command from the phone and returns its id. */
  async sendCommand(type: CommandType): Promise<string> {
    const command = { id: randomUUID(), type, payload: {} };
    return (await this.phone.services.commandQueue.create(this.childId, command)).id;
  }

  async waitUntilApplied(commandId: string): Promise<void> {
    await expect(async () => {
      const { commands } = await getResponseData(
        this.phone.services.account.api.GET("/api/v1/children/{childId}/dashboard", {
          params: { path: { childId: this.childId } },
        }),
      );
      expect(commands.find(({ id }) => id === commandId)?.status).toBe("applied");
    }).toPass({ intervals: [250] });
  }

  /** The ids of the recorded events that the database lacks. */
  async listMissingEventIds(): Promise<string[]> {
    const rows = await this.deployment.runQuery<{ id: string }>(
      "SELECT unnest($1::uuid[]) AS id EXCEPT SELECT id FROM activity_activityentry " +
        "EXCEPT SELECT id FROM activity_learningevent",
      [[...this.recordedEventIds]],
    );
    return rows.map(({ id }) => id);
  }

  /** The schedule has no bedtime, so that the tests pass at any time of day. */
  private async createChild(): Promise<void> {
    const { api } = this.phone.services.account;
    const params = { path: { householdId: this.id, childId: this.childId } };
    await api.POST("/api/v1/households", { body: { id: this.id, name: "The Larks" } });
    await api.POST("/api/v1/households/{householdId}/children", {
      params,
      body: { id: this.childId, nickname: CHILD_NICKNAME, age: 6, timeZone: "UTC" },
    });
    const schedule = await getResponseData(
      api.GET("/api/v1/children/{childId}/schedule", { params }),
    );
    const noBedtimes = Object.fromEntries(Object.keys(schedule.bedtimes).map((day) => [day, null]));
    await api.PUT("/api/v1/children/{childId}/schedule", {
      params,
      body: { ...schedule, bedtimes: { ...schedule.bedtimes, ...noBedtimes } },
    });
  }
}
