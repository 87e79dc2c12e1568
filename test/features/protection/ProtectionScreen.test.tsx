import { screen } from "@testing-library/react-native";

import type { ScreenTimePermission } from "../../../src/core/platform/screenTime";
import { ProtectionScreen } from "../../../src/features/protection";
import { renderOnDevice } from "../../support/renderOnDevice";
import { flushUpdates, pressControl } from "../../support/setupActions";
import { startChildTablet, type TestDevice } from "../../support/TestDevice";

async function renderProtection(
  platform: "android" | "ios",
  deniedPermissions: ScreenTimePermission[] = [],
): Promise<TestDevice> {
  const device = await startChildTablet({ platform });
  for (const permission of deniedPermissions) {
    device.dependencies.screenTime.setPermission(permission, "denied");
  }
  await renderOnDevice(device, <ProtectionScreen onBack={jest.fn()} />);
  await flushUpdates();
  return device;
}

test("restores a revoked authorisation", async () => {
  await renderProtection("android", ["authorisation"]);

  await pressControl("Allow: Breaks over other apps");

  expect(screen.getByText("Everything is working")).toBeOnTheScreen();
});

test("explains usage access for emergency calls before the Android authorisation", async () => {
  await renderProtection("android", ["authorisation"]);

  expect(screen.getByText(/asks for usage access.*emergency call/)).toBeOnTheScreen();
});

test("shows an error when the system prompt cannot open", async () => {
  const device = await renderProtection("android", ["notifications"]);
  jest
    .spyOn(device.dependencies.screenTime, "requestPermission")
    .mockRejectedValue(new Error("No visible activity"));

  await pressControl("Allow: Notifications");

  expect(screen.getByRole("alert")).toBeOnTheScreen();
});

test("lists the chosen apps and then asks for usage access", async () => {
  await renderProtection("android", ["usageAccess"]);

  await pressControl("Choose apps");

  expect(screen.getByText("Talker")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Allow: Usage access" })).toBeOnTheScreen();
});

test("shows only the number of chosen apps on an iPad", async () => {
  await renderProtection("ios");

  await pressControl("Choose apps");

  expect(screen.getByText("1 app chosen")).toBeOnTheScreen();
});

test("lists only the permissions of iPadOS on an iPad", async () => {
  await renderProtection("ios");

  expect(screen.getByText(/approve Screen Time access/)).toBeOnTheScreen();
  expect(screen.queryByText("Keep running")).toBeNull();
});

test("offers no app picker under the in-app lock", async () => {
  await renderProtection("android", ["authorisation"]);

  expect(screen.queryByRole("button", { name: "Choose apps" })).toBeNull();
});
