import { AppRegistry } from "react-native";

import { registerApp } from "../../src/app/registerApp";
import { sessionAtom } from "../../src/core/tablet/SessionStore";
import { MINUTE_MS, parseTestTime } from "../support/builders";
import { startChildTablet, type TestDevice } from "../support/TestDevice";

function runBackgroundTask(device: TestDevice) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  registerApp(device.dependencies);
  const [, provideTask] = registerHeadlessTask.mock.lastCall!;
  return provideTask()({});
}

describe("Android's background task", () => {
  it("replans the break after the screen was off, with no screen of ours open", async () => {
    const device = await startChildTablet();
    const { screenTime, lifecycle } = device.dependencies;
    await device.kill();
    lifecycle.setInForeground(false);
    screenTime.setScreenOn(false);
    device.clock.advance(10 * MINUTE_MS);
    screenTime.setScreenOn(true);

    await runBackgroundTask(device);

    expect(screenTime.plan?.transitions.find(({ type }) => type === "lock")?.at).toBe(
      parseTestTime("16:40:00"),
    );
  });

  it("advances the session while timers are suspended", async () => {
    const device = await startChildTablet();
    device.clock.advanceWithoutTimers(30 * MINUTE_MS);

    await runBackgroundTask(device);

    expect(device.read(sessionAtom)?.state).toBe("onBreak");
  });

  it("finishes when its work fails, so that the wake lock is released", async () => {
    const device = await startChildTablet();
    const error = new Error("getStatus failed");
    jest.spyOn(device.dependencies.screenTime, "getStatus").mockRejectedValueOnce(error);
    const consoleError = jest.spyOn(console, "error").mockImplementation();

    await runBackgroundTask(device);

    expect(consoleError).toHaveBeenCalledWith(error);
  });
});
