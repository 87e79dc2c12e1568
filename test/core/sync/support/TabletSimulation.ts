import fc from "fast-check";

import type { ApiActivityEntry, ApiSchemas, ChildSchedule } from "../../../../src/core/api/types";
import {
  type CommandPayload,
  type CommandType,
  isSessionLocked,
} from "../../../../src/core/session";
import type { SessionRecord } from "../../../../src/core/tablet/sessionRecord";
import { sessionRecordAtom } from "../../../../src/core/tablet/SessionStore";
import { tabletSettingsAtom } from "../../../../src/core/tablet/SettingsStore";
import { buildBedtimes, CHILD_ID, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../support/builders";
import { flushAsyncWork, startChildTablet, type TestDevice } from "../../../support/TestDevice";
import { FaultyNetwork, NETWORK_FAULTS } from "./FaultyNetwork";

const commandArbitrary = fc.constantFrom<[CommandType, CommandPayload]>(
  ["addTime", { target: "play" }],
  ["removeTime", { target: "play" }],
  ["addTime", { target: "break" }],
  ["startBreak", {}],
  ["setBedtime", { bedtimeAt: null }],
  ["resume", {}],
  ["ping", {}],
);

const scheduleChangeArbitrary = fc.constantFrom<Partial<ChildSchedule>>(
  { playMinutes: 15 },
  { playMinutes: 60 },
  { breakMinutes: 10 },
  { bedtimes: buildBedtimes("17:00") },
  { bedtimes: buildBedtimes(null) },
  { timeZone: "Europe/London" },
);

function buildAction<Type extends string, Value>(type: Type, value: fc.Arbitrary<Value>) {
  return value.map((generatedValue) => ({ type, value: generatedValue }));
}

const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: buildAction("sendCommand", commandArbitrary) },
  { weight: 3, arbitrary: buildAction("pushMessage", fc.constant(null)) },
  { weight: 2, arbitrary: buildAction("keepalive", fc.constantFrom(1, undefined)) },
  { weight: 2, arbitrary: buildAction("advance", fc.integer({ min: 1, max: 20 * SECOND_MS })) },
  { weight: 2, arbitrary: buildAction("advance", fc.integer({ min: 1, max: 40 * MINUTE_MS })) },
  { weight: 3, arbitrary: buildAction("addFaults", fc.array(fc.constantFrom(...NETWORK_FAULTS))) },
  { weight: 2, arbitrary: buildAction("releaseMessage", fc.nat(5)) },
  { weight: 2, arbitrary: buildAction("crashAfterWrites", fc.nat(14)) },
  buildAction("saveScheduleOnPhone", scheduleChangeArbitrary),
  buildAction("saveScheduleOnTablet", scheduleChangeArbitrary),
  buildAction("resumeWithPin", fc.constant(null)),
  buildAction("reboot", fc.constant(null)),
  buildAction("shiftWallClock", fc.integer({ min: -30 * HOUR_MS, max: 30 * HOUR_MS })),
  { weight: 2, arbitrary: buildAction("setScreenOn", fc.boolean()) },
  buildAction("finishLesson", fc.constant(null)),
);

export const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 40, size: "max" });

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Applies the server's rule: a value replaces the stored one unless its sequence is lower. */
function selectStoredValue<Value extends { sequence?: number }>(values: Value[]): Value {
  return values.reduce((stored, value) =>
    (value.sequence ?? Infinity) < (stored.sequence ?? 0) ? stored : value,
  );
}

function blockForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** Runs the real tablet code through faults, and records what it saved and what the server got. */
export class TabletSimulation {
  /** Every saved session, in order, across restarts. */
  readonly savedRecords: SessionRecord[] = [];
  readonly savedLessonIds: string[] = [];
  private readonly network: FaultyNetwork;
  private readonly baseDependencies: TestDevice["dependencies"];
  private process = { isCrashed: false, remainingWriteCount: Infinity };
  private actionCount = 0;

  private constructor(readonly device: TestDevice) {
    this.baseDependencies = device.dependencies;
    this.network = new FaultyNetwork(device.server.transport);
  }

  /** Runs `actions`, then lets the tablet recover on a working network. */
  static async run(actions: Action[]): Promise<TabletSimulation> {
    const simulation = new TabletSimulation(await startChildTablet({ config: { mode: "paired" } }));
    await simulation.restart();
    for (const action of actions) {
      await simulation.perform(action);
      await flushAsyncWork();
      if (simulation.process.isCrashed) {
        await simulation.restart();
      }
    }
    simulation.process.remainingWriteCount = Infinity;
    simulation.network.recover();
    await simulation.perform({ type: "setScreenOn", value: true });
    await flushAsyncWork();
    await simulation.device.advance(MINUTE_MS);
    return simulation;
  }

