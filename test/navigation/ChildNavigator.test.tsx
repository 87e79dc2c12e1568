import { screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import {
  advanceMinutes,
  pressButton,
  runCommand,
  startChildScreens,
} from "../features/child-shell/childScreens";

async function startLesson() {
  const device = await startChildScreens();
  await advanceMinutes(device, 30);
  await pressButton("Learn something");
  return device;
}

/** Runs the active listeners newest first, as Android does, until one consumes the press. */
function spyOnBackButton(): () => boolean {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => [...listeners].reverse().some((listener) => (listener as () => boolean)());
}

it("lets a lesson outlive the break's countdown without speaking over it", async () => {
  const device = await startLesson();

  await advanceMinutes(device, 5);

  expect(screen.queryByText("Waiting for a grown-up")).toBeNull();
  expect(device.dependencies.speech.listTexts().join()).not.toMatch(/The break is finished/);
});

it("ends a lesson at bedtime", async () => {
  const device = await startLesson();
  await runCommand(device, "setBedtime", { bedtimeAt: null });

  await advanceMinutes(device, 1);

  expect(screen.getByRole("heading", { name: "Good night, Mia" })).toBeOnTheScreen();
});

it("closes the breathing guide when the break ends", async () => {
  const device = await startChildScreens();
  await advanceMinutes(device, 30);
  await pressButton("Breathe");

  await advanceMinutes(device, 5);

  expect(screen.getByText("Waiting for a grown-up")).toBeOnTheScreen();
});

describe("Android's back button", () => {
  it.each([
    ["Child Home", 1, false],
    ["Break", 30, true],
    ["Bedtime", 240, true],
  ])("on %s, after %d minutes, has isConsumed %j", async (_screenName, minutes, expected) => {
    const pressBackButton = spyOnBackButton();
    const device = await startChildScreens();

    await advanceMinutes(device, minutes);

    expect(pressBackButton()).toBe(expected);
  });
});
