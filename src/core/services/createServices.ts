import { atom, createStore } from "jotai";

import { ParentAccount } from "../account/ParentAccount";
import { type ApiClient, createApiClient } from "../api/client";
import { ParentGate } from "../pin/ParentGate";
import type { Unsubscribe } from "../platform/types";
import { RecordStorage } from "../storage/RecordStorage";
import type { CommandQueue } from "../sync/commandQueue";
import { TabletRuntime } from "../tablet/TabletRuntime";
import { TrustedClock } from "../time/TrustedClock";
import { RobotVoice } from "../voice/RobotVoice";
import type { AppDependencies, ServiceContext } from "./types";

export type Services = ServiceContext & {
  account: ParentAccount;
  tablet: TabletRuntime;
  parentGate: ParentGate;
  voice: RobotVoice;
  commandQueue: CommandQueue;
  /** Sends no token. */
  anonymousApi: ApiClient;
  /** Loads stored state and starts the timers. Later calls wait for the first, or retry it. */
  start(): Promise<void>;
  stop(): void;
};

export const areServicesStartedAtom = atom(false);

const servicesByDependencies = new WeakMap<AppDependencies, Services>();

/** The screens and Android's background task share one instance, which outlives the screens. */
export function getServices(dependencies: AppDependencies): Services {
  const services = servicesByDependencies.get(dependencies) ?? createServices(dependencies);
  servicesByDependencies.set(dependencies, services);
  return services;
}

function createServiceContext(dependencies: AppDependencies): ServiceContext {
  const records = new RecordStorage(dependencies.storage);
  const clock = new TrustedClock(dependencies.clock, records);
  const connection = {
    baseUrl: dependencies.apiBaseUrl,
    transport: dependencies.transport,
    deviceClock: dependencies.clock,
    clock,
  };
  return { dependencies, store: createStore(), records, clock, connection };
}

function createServices(dependencies: AppDependencies): Services {
  const context = createServiceContext(dependencies);
  const account = new ParentAccount(context);
  const parentGate = new ParentGate(context);
  const tablet = new TabletRuntime(context, account, parentGate);
  let startup: Promise<void> | null = null;
  let unsubscribeFromLifecycle: Unsubscribe | null = null;

  async function startServices(): Promise<void> {
    await context.clock.load();
    await account.load();
    await tablet.start();
    unsubscribeFromLifecycle = dependencies.lifecycle.onChange((isInForeground) =>
      parentGate.handleLifecycleChange(isInForeground),
    );
    context.store.set(areServicesStartedAtom, true);
  }

  return {
    ...context,
    account,
    tablet,
    parentGate,
    voice: new RobotVoice(dependencies),
    commandQueue: tablet.commandQueue,
    anonymousApi: createApiClient(context.connection),
    start: () => {
      startup ??= startServices().catch((error: unknown) => {
        startup = null;
        throw error;
      });
      return startup;
    },
    stop: () => {
      unsubscribeFromLifecycle?.();
      parentGate.close();
      tablet.stop();
    },
  };
}
