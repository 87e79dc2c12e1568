import type { createStore } from "jotai";

import type { ApiConnection } from "../api/client";
import type { Billing } from "../billing/types";
import type { ScreenTime } from "../platform/screenTime";
import type {
  AppLifecycle,
  Clock,
  Connectivity,
  DeepLinks,
  HttpTransport,
  KeyValueStorage,
  PushChannel,
  ScreenReader,
  ShareSheet,
  Speech,
  TokenStorage,
} from "../platform/types";
import type { RecordStorage } from "../storage/RecordStorage";
import type { CommandQueueFactory } from "../sync/commandQueue";
import type { TrustedClock } from "../time/TrustedClock";
import type { LocationSource, WeatherSource } from "../weather/types";

/** Everything outside the JavaScript runtime. An entry point hands it to `App`. */
export type AppDependencies = {
  apiBaseUrl: string;
  platform: "android" | "ios";
  temperatureUnit: "celsius" | "fahrenheit";
  uses24HourClock: boolean;
  clock: Clock;
  screenTime: ScreenTime;
  speech: Speech;
  screenReader: ScreenReader;
  lifecycle: AppLifecycle;
  connectivity: Connectivity;
  deepLinks: DeepLinks;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  transport: HttpTransport;
  pushChannel: PushChannel;
  createCommandQueue: CommandQueueFactory;
  billing: Billing;
  /** Null when the build has no weather service. */
  weatherSource: WeatherSource | null;
  locationSource: LocationSource;
};

/** What every service is constructed with. */
export type ServiceContext = {
  dependencies: AppDependencies;
  store: ReturnType<typeof createStore>;
  records: RecordStorage;
  clock: TrustedClock;
  connection: ApiConnection;
};
