import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { parentGateAtom } from "../../src/core/pin/ParentGate";
import {
  advanceMinutes,
  pressButton,
  runCommand,
  startChildScreens,
} from "../features/child-shell/childScreens";
import { stubHardwareBack } from "../support/stubHardwareBack";

async function startLesson() {
  const device = await startChildScreens();
  await advanceMinutes(device, 30);
  await pressButton("Learn something");
  return device;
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

describe("when the Break screen fails to render", () => {
  async function startFailingBreak() {
    const device = await startChildScreens();
    jest.spyOn(console, "error").mockImplementation();
    jest.spyOn(device.dependencies.screenTime, "setKeepAwake").mockImplementation(() => {
      throw new Error("setKeepAwake failed");
    });
    await advanceMinutes(device, 35);
    return device;
  }

  it("the PIN is still within reach", async () => {
    const device = await startFailingBreak();

    await pressButton("Grown-ups");

    expect(device.read(parentGateAtom).status).toBe("pinEntry");
  });

  it("the robot says so aloud", async () => {
    const device = await startFailingBreak();

    expect(device.dependencies.speech.listTexts().at(-1)).toMatch(/ask a grown-up/);
  });

  it("Android's back button does not leave the lock", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const pressBack = stubHardwareBack();

    await startFailingBreak();

    expect(await pressBack()).toBe(true);
  });

  it("the next state shows its own screen", async () => {
    const device = await startFailingBreak();

    await runCommand(device, "resume");

    expect(screen.getByRole("button", { name: "Back to the game" })).toBeOnTheScreen();
  });
});

describe("Android's back button", () => {
  it.each([
    ["Child Home", 1, false],
    ["Break", 30, true],
    ["Bedtime", 240, true],
  ])("on %s, after %d minutes, has isConsumed %j", async (_screenName, minutes, expected) => {
    jest.replaceProperty(Platform, "OS", "android");
    const pressBack = stubHardwareBack();
    const device = await startChildScreens();

    await advanceMinutes(device, minutes);

    expect(await pressBack()).toBe(expected);
  });
});
