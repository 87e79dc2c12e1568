import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { Platform } from "react-native";
import * as iap from "react-native-iap";
import { getTemperatureUnit, getTimeZone, uses24HourClock } from "react-native-localize";

import { createDeviceLocation } from "../core/platform/native/deviceLocation";
import { keychainTokenStorage } from "../core/platform/native/keychainTokenStorage";
import { createNativeClock } from "../core/platform/native/nativeClock";
import { createNativeScreenTime } from "../core/platform/native/nativeScreenTime";
import NativeClock from "../core/platform/native/specs/NativeClock";
import NativeScreenTime from "../core/platform/native/specs/NativeScreenTime";
import NativeSpeech from "../core/platform/native/specs/NativeSpeech";
import { StoreBilling } from "../core/platform/native/StoreBilling";
import {
  createAppLifecycle,
  systemDeepLinks,
  systemScreenReader,
  systemShareSheet,
} from "../core/platform/native/systemAdapters";
import { createXhrTransport } from "../core/platform/native/xhrTransport";
import type { AppDependencies } from "../core/services/types";
import { createHttpCommandQueue } from "../core/sync/commandQueue";
import { SocketPushChannel } from "../core/sync/SocketPushChannel";
import { createHttpWeatherSource } from "../core/weather/httpWeatherSource";

type BuildSettings = { API_URL?: string; WEATHER_API_URL?: string };

/** The real adapters of a phone or tablet. */
export function createNativeDependencies(settings: BuildSettings): AppDependencies {
  if (!settings.API_URL) {
    throw new Error("API_URL is not set in app.env");
  }
  const apiBaseUrl = settings.API_URL.replace(/\/+$/, "");
  // On iOS NetInfo would otherwise probe a third-party address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const clock = createNativeClock(NativeClock, getTimeZone);
  const transport = createXhrTransport(() => new XMLHttpRequest());
  const platform = Platform.OS === "ios" ? "ios" : "android";
  return {
    apiBaseUrl,
    platform,
    temperatureUnit: getTemperatureUnit(),
    uses24HourClock: uses24HourClock(),
    clock,
    screenTime: createNativeScreenTime(NativeScreenTime),
    speech: NativeSpeech,
    screenReader: systemScreenReader,
    lifecycle: createAppLifecycle(),
    connectivity: {
      onChange: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    deepLinks: systemDeepLinks,
    shareSheet: systemShareSheet,
    storage: createAsyncStorage("lullwing"),
    tokenStorage: keychainTokenStorage,
    transport,
    pushChannel: new SocketPushChannel({
      apiBaseUrl,
      clock,
      openSocket: (url) => new WebSocket(url),
    }),
    createCommandQueue: createHttpCommandQueue,
    billing: new StoreBilling(iap, platform),
    weatherSource: settings.WEATHER_API_URL
      ? createHttpWeatherSource(settings.WEATHER_API_URL, transport)
      : null,
    locationSource: createDeviceLocation(),
  };
}
