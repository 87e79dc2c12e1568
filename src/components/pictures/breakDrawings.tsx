import { Circle, Path, Rect } from "react-native-svg";

import { PICTURE_COLORS as colors, ROUND_STROKE } from "./pictureColors";

/** Off-screen suggestions and the "first" card, each in a view box of 100 units. */
export const BREAK_DRAWINGS = {
  stretch: (
    <>
      <Path
        d="M42 46L24 28l-3-16M58 46l18-18 3-16"
        stroke={colors.tan}
        strokeWidth={8}
        {...ROUND_STROKE}
      />
      <Path d="M45 68l-6 21M55 68l6 21" stroke={colors.indigo} strokeWidth={10} {...ROUND_STROKE} />
      <Path
        d="M33 37l9 5h16l9-5 4 7-9 8v18H38V52l-9-8z"
        fill={colors.teal}
        stroke={colors.teal}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cx={50} cy={27} r={14} fill={colors.tan} />
      <Path d="M35 26c-1-20 31-20 30 0-8-2-12-5-15-8-3 4-8 7-15 8z" fill={colors.ink} />
      <Path
        d="M45 28v1M55 28v1M46 34q4 3 8 0"
        stroke={colors.ink}
        strokeWidth={2.4}
        {...ROUND_STROKE}
      />
    </>
  ),
  window: (
    <>
      <Rect x={16} y={12} width={68} height={72} rx={6} fill={colors.sky} />
      <Circle cx={66} cy={30} r={8} fill={colors.amber} />
      <Path d="M16 72q18-16 36-6t32-4v22H16z" fill={colors.green} />
      <Path d="M27 34h13M32 30h3" stroke={colors.white} strokeWidth={8} {...ROUND_STROKE} />
      <Path
        d="M16 12h68v72H16zM50 12v72M16 48h68"
        stroke={colors.indigo}
        strokeWidth={5}
        {...ROUND_STROKE}
      />
      <Rect x={8} y={82} width={84} height={9} rx={4.5} fill={colors.indigo} />
    </>
  ),
  rest: (
    <>
      <Path d="M86 14C36 12 12 38 26 72c36 14 62-10 60-58z" fill={colors.teal} />
      <Path
        d="M27 71l39-37M42 57l-1-15M42 57l16 1"
        stroke={colors.mint}
        strokeWidth={4}
        {...ROUND_STROKE}
      />
      <Path d="M14 86l13-15" stroke={colors.teal} strokeWidth={6} {...ROUND_STROKE} />
    </>
  ),
};
