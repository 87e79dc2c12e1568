import { useChildLayout } from "../../../components/child/useChildLayout";

const NARROW_MAX_WIDTH = 520;
const SHORT_MAX_HEIGHT = 500;

type ActivityLayout = {
  /** A phone or a small tablet. */
  isCompact: boolean;
  /** A phone in landscape, where the header and the narration sit beside the play area. */
  isShort: boolean;
  /** A phone in either orientation. */
  isPhone: boolean;
  /** The spacing between regions, in points. */
  gap: number;
  /** Larger text scrolls inside the bubble instead of shrinking the play area further. */
  maxBubbleHeight: number;
};

export function useActivityLayout(): ActivityLayout {
  const { width, height, isCompact, isLandscape } = useChildLayout();
  const isShort = isLandscape && height < SHORT_MAX_HEIGHT;
  const isPhone = isShort || width < NARROW_MAX_WIDTH;
  const maxBubbleHeight = isShort ? height : height / 4;
  return { isCompact, isShort, isPhone, gap: isPhone ? 8 : 16, maxBubbleHeight };
}
