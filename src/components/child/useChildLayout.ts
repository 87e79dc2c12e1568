import { useWindowDimensions } from "react-native";

const COMPACT_MAX_WIDTH = 700;
const COMPACT_MAX_HEIGHT = 700;

/** `isCompact`: a phone or a small tablet, where child screens use smaller text and margins. */
export function useChildLayout() {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    width,
    height,
    fontScale,
    isCompact: width < COMPACT_MAX_WIDTH || height < COMPACT_MAX_HEIGHT,
    isLandscape: width > height,
  };
}
