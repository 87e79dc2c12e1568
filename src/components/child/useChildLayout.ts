import { useWindowDimensions } from "react-native";

const COMPACT_MAX_WIDTH = 700;
const COMPACT_MAX_HEIGHT = 700;
const NARROW_MAX_WIDTH = 520;
const SMALL_PHONE_MAX_HEIGHT = 800;

type ChildLayout = {
  width: number;
  height: number;
  fontScale: number;
  /** A phone or a small tablet, where child screens use smaller text and margins. */
  isCompact: boolean;
  isLandscape: boolean;
  /** A phone in portrait. */
  isNarrow: boolean;
  /** A phone in portrait that has the height for only one row of picture cards. */
  isSmallPhone: boolean;
};

export function useChildLayout(): ChildLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isNarrow = width < NARROW_MAX_WIDTH;

  return {
    width,
    height,
    fontScale,
    isCompact: width < COMPACT_MAX_WIDTH || height < COMPACT_MAX_HEIGHT,
    isLandscape: width > height,
    isNarrow,
    isSmallPhone: isNarrow && height < SMALL_PHONE_MAX_HEIGHT,
  };
}
