import { memo } from "react";
import Svg from "react-native-svg";

import { ACTIVITY_DRAWINGS } from "./activityDrawings";
import { BEDTIME_DRAWINGS } from "./bedtimeDrawings";
import { BREAK_DRAWINGS } from "./breakDrawings";

const DRAWINGS = { ...ACTIVITY_DRAWINGS, ...BEDTIME_DRAWINGS, ...BREAK_DRAWINGS };

export type PictureName = keyof typeof DRAWINGS;

type Props = { name: PictureName; size: number };

export const Picture = memo(function Picture({ name, size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {DRAWINGS[name]}
    </Svg>
  );
});
