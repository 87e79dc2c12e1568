import { useWindowDimensions } from "react-native";

import type { WordListPosition } from "../logic/wordSearchLayout";
import { useActivityLayout } from "./useActivityLayout";

/** At 100% text size, and the largest at which five words fit. "none" is the sidebar. */
const FONT_SIZES = {
  phone: {
    above: { base: 16, max: 24 },
    beside: { base: 16, max: 24 },
    none: { base: 14, max: 19 },
  },
  tablet: {
    above: { base: 26, max: 40 },
    beside: { base: 34, max: 46 },
    none: { base: 22, max: 24 },
  },
};

/** Includes the system's text scale, because the board is laid out around the result. */
export function useWordListFontSize(position: WordListPosition): number {
  const { fontScale } = useWindowDimensions();
  const { base, max } = FONT_SIZES[useActivityLayout().isPhone ? "phone" : "tablet"][position];
  return Math.min(base * fontScale, max);
}
