import { screen } from "@testing-library/react-native";

import { setWindowSize } from "../components/renderThemed";
import {
  advanceMinutes,
  pressButton,
  startChildScreens,
} from "../features/child-shell/childScreens";
import { runAndRender } from "../support/renderOnDevice";
import { findCommonAncestor, listClippedTexts, listPinnedTexts } from "./textLayout";

const BANNER_DURATION_MS = 8000;

/** Advances a new play interval by `minutes`, and then until any warning banner has left. */
async function openAfterMinutes(minutes: number): Promise<void> {
  const device = await startChildScreens({ schedule: { bedtimeSteps: ["teeth", "lightsOut"] } });
  await advanceMinutes(device, minutes);
  await runAndRender(() => device.advance(BANNER_DURATION_MS));
}

beforeEach(() => setWindowSize(360, 640, 2));

it.each([
  { name: "Child Home", minutes: 1, buttonName: "Try it together" },
  { name: "Break", minutes: 30, buttonName: "Breathe" },
  { name: "the end of a break", minutes: 35, buttonName: "Grown-up PIN" },
  { name: "Bedtime", minutes: 4 * 60, buttonName: "Say it again" },
  { name: "the morning after Bedtime", minutes: 14 * 60, buttonName: "Grown-up PIN" },
])("scrolls all of $name and clips no text at 200%", async ({ minutes, buttonName }) => {
  await openAfterMinutes(minutes);

  expect(screen.getByRole("button", { name: buttonName })).toBeOnTheScreen();
  expect(listPinnedTexts()).toEqual([]);
  expect(listClippedTexts()).toEqual([]);
});

it.each([
  { minutes: 1, buttonName: "Try it together" },
  { minutes: 30, buttonName: "Breathe" },
  { minutes: 30, buttonName: "Ideas" },
])("scrolls all of the $buttonName screen and clips no text at 200%", async (example) => {
  await openAfterMinutes(example.minutes);

  await pressButton(example.buttonName);

  expect(screen.queryByRole("button", { name: example.buttonName })).toBeNull();
  expect(listPinnedTexts()).toEqual([]);
  expect(listClippedTexts()).toEqual([]);
});

it.each([
  [1, "row"],
  [2, "column"],
] as const)(
  "at a font scale of %d a landscape break's steps and actions form a %s",
  async (fontScale, flexDirection) => {
    await setWindowSize(1180, 820, fontScale);

    await openAfterMinutes(30);

    const steps = screen.getByRole("img", { name: /^Step 3 of 4/ });
    expect(findCommonAncestor(steps, screen.getByText("Breathe"))).toHaveStyle({ flexDirection });
  },
);

it("wraps the warning banner's text and clips none at 200%", async () => {
  await advanceMinutes(await startChildScreens(), 25);

  expect(screen.getByText("Break in 5 minutes").parent).toHaveStyle({ flexShrink: 1 });
  expect(listClippedTexts()).toEqual([]);
});
