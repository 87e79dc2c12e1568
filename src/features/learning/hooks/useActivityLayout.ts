import { useChildLayout } from "../../../components/child/useChildLayout";

const PHONE_MAX_SHORT_SIDE = 520;
const SHORT_MAX_HEIGHT = 720;

type ActivityLayout = {
  /** A phone or a small tablet. */
  isCompact: boolean;
  /** A low landscape window, where the header and the narration sit beside the play area. */
  isShort: boolean;
  /** A phone in either orientation. */
  isPhone: boolean;
  /** A tablet in portrait, where answers are larger to fill the height. */
  isTall: boolean;
  /** The spacing between regions, in points. */
  gap: number;
  /** The type variant for answers and explanations. */
  textVariant: "titleMedium" | "titleLarge" | "headlineSmall";
  /** Larger text scrolls inside the bubble instead of shrinking the play area further. */
  maxBubbleHeight: number;
};

export function useActivityLayout(): ActivityLayout {
  const childLayout = useChildLayout();
  const { width, height, isLandscape } = childLayout;
  const isShort = isLandscape && height < SHORT_MAX_HEIGHT;
  const isPhone = Math.min(width, height) < PHONE_MAX_SHORT_SIDE;
  const isCompact = childLayout.isCompact || isShort;
  const tabletTextVariant = isCompact ? "titleLarge" : "headlineSmall";
  return {
    isCompact,
    isShort,
    isPhone,
    isTall: !isPhone && !isLandscape,
    gap: isPhone ? 8 : 16,
    textVariant: isPhone ? "titleMedium" : tabletTextVariant,
    maxBubbleHeight: isShort ? height : height / 4,
  };
}
