import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { runAndRender } from "../../support/renderOnDevice";
import { advanceMinutes, runCommand, startChildScreens } from "../child-shell/childScreens";

it("shows and speaks the heads-up", async () => {
  const device = await startChildScreens();

  await advanceMinutes(device, 25);

  expect(screen.getByText("Break in 5 minutes")).toBeOnTheScreen();
  expect(device.dependencies.speech.listTexts().at(-1)).toBe(
    "Break in 5 minutes. Find a good place to stop.",
  );
});

it("leaves after 8 seconds", async () => {
  const device = await startChildScreens();
  await advanceMinutes(device, 25);

  await runAndRender(() => device.advance(8000));

  expect(screen.queryByText("Break in 5 minutes")).toBeNull();
});

it("shows a change to the break's length over the Break screen", async () => {
  const device = await startChildScreens();
  await advanceMinutes(device, 30);

  await runCommand(device, "addTime", { target: "break" });

  expect(screen.getByText("10 minutes of break left")).toBeOnTheScreen();
});

it("failure case 16: a screen reader hears the warning once and no ticks", async () => {
  const device = await startChildScreens();
  const { screenReader } = device.dependencies;
  await advanceMinutes(device, 28);
  screenReader.isOn = true;

  await advanceMinutes(device, 1);
  for (let second = 0; second < 12; second += 1) {
    await runAndRender(() => device.advance(1000));
  }

  expect(screenReader.announcements).toEqual(["Break in 1 minute. Finish what you are doing."]);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  expect(screen.getByRole("timer")).toHaveProp("aria-live", "off");
});
