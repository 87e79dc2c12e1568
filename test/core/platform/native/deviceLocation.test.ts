import Geolocation from "@react-native-community/geolocation";
import { PermissionsAndroid, Platform } from "react-native";

import { createDeviceLocation } from "../../../../src/core/platform/native/deviceLocation";

jest.mock("@react-native-community/geolocation", () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const COORDINATES = { latitude: 48.14, longitude: 11.58 };
const geolocation = Geolocation as unknown as Record<keyof typeof Geolocation, jest.Mock>;

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

test("reads a coarse position without prompting", async () => {
  geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: COORDINATES }),
  );

  await expect(createDeviceLocation().getCoordinates()).resolves.toEqual(COORDINATES);

  expect(geolocation.setRNConfiguration.mock.calls[0][0]).toMatchObject({
    skipPermissionRequests: true,
  });
  expect(geolocation.getCurrentPosition.mock.calls[0][2]).toMatchObject({
    enableHighAccuracy: false,
  });
});

test("gives null when the position is unavailable", async () => {
  geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code: 1 }));

  await expect(createDeviceLocation().getCoordinates()).resolves.toBeNull();
});

test("requests only coarse location on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const request = jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");

  await expect(createDeviceLocation().requestPermission()).resolves.toBe(true);

  expect(request.mock.calls).toEqual([["android.permission.ACCESS_COARSE_LOCATION"]]);
});

test.each([
  [0, true],
  [1, false],
])("on iOS authorization callback %i resolves to %s", async (callbackIndex, expected) => {
  geolocation.requestAuthorization.mockImplementation((...callbacks) => callbacks[callbackIndex]());

  await expect(createDeviceLocation().requestPermission()).resolves.toBe(expected);
});

test("on iOS an earlier denial resolves although no authorization callback runs", async () => {
  geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code: 1 }));

  await expect(createDeviceLocation().requestPermission()).resolves.toBe(false);
});
