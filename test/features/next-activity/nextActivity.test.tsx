import { screen } from "@testing-library/react-native";

import { runAndRender } from "../../support/renderOnDevice";
import {
  advanceMinutes,
  pressButton,
  runCommand,
  startChildScreens,
} from "../child-shell/childScreens";

function startWithCards() {
  return startChildScreens({ schedule: { nextActivityCards: ["snack", "blocks"] } });
}

it("shows and speaks the card from Child Home when the break opens", async () => {
  const device = await startWithCards();
  await pressButton("Blocks");

  await advanceMinutes(device, 30);

  expect(screen.getByRole("button", { name: /First break, then blocks/ })).toBeOnTheScreen();
  expect(device.dependencies.speech.listTexts().at(-1)).toMatch(/First break, then blocks/);
});

it("lets the child choose again during the break", async () => {
  const device = await startWithCards();
  await advanceMinutes(device, 30);
  await pressButton("Blocks");

  await pressButton(/Choose again/);
  await pressButton("Snack");

  expect(screen.getByRole("button", { name: /First break, then snack/ })).toBeOnTheScreen();
});

it("offers the cards again in the next interval", async () => {
  const device = await startWithCards();
  await pressButton("Blocks");
  await advanceMinutes(device, 35);
  await runCommand(device, "resume");

  await pressButton("Back to the game");

  expect(screen.getByRole("heading", { name: "What comes next?" })).toBeOnTheScreen();
});

it("keeps the chosen card through a clock correction", async () => {
  const device = await startWithCards();
  const { clock } = device.services;
  await device.setOnline(false);
  await runCommand(device, "startBreak");
  await advanceMinutes(device, 2);
  await runCommand(device, "resume");
  await pressButton("Back to the game");
  await pressButton("Blocks");

  await runAndRender(() => clock.correctFromServer(clock.getNowMs() + 5000, 0));
  await advanceMinutes(device, 30);

  expect(screen.getByRole("button", { name: /First break, then blocks/ })).toBeOnTheScreen();
});

it("shows the bedtime steps from the first bedtime warning", async () => {
  const schedule = { bedtimeSteps: ["bath" as const] };
  const device = await startChildScreens({ startTime: "19:40:00", schedule });

  await advanceMinutes(device, 5);

  expect(screen.getByRole("img", { name: "1. Bath" })).toBeOnTheScreen();
});

describe("for a child who cannot read", () => {
  it("asks aloud for a card after the heads-up banner", async () => {
    const device = await startWithCards();
    await advanceMinutes(device, 25);

    await advanceMinutes(device, 0.2);

    expect(device.dependencies.speech.listTexts().slice(-2)).toEqual([
      expect.stringMatching(/^Break in 5 minutes/),
      expect.stringMatching(/Tap a picture/),
    ]);
  });

  it("asks aloud for a card when the break opens without one", async () => {
    const device = await startWithCards();

    await advanceMinutes(device, 30);

    expect(device.dependencies.speech.listTexts().at(-1)).toMatch(/Tap a picture/);
  });

  it("names the card that the child taps on Child Home", async () => {
    const device = await startWithCards();

    await pressButton("Blocks");

    expect(device.dependencies.speech.listTexts().at(-1)).toMatch(/^You chose blocks/);
  });

  it("speaks the bedtime steps after the bedtime banner", async () => {
    const schedule = { bedtimeSteps: ["bath" as const, "story" as const] };
    const device = await startChildScreens({ startTime: "19:40:00", schedule });
    await advanceMinutes(device, 5);

    await advanceMinutes(device, 0.2);

    expect(device.dependencies.speech.listTexts().at(-1)).toMatch(/First bath, then story/);
  });
});
