import Geolocation from "@react-native-community/geolocation";
import { PermissionsAndroid, Platform } from "react-native";

import type { Coordinates, LocationSource } from "../../weather/types";

const POSITION_TIMEOUT_MS = 10_000;
const PROMPT_TIMEOUT_MS = 60_000;
const MAXIMUM_POSITION_AGE_MS = 3 * 60 * 60_000;

function readCoarsePosition(timeoutMs: number): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
      () => resolve(null),
      { enableHighAccuracy: false, maximumAge: MAXIMUM_POSITION_AGE_MS, timeout: timeoutMs },
    );
  });
}

/** The library's own Android request includes ACCESS_FINE_LOCATION, so it is not used. */
async function requestAndroidPermission(): Promise<boolean> {
  const result = await PermissionsAndroid.request("android.permission.ACCESS_COARSE_LOCATION");
  return result === "granted";
}

/**
 * On iOS the authorization callbacks run only when the status changes. The position request
 * settles the promise when the user has already answered the prompt.
 */
function requestIosPermission(): Promise<boolean> {
  return new Promise((resolve) => {
    Geolocation.requestAuthorization(
      () => resolve(true),
      () => resolve(false),
    );
    readCoarsePosition(PROMPT_TIMEOUT_MS).then((coordinates) => resolve(coordinates !== null));
  });
}

export function createDeviceLocation(): LocationSource {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: "whenInUse",
    enableBackgroundLocationUpdates: false,
    // LocationManager also exists on tablets without Google Play services.
    locationProvider: "android",
  });
  return {
    requestPermission: Platform.OS === "android" ? requestAndroidPermission : requestIosPermission,
    getCoordinates: () => readCoarsePosition(POSITION_TIMEOUT_MS),
  };
}
