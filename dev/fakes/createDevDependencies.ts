import type { Clock, HttpTransport, KeyValueStorage } from "../../src/core/platform/types";
import type { AppDependencies } from "../../src/core/services/types";
import { createHttpCommandQueue } from "../../src/core/sync/commandQueue";
import { type PushSocket, SocketPushChannel } from "../../src/core/sync/SocketPushChannel";
import { FakeScreenTime } from "../../test/fakes/FakeScreenTime";
import { FakeSpeech } from "../../test/fakes/FakeSpeech";
import { FakeBilling } from "./FakeBilling";
import { FakeLocationSource } from "./FakeLocationSource";
import { FakePushChannel } from "./FakePushChannel";
import { FakeWeatherSource } from "./FakeWeatherSource";
import {
  createFakeTokenStorage,
  FakeConnectivity,
  FakeDeepLinks,
  FakeLifecycle,
  FakeScreenReader,
  FakeShareSheet,
} from "./systemFakes";

type Options<DeviceClock extends Clock, Storage extends KeyValueStorage> = {
  apiBaseUrl: string;
  platform: AppDependencies["platform"];
  clock: DeviceClock;
  storage: Storage;
  transport: HttpTransport;
  /** Without it, push messages come only from `pushChannel.publish`. */
  openSocket?: (url: string) => PushSocket;
};

/** Stand-ins for everything native. Switching `connectivity` off cuts requests and the socket. */
export function createDevDependencies<DeviceClock extends Clock, Storage extends KeyValueStorage>({
  apiBaseUrl,
  platform,
  clock,
  storage,
  transport,
  openSocket,
}: Options<DeviceClock, Storage>) {
  const connectivity = new FakeConnectivity();
  const socketChannel = openSocket && new SocketPushChannel({ apiBaseUrl, clock, openSocket });
  const pushChannel = new FakePushChannel(
    clock,
    socketChannel && {
      register: (token) => (connectivity.isConnected ? socketChannel.register(token) : undefined),
      unregister: () => socketChannel.unregister(),
      onMessage: (listener) => socketChannel.onMessage(listener),
    },
  );
  connectivity.onChange((isConnected) => {
    if (isConnected && pushChannel.token) {
      socketChannel?.register(pushChannel.token);
    } else {
      socketChannel?.unregister();
    }
  });

  return {
    apiBaseUrl,
    platform,
    temperatureUnit: "celsius",
    uses24HourClock: false,
    clock,
    screenTime: new FakeScreenTime(clock, platform),
    speech: new FakeSpeech(),
    screenReader: new FakeScreenReader(),
    lifecycle: new FakeLifecycle(),
    connectivity,
    deepLinks: new FakeDeepLinks(),
    shareSheet: new FakeShareSheet(),
    storage,
    tokenStorage: createFakeTokenStorage(storage),
    transport: (request) =>
      connectivity.isConnected ? transport(request) : Promise.reject(new Error("Network is off")),
    pushChannel,
    createCommandQueue: createHttpCommandQueue,
    billing: new FakeBilling(),
    weatherSource: new FakeWeatherSource(),
    locationSource: new FakeLocationSource(),
  } satisfies AppDependencies;
}
