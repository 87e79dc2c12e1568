import { screen } from "@testing-library/react-native";

import type { ChildSchedule } from "../../../src/core/api/types";
import { SAMPLE_ALLOWED_APP } from "../../fakes/FakeScreenTime";
import {
  advanceMinutes,
  pressButton,
  runCommand,
  startChildScreens,
} from "../child-shell/childScreens";

async function startBedtime(schedule?: Partial<ChildSchedule>) {
  const device = await startChildScreens({ startTime: "19:40:00", schedule });
  device.dependencies.screenTime.allowedApps = [SAMPLE_ALLOWED_APP];
  await advanceMinutes(device, 20);
  return device;
}

it("says good night, and again on request", async () => {
  const expectedText = "Good night, Mia. The tablet is going to sleep too.";
  const device = await startBedtime();

  await pressButton("Say it again");

  expect(screen.getByRole("heading", { name: "Good night, Mia" })).toBeOnTheScreen();
  expect(device.dependencies.speech.listTexts().slice(-2)).toEqual([expectedText, expectedText]);
});

it("shows and speaks the bedtime steps in order", async () => {
  const device = await startBedtime({ bedtimeSteps: ["teeth", "lightsOut"] });

  expect(screen.getByRole("img", { name: "2. Lights out" })).toBeOnTheScreen();
  expect(device.dependencies.speech.listTexts().at(-1)).toMatch(/First teeth, then lights out\.$/);
});

it("says good morning from 06:00 and stays locked", async () => {
  const device = await startBedtime();

  await advanceMinutes(device, 10 * 60);

  expect(screen.getByRole("heading", { name: "Good morning, Mia" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Grown-up PIN" })).toBeOnTheScreen();
});

it("failure case 10: opens an always-allowed app at night", async () => {
  const device = await startBedtime();

  await pressButton("Open Talker");

  expect(device.dependencies.screenTime.openedAppIds).toEqual([SAMPLE_ALLOWED_APP.id]);
});

it("gives way to Child Home after a resume", async () => {
  const device = await startBedtime();

  await runCommand(device, "resume");

  expect(screen.getByRole("timer")).toHaveAccessibleName("30 minutes until your break");
});
