import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Text } from "react-native-paper";

import { LIGHT_APP_THEME } from "../../src/app/theme/appTheme";
import { ChildButton } from "../../src/components/child/ChildButton";
import { ChildThemeScope } from "../../src/components/child/ChildThemeScope";
import { CountdownDisc } from "../../src/components/countdown/CountdownDisc";
import type { PictureName } from "../../src/components/pictures/Picture";
import { PictureCard } from "../../src/components/pictures/PictureCard";
import { Robot } from "../../src/components/robot/Robot";
import common from "../../src/core/i18n/locales/en/common.json";
import { countAnimatedViews } from "./countAnimatedViews";
import { renderThemed } from "./renderThemed";

describe("CountdownDisc", () => {
  const timing = { totalMs: 1_800_000, isRunning: true, size: 300, caption: "until your break" };

  it.each([
    [1_080_000, "18 minutes"],
    [60_001, "2 minutes"],
    [60_000, "1 minute"],
    [59_000, "59 seconds"],
    [1, "1 second"],
    [-500, "0 seconds"],
  ])("reads %d ms as %s", async (remainingMs, expectedText) => {
    await renderThemed(<CountdownDisc {...timing} remainingMs={remainingMs} />);

    expect(screen.getByRole("timer")).toHaveAccessibleName(`${expectedText} until your break`);
  });

  it("hides its digits but keeps its name for a screen reader", async () => {
    await renderThemed(<CountdownDisc {...timing} remainingMs={1_080_000} areDigitsHidden />);

    expect(screen.getByRole("timer", { name: /18 minutes/ })).not.toHaveTextContent(/18/);
  });
});

describe("Robot", () => {
  it.each(["idle", "wave", "cheer", "think", "sleep"] as const)("moves in %s", async (pose) => {
    await renderThemed(<Robot pose={pose} size={200} />);

    expect(countAnimatedViews(screen.getByRole("img", { name: /Pim/ }))).toBeGreaterThan(0);
  });

  it("is still when isStill is set", async () => {
    await renderThemed(<Robot pose="wave" size={200} hasFlyIn isStill />);

    expect(countAnimatedViews(screen.getByRole("img"))).toBe(0);
  });

  it("is still when the system asks for reduced motion", async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);

    await renderThemed(<Robot pose="wave" size={200} hasFlyIn />);

    expect(countAnimatedViews(screen.getByRole("img"))).toBe(0);
  });
});

it.each(Object.entries(common.pictures))("labels the %s picture", async (name, label) => {
  await renderThemed(<PictureCard name={name as PictureName} />);

  expect(screen.getByRole("img", { name: label })).toBeOnTheScreen();
});

it("gives a child's button a 72-point target", async () => {
  await renderThemed(<ChildButton label="Close" icon="close" isIconOnly onPress={jest.fn()} />);

  expect(screen.getByRole("button", { name: "Close" })).toHaveStyle({
    minWidth: 72,
    minHeight: 72,
  });
});

it("keeps child screens light in the dark theme", async () => {
  await renderThemed(
    <ChildThemeScope>
      <Text>Hello</Text>
    </ChildThemeScope>,
    { isDark: true },
  );

  expect(screen.getByText("Hello")).toHaveStyle({ color: LIGHT_APP_THEME.colors.onSurface });
});