  listUploadedEntries(): ApiActivityEntry[] {
    const entries = this.listReports().flatMap((report) => report.entries);
    return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
  }

  listUploadedLessonIds(): string[] {
    return this.listReports()
      .flatMap((report) => report.learningEvents)
      .map(({ lessonId }) => lessonId);
  }

  /** The server keeps the first of two sessions that have the same sequence. */
  getServerSession(): ApiSchemas["SessionReport"] {
    const sessions = this.listReports().flatMap((report) => report.session ?? []);
    return selectStoredValue(sessions.reverse());
  }

  getServerStatus(): ApiSchemas["TabletStatus"] {
    return selectStoredValue(this.listReports().flatMap((report) => report.status ?? []));
  }

  /** Pairs of consecutive saved sessions between which a lock ended. */
  listUnlocks(): { before: SessionRecord; after: SessionRecord }[] {
    return this.savedRecords
      .slice(1)
      .map((after, index) => ({ before: this.savedRecords[index]!, after }))
      .filter(
        ({ before, after }) => isSessionLocked(before.session) && !isSessionLocked(after.session),
      );
  }

  private listReports() {
    return this.device.server.listRequests("POST /tablet/report").map(({ body }) => body);
  }

  private async perform(action: Action): Promise<void> {
    const { clock, server, dependencies, services } = this.device;
    const id = `action-${(this.actionCount += 1)}`;
    switch (action.type) {
      case "sendCommand": {
        const [type, payload] = action.value;
        await server.commandQueue.create(CHILD_ID, { id, type, payload });
        return;
      }
      case "saveScheduleOnPhone": {
        const { schedule } = server.config;
        const revision = schedule.revision + 1;
        return server.updateConfig({ schedule: { ...schedule, ...action.value, revision } });
      }
      case "saveScheduleOnTablet": {
        const { schedule } = this.device.read(tabletSettingsAtom)!;
        // A call that writes is not awaited, because it never settles after a crash.
        services.tablet.saveSchedule({ ...schedule, ...action.value });
        return;
      }
      case "resumeWithPin":
        services.tablet.runCommand("resume");
        return;
      case "pushMessage":
        return dependencies.pushChannel.publish({ type: "fetch" });
      case "keepalive":
        return dependencies.pushChannel.publish({ type: "keepalive", configVersion: action.value });
      case "advance":
        return clock.advance(action.value);
      case "addFaults":
        this.network.faults.push(...action.value);
        return;
      case "releaseMessage":
        return this.network.releaseMessage(action.value);
      case "crashAfterWrites":
        this.process.remainingWriteCount = action.value;
        return;
      case "reboot":
        clock.reboot();
        return this.restart();
      case "shiftWallClock":
        return clock.shiftWallClock(action.value);
      case "setScreenOn":
        return dependencies.screenTime.setScreenOn(action.value);
      case "finishLesson":
        services.tablet.recordLearningEvent(id, true).then(() => this.savedLessonIds.push(id));
    }
  }

  private async restart(): Promise<void> {
    this.process.isCrashed = true;
    this.device.services.stop();
    const process = { isCrashed: false, remainingWriteCount: Infinity };
    this.process = process;

    /** A crashed process makes no further write or request. */
    function runUnlessCrashed<Result>(operation: () => Promise<Result>): Promise<Result> {
      return process.isCrashed ? blockForever() : operation();
    }

    function runWrite(write: () => Promise<void>): Promise<void> {
      process.remainingWriteCount -= 1;
      process.isCrashed ||= process.remainingWriteCount < 0;
      return runUnlessCrashed(write);
    }

    const { storage } = this.baseDependencies;
    this.device.dependencies = {
      ...this.baseDependencies,
      transport: (request: Request) => runUnlessCrashed(() => this.network.transport(request)),
      storage: Object.assign(Object.create(storage), {
        setItem: (key: string, value: string) => runWrite(() => storage.setItem(key, value)),
        removeItem: (key: string) => runWrite(() => storage.removeItem(key)),
      }),
    };
    const { store } = this.device.services;
    store.sub(sessionRecordAtom, () => {
      if (!process.isCrashed) {
        this.savedRecords.push(store.get(sessionRecordAtom)!);
      }
    });
    await this.device.start();
  }
}
