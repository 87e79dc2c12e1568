import { screen } from "@testing-library/react-native";

import { deviceRoleAtom } from "../../../src/atoms/tabletAtoms";
import type { TabletConfig } from "../../../src/core/api/types";
import { parentGateAtom } from "../../../src/core/pin/ParentGate";
import { hashPin } from "../../../src/core/pin/pinHash";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { tabletSettingsAtom } from "../../../src/core/tablet/SettingsStore";
import { scheduleDraftsAtom } from "../../../src/features/schedule/scheduleDraftsAtom";
import { SetupNavigator } from "../../../src/navigation/SetupNavigator";
import { CHILD_ID, MINUTE_MS, PARENT, TEST_PIN } from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { enterNewPin, enterPin, fillField, pressControl } from "../../support/setupActions";
import { stubHardwareBack } from "../../support/stubHardwareBack";
import { startNewDevice, type TestDevice } from "../../support/TestDevice";

const ALLOW_LABEL = "Allow: Breaks over other apps";
const APPS_TITLE = "Does Mia use an app to communicate?";

async function startSetup(configChanges: Partial<TabletConfig> = {}): Promise<TestDevice> {
  const device = await startNewDevice();
  const { server, services } = device;
  server.updateConfig(configChanges);
  server.handle("PUT /tablet/mode", ({ body }) => {
    server.updateConfig(body);
    return server.config;
  });
  if (server.config.mode === "single") {
    await services.account.signIn({ token: "parent-token", user: PARENT });
  }
  await services.tablet.register({ deviceToken: "device-token", config: server.config });
  await renderOnDevice(device, <SetupNavigator />);
  return device;
}

async function reachAppsStep(): Promise<TestDevice> {
  const device = await startSetup();
  await enterNewPin(TEST_PIN);
  await pressControl(ALLOW_LABEL);
  await pressControl("Continue");
  return device;
}

async function denyAuthorisation(device: TestDevice): Promise<void> {
  device.dependencies.screenTime.promptAnswer = "denied";
  await pressControl(ALLOW_LABEL);
}

test("starts the first interval with the saved schedule", async () => {
  const device = await reachAppsStep();
  await pressControl(/No, continue/);
  await fillField("Play for", "20");
  await pressControl("Save schedule");

  await pressControl("Start now");

  expect(device.read(deviceRoleAtom)).toBe("childTablet");
  expect(device.read(sessionAtom)?.schedule.playMinutes).toBe(20);
});

test("returns from the practice run without starting a session", async () => {
  const device = await reachAppsStep();
  await pressControl(/No, continue/);
  await pressControl("Save schedule");
  await pressControl("Try it together");

  await pressControl("Stop practice");

  expect(screen.getByText("All set for Mia")).toBeOnTheScreen();
  expect(device.read(sessionAtom)).toBeNull();
});

test("stores the communication app as always allowed", async () => {
  const device = await reachAppsStep();

  await pressControl(/Yes, keep it available/);
  await pressControl("Choose apps");

  expect(device.dependencies.screenTime.allowedApps).toMatchObject([{ name: "Talker" }]);
});

test("resumes at the same step after a restart and the PIN", async () => {
  const device = await reachAppsStep();
  await screen.unmount();
  await device.restart();

  await renderOnDevice(device, <SetupNavigator />);
  await enterPin(TEST_PIN);

  expect(screen.getByText(APPS_TITLE)).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 5, max: 7 });
});

test.each([
  ["two idle minutes", (device: TestDevice) => device.advance(2 * MINUTE_MS)],
  ["leaving the app", (device: TestDevice) => device.dependencies.lifecycle.setInForeground(false)],
])("locks an unfinished setup after %s", async (_description, leaveSetup) => {
  const device = await reachAppsStep();

  await runAndRender(() => leaveSetup(device));

  expect(screen.getByText("Enter the parent PIN")).toBeOnTheScreen();
});

test("closes the parent gate when the timers start", async () => {
  const device = await reachAppsStep();
  await pressControl(/No, continue/);
  await pressControl("Save schedule");

  await pressControl("Start now");

  expect(device.read(parentGateAtom).status).toBe("closed");
});

test("keeps unsaved schedule edits after going back", async () => {
  await reachAppsStep();
  await pressControl(/No, continue/);
  await fillField("Play for", "20");

  await pressControl("Back");
  await pressControl(/No, continue/);

  expect(screen.getByLabelText("Play for")).toHaveDisplayValue("20");
});

test("leaves no schedule draft after saving", async () => {
  const device = await reachAppsStep();
  await pressControl(/No, continue/);
  await fillField("Play for", "20");

  await pressControl("Save schedule");

  expect(device.read(scheduleDraftsAtom)[CHILD_ID]).toBeUndefined();
});

test("goes back one step on Android's back button", async () => {
  const pressBack = stubHardwareBack();
  await reachAppsStep();

  await pressBack();

  expect(screen.getByText("Let Pim step in")).toBeOnTheScreen();
});

test("keeps the child's existing PIN on request", async () => {
  const device = await startSetup(hashPin(TEST_PIN));

  await pressControl("Keep the current PIN");

  expect(screen.getByText("Let Pim step in")).toBeOnTheScreen();
  expect(device.server.listRequests(`PUT /children/${CHILD_ID}/pin`)).toEqual([]);
});

test("undoes the registration when the parent goes back from the first step", async () => {
  const device = await startSetup();
  device.server.handle(`DELETE /children/${CHILD_ID}/tablet`, () =>
    device.server.refuse("GET /tablet/config", 401, "deviceRemoved"),
  );

  await pressControl("Back");
  await pressControl("Stop setup");

  expect(screen.getByRole("button", { name: "Sign in with e-mail" })).toBeOnTheScreen();
});

describe("authorisation", () => {
  test("explains a denial and accepts a retry", async () => {
    const device = await startSetup({ mode: "paired" });
    await denyAuthorisation(device);
    expect(screen.getByText(/Mia can still open other apps/)).toBeOnTheScreen();
    device.dependencies.screenTime.promptAnswer = "granted";

    await pressControl("Try again");

    expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
  });

  test("continues with the in-app lock in single mode", async () => {
    const device = await startSetup();
    await enterNewPin(TEST_PIN);
    await denyAuthorisation(device);

    await pressControl("Use the in-app lock");

    expect(screen.getByText(APPS_TITLE)).toBeOnTheScreen();
  });

  test("falls back from paired to single mode without asking again", async () => {
    const device = await startSetup({ mode: "paired" });
    await denyAuthorisation(device);

    await pressControl("Use this tablet only, with the in-app lock");
    await enterNewPin(TEST_PIN);

    expect(device.read(tabletSettingsAtom)?.mode).toBe("single");
    expect(screen.getByText(APPS_TITLE)).toBeOnTheScreen();
  });

  test("stays on the step when the fallback cannot reach the server", async () => {
    const device = await startSetup({ mode: "paired" });
    await pressControl("Continue without permission");
    await runAndRender(() => device.setOnline(false));

    await pressControl("Use this tablet only, with the in-app lock");

    expect(screen.getByRole("alert")).toHaveTextContent(/reach the server/);
  });

  test("explains an unsupported device and lets it continue", async () => {
    const device = await startSetup({ mode: "paired" });

    await runAndRender(() =>
      device.dependencies.screenTime.setPermission("authorisation", "unsupported"),
    );

    expect(screen.getByText(/doesn’t offer that permission/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
  });
});
