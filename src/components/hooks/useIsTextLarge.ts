import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.5;

/** True when the system's text size leaves no room for content side by side on a phone. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
