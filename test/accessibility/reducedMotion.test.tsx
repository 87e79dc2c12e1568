import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { CountdownDisc } from "../../src/components/countdown/CountdownDisc";
import { Robot } from "../../src/components/robot/Robot";
import { countAnimatedViews } from "../components/countAnimatedViews";
import { renderThemed } from "../components/renderThemed";

function listDiscStyles(): string {
  const layers = screen.getByRole("timer").queryAll(({ props }) => "jestAnimatedStyle" in props);
  return JSON.stringify(layers.map((layer) => getAnimatedStyle(layer)));
}

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
});

it.each([
  [false, true],
  [true, false],
])("with isReduced %j the disc has isMoving %j between ticks", async (isReduced, expected) => {
  jest.useFakeTimers();
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduced);
  await renderThemed(<CountdownDisc remainingMs={30_000} totalMs={60_000} size={300} isRunning />);
  await act(() => jest.advanceTimersByTime(100));
  const initialStyles = listDiscStyles();

  await act(() => jest.advanceTimersByTime(500));

  expect(listDiscStyles() !== initialStyles).toBe(expected);
});

it("stops the robot when reduced motion is turned on while it is shown", async () => {
  await renderThemed(<Robot pose="wave" size={200} />);
  const subscriptions: unknown[][] = jest.mocked(AccessibilityInfo.addEventListener).mock.calls;
  const [, listener] = subscriptions.findLast(([name]) => name === "reduceMotionChanged")!;

  await act(() => (listener as (isReduced: boolean) => void)(true));

  expect(countAnimatedViews(screen.getByRole("img"))).toBe(0);
});
