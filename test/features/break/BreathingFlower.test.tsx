import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { BreathingFlower } from "../../../src/features/break/components/BreathingFlower";
import { renderThemed } from "../../components/renderThemed";

afterEach(() => jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false));

it.each([
  [false, { opacity: 1, transform: [{ scale: 0.56 }] }],
  [true, { opacity: 0.25, transform: [{ scale: 1 }] }],
])("with isMotionReduced %j the closed petals have the style %j", async (isReduced, expected) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduced);

  await renderThemed(<BreathingFlower size={200} isExpanded={false} durationMs={4000} hasFace />);

  const [petals] = screen.getAllByTestId("petal-ring", { includeHiddenElements: true });
  expect(petals).toHaveStyle(expected);
});
