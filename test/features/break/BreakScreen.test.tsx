import { screen, userEvent } from "@testing-library/react-native";

import { parentGateAtom } from "../../../src/core/pin/ParentGate";
import { SAMPLE_ALLOWED_APP } from "../../fakes/FakeScreenTime";
import { EXPIRED_TRIAL } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import type { TabletOptions } from "../../support/TestDevice";
import {
  advanceMinutes,
  pressButton,
  runCommand,
  startChildScreens,
} from "../child-shell/childScreens";

async function startBreak(options?: TabletOptions) {
  const device = await startChildScreens(options);
  device.dependencies.screenTime.allowedApps = [SAMPLE_ALLOWED_APP];
  await advanceMinutes(device, 30);
  return device;
}

it("counts the break down", async () => {
  const device = await startBreak();

  await advanceMinutes(device, 1);

  expect(screen.getByRole("timer")).toHaveAccessibleName("4 minutes of break left");
});

it("speaks its encouragement, and again on request", async () => {
  const device = await startBreak();

  await pressButton("Say it again");

  const texts = device.dependencies.speech.listTexts();
  expect(texts.filter((text) => text.startsWith("It’s break time."))).toHaveLength(2);
});

it.each([
  [true, /tap the puzzle piece.*tap the curly lines.*tap the light bulb/],
  [false, /^(?!.*puzzle).*tap the curly lines.*tap the light bulb/s],
])("with learningOn %j names the picture of each button aloud", async (learningOn, expected) => {
  const device = await startBreak({ schedule: { learningOn } });

  expect(device.dependencies.speech.listTexts().at(-1)).toMatch(expected);
});

it("shows the robot", async () => {
  await startBreak();

  expect(screen.getByRole("img", { name: /Pim/ })).toBeOnTheScreen();
});

it("offers no lesson when learning is off", async () => {
  await startBreak({ schedule: { learningOn: false } });

  expect(screen.queryByRole("button", { name: "Learn something" })).toBeNull();
});

it("has no replay button when the voice is off", async () => {
  await startBreak({ schedule: { voiceOn: false } });

  expect(screen.queryByRole("button", { name: "Say it again" })).toBeNull();
});

it("offers only the off-screen options without a membership", async () => {
  await startBreak({ config: { membership: EXPIRED_TRIAL } });

  expect(screen.getByRole("button", { name: "Breathe" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Learn something" })).toBeNull();
  expect(screen.queryByText(/membership|trial/i)).toBeNull();
});

describe("when the countdown has ended", () => {
  it("waits for a parent", async () => {
    const device = await startBreak();

    await advanceMinutes(device, 5);

    expect(screen.getByText("Waiting for a grown-up")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Back to the game" })).toBeNull();
  });

  it("asks for the PIN to resume", async () => {
    const device = await startBreak();
    await advanceMinutes(device, 5);

    await pressButton("Grown-up PIN");

    expect(device.read(parentGateAtom)).toEqual({ status: "pinEntry", purpose: "resume" });
  });

  it.each([
    [-1, false],
    [4, true],
    [5, false],
  ])("at minute %d of waiting has isKeptAwake %j", async (waitingMinutes, expected) => {
    const device = await startBreak();
    await advanceMinutes(device, 4);
    await advanceMinutes(device, Math.min(1, waitingMinutes + 1));

    await advanceMinutes(device, Math.max(0, waitingMinutes));

    expect(device.dependencies.screenTime.isKeptAwake).toBe(expected);
  });

  it("says aloud after a resume which button returns to the game", async () => {
    const device = await startBreak();
    await advanceMinutes(device, 5);

    await runCommand(device, "resume");

    expect(device.dependencies.speech.listTexts().at(-1)).toMatch(/tap the triangle/);
  });

  it("returns to the game after a resume", async () => {
    const device = await startBreak();
    await advanceMinutes(device, 5);
    await runCommand(device, "resume");

    await pressButton("Back to the game");

    expect(device.dependencies.screenTime).toMatchObject({ returnCount: 1, isKeptAwake: false });
    expect(screen.getByRole("timer")).toHaveAccessibleName("30 minutes until your break");
  });
});

describe("always-allowed apps", () => {
  it("failure case 10: opens one during the break", async () => {
    const device = await startBreak();

    await pressButton("Open Talker");

    expect(device.dependencies.screenTime.openedAppIds).toEqual([SAMPLE_ALLOWED_APP.id]);
  });

  it("says so when the app does not open", async () => {
    const device = await startBreak();
    jest.spyOn(device.dependencies.screenTime, "openAllowedApp").mockResolvedValue(false);

    await pressButton("Open Talker");

    expect(screen.getByText(/Talker didn’t open/)).toBeOnTheScreen();
  });

  it("points to the Home Screen on an iPad", async () => {
    await startBreak({ platform: "ios" });

    expect(screen.getByText(/still open from the Home Screen/)).toBeOnTheScreen();
  });
});

describe("off-screen options", () => {
  it("guides the breath in, out and in again", async () => {
    const device = await startBreak();
    await pressButton("Breathe");

    for (const durationMs of [3000, 4000, 5000]) {
      await runAndRender(() => device.advance(durationMs));
    }

    expect(device.dependencies.speech.listTexts().slice(-3)).toEqual([
      "Breathe in",
      "Breathe out",
      "Breathe in",
    ]);
  });

  it("speaks the idea that the child taps", async () => {
    const device = await startBreak();
    await pressButton("Ideas");

    await userEvent.press(screen.getByRole("checkbox", { name: "Drink" }));

    expect(device.dependencies.speech.listTexts().at(-1)).toMatch(/Get some water/);
  });

  it("goes back to the break", async () => {
    await startBreak();
    await pressButton("Ideas");

    await pressButton("Back to the break");

    expect(screen.getByRole("button", { name: "Breathe" })).toBeOnTheScreen();
  });
});
