import { screen } from "@testing-library/react-native";

import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { PracticeRunScreen } from "../../../src/features/practice-run";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { startNewDevice, type TestDevice } from "../../support/TestDevice";
import {
  advanceMinutes,
  pressButton,
  runCommand,
  startChildScreens,
} from "../child-shell/childScreens";

async function startPractice() {
  const device = await startChildScreens({ schedule: { headsUpMinutes: 3 } });
  await pressButton("Try it together");
  return device;
}

async function advanceSeconds(device: TestDevice, ...durations: number[]) {
  for (const seconds of durations) {
    await runAndRender(() => device.advance(seconds * 1000));
  }
}

it("speaks the real words of each step in 80 seconds", async () => {
  const device = await startPractice();

  await advanceSeconds(device, 15, 20, 20, 25);

  expect(device.dependencies.speech.listTexts().slice(-4)).toEqual([
    "Break in 3 minutes. Find a good place to stop.",
    "Break in 1 minute. Finish what you are doing.",
    expect.stringMatching(/^It’s break time/),
    expect.stringMatching(/^The break is finished/),
  ]);
});

it("runs the last minute in 20 seconds, and removes its banner after 8", async () => {
  const device = await startPractice();

  await advanceSeconds(device, 15, 20, 10);

  expect(screen.getByRole("timer")).toHaveAccessibleName("30 seconds until your break");
  expect(screen.queryByText("Break in 1 minute")).toBeNull();
});

it("locks nothing and leaves the real session as it was", async () => {
  const device = await startPractice();
  const initialSession = device.read(sessionAtom)!;

  await advanceSeconds(device, 15, 20, 20, 25);
  await pressButton("Resume");
  await pressButton("Back to the game");

  expect(device.read(sessionAtom)).toEqual({ ...initialSession, updatedAt: expect.any(Number) });
  expect(device.dependencies.screenTime.returnCount).toBe(0);
  expect(screen.getByRole("button", { name: "Try it together" })).toBeOnTheScreen();
});

it("gives way to a real heads-up", async () => {
  const device = await startPractice();

  await advanceMinutes(device, 27);

  expect(screen.queryByRole("button", { name: "Stop practice" })).toBeNull();
  expect(screen.getByRole("timer")).toHaveAccessibleName("3 minutes until your break");
});

it("gives way to the banner of a parent's time change", async () => {
  const device = await startPractice();

  await runCommand(device, "addTime", { target: "play" });

  expect(screen.queryByRole("button", { name: "Stop practice" })).toBeNull();
});

it("gives way to a real break", async () => {
  const device = await startPractice();

  await advanceMinutes(device, 30);

  expect(screen.getByRole("button", { name: "Breathe" })).toBeOnTheScreen();
});

it("runs and stops during setup, before there is a session", async () => {
  const onClose = jest.fn();
  const device = await startNewDevice();
  await device.services.tablet.register({
    deviceToken: "device-token",
    config: device.server.config,
  });
  await renderOnDevice(device, <PracticeRunScreen onClose={onClose} />);

  await pressButton("Next");
  await pressButton("Stop practice");

  expect(screen.getByText("Break in 5 minutes")).toBeOnTheScreen();
  expect(onClose).toHaveBeenCalledTimes(1);
});
