import { screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet, type TextStyle } from "react-native";
import type { TestInstance } from "test-renderer";

// Jest computes no layout, so these functions read the props and styles that would cut text off.

function getStyle(element: TestInstance): TextStyle {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function getText(element: TestInstance): string {
  return element.children
    .map((child) => (typeof child === "string" ? child : getText(child)))
    .join("");
}

/** The ancestors of `element` from its parent upwards. */
function listAncestors({ parent }: TestInstance): TestInstance[] {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

export function findCommonAncestor(first: TestInstance, second: TestInstance): TestInstance {
  const secondAncestors = listAncestors(second);
  return listAncestors(first).find((ancestor) => secondAncestors.includes(ancestor))!;
}

function isVerticalScrollView({ type, props }: TestInstance): boolean {
  return type === "RCTScrollView" && !props.horizontal;
}

export function isScrollable(element: TestInstance): boolean {
  return listAncestors(element).some(isVerticalScrollView);
}

/** The texts that the system's font scale enlarges, including those hidden from screen readers. */
function listScaledTexts(): TestInstance[] {
  return screen
    .getAllByText(/\w/, { includeHiddenElements: true })
    .filter(({ props }) => props.allowFontScaling !== false);
}

/** Text with `maxFontSizeMultiplier` needs one scaled line. Other text can wrap to any height. */
function getRequiredHeight(text: TestInstance): number {
  const { maxFontSizeMultiplier } = text.props;
  if (!maxFontSizeMultiplier) {
    return Infinity;
  }
  const { fontSize = 14, lineHeight = fontSize } = getStyle(text);
  return lineHeight * Math.min(Dimensions.get("window").fontScale, maxFontSizeMultiplier);
}

function exceedsFixedHeight(text: TestInstance): boolean {
  return [text, ...listAncestors(text)]
    .map(getStyle)
    .flatMap(({ height, maxHeight }) => [height, maxHeight])
    .some((limit) => typeof limit === "number" && limit < getRequiredHeight(text));
}

/** Lists the texts that are limited to one line or that can outgrow a fixed height. */
export function listClippedTexts(): string[] {
  return listScaledTexts()
    .filter((text) => text.props.numberOfLines === 1 || exceedsFixedHeight(text))
    .map(getText);
}

/** Lists the texts outside a vertical scroll view, which large text could push off the screen. */
export function listPinnedTexts(): string[] {
  return listScaledTexts()
    .filter((text) => !isScrollable(text))
    .map(getText);
}
