import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { PICTURE_COLORS as colors, ROUND_STROKE } from "./pictureColors";

const PORCELAIN = { fill: colors.white, stroke: colors.lilac, strokeWidth: 3 };

/** Bedtime steps, each in a view box of 100 units. */
export const BEDTIME_DRAWINGS = {
  bath: (
    <>
      <Path
        d="M17 52V24q0-12 12-12 8 0 10 8"
        stroke={colors.indigo}
        strokeWidth={5}
        {...ROUND_STROKE}
      />
      <Path
        d="M32 49h.1M44 44h.1M55 50h.1"
        stroke={colors.sky}
        strokeWidth={20}
        {...ROUND_STROKE}
      />
      <Circle cx={54} cy={24} r={4} fill={colors.sky} />
      <Ellipse cx={70} cy={48} rx={12} ry={8} fill={colors.yellow} />
      <Path d="M80 33l9 3-9 4z" fill={colors.amber} />
      <Circle cx={75} cy={35} r={7.5} fill={colors.yellow} />
      <Circle cx={77} cy={33} r={1.5} fill={colors.ink} />
      <Path d="M28 80l-3 9M72 80l3 9" stroke={colors.indigo} strokeWidth={6} {...ROUND_STROKE} />
      <Path d="M11 56h78c0 18-8 27-24 27H35c-16 0-24-9-24-27z" {...PORCELAIN} />
      <Rect x={6} y={51} width={88} height={9} rx={4.5} fill={colors.blue} />
    </>
  ),
  toilet: (
    <>
      <Rect x={17} y={14} width={26} height={44} rx={6} {...PORCELAIN} />
      <Rect x={13} y={10} width={34} height={8} rx={4} fill={colors.indigo} />
      <Path d="M26 28h8" stroke={colors.amber} strokeWidth={4} {...ROUND_STROKE} />
      <Path
        d="M19 56h65q-1 17-20 22l4 12H30l3-15q-13-5-14-19z"
        {...PORCELAIN}
        strokeLinejoin="round"
      />
      <Rect x={38} y={48} width={50} height={9} rx={4.5} fill={colors.indigo} />
    </>
  ),
  teeth: (
    <>
      <Path
        d="M38 22C10 6 2 36 14 56c3 18 5 30 12 30 8 0 4-20 12-20s4 20 12 20c7 0 9-12 12-30 12-20 4-50-24-34z"
        {...PORCELAIN}
      />
      <Path d="M28 40v1M48 40v1" stroke={colors.ink} strokeWidth={5.5} {...ROUND_STROKE} />
      <Path d="M32 49q6 6 12 0" stroke={colors.ink} strokeWidth={2.5} {...ROUND_STROKE} />
      <G transform="rotate(6 86 50)">
        <Rect x={74} y={14} width={12} height={24} rx={3} fill={colors.sky} />
        <Path d="M75 20h9M75 26h9M75 32h9" stroke={colors.blue} strokeWidth={2} />
        <Rect x={84} y={11} width={8} height={80} rx={4} fill={colors.teal} />
        <Path d="M72 16q-4 5 0 10t0 10" stroke={colors.mint} strokeWidth={5} {...ROUND_STROKE} />
      </G>
    </>
  ),
  pyjamas: (
    <>
      <Path
        d="M33 54h34l3 38H55l-5-26-5 26H30z"
        fill={colors.lilac}
        stroke={colors.lilac}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path
        d="M38 11h24l12 6 14 29-10 5-9-17v21H31V34l-9 17-10-5 14-29z"
        fill={colors.indigo}
        stroke={colors.indigo}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path d="M38 9l12 9 12-9 1 12-13-3-13 3z" fill={colors.white} />
      <Path
        d="M50 28h.1M50 38h.1M50 48h.1"
        stroke={colors.white}
        strokeWidth={4}
        {...ROUND_STROKE}
      />
      <Path
        d="M38 32h.1M61 44h.1M38 48h.1M72 27h.1M24 34h.1M40 68h.1M61 74h.1M38 83h.1"
        stroke={colors.yellow}
        strokeWidth={4.5}
        {...ROUND_STROKE}
      />
    </>
  ),
  song: (
    <>
      <Path d="M38 72V28l40-10v44" stroke={colors.indigo} strokeWidth={6} {...ROUND_STROKE} />
      <Path d="M38 28l40-10v14L38 42z" fill={colors.indigo} />
      <Ellipse cx={28} cy={74} rx={13} ry={11} fill={colors.indigo} />
      <Ellipse cx={68} cy={64} rx={13} ry={11} fill={colors.indigo} />
      <Path
        d="M17 18l3 7 7 3-7 3-3 7-3-7-7-3 7-3zM84 76l2 6 6 2-6 2-2 6-2-6-6-2 6-2z"
        fill={colors.amber}
      />
    </>
  ),
  lightsOut: (
    <>
      <Rect x={8} y={8} width={84} height={84} rx={20} fill={colors.ink} />
      <Path d="M71 16a12 12 0 1 0 13 16 11 11 0 0 1-13-16z" fill={colors.yellow} />
      <Path
        d="M22 22h.1M77 54h.1M52 18h.1"
        stroke={colors.yellow}
        strokeWidth={3}
        {...ROUND_STROKE}
      />
      <Path
        d="M42 56v22M31 80h22M54 56v10"
        stroke={colors.lilac}
        strokeWidth={4.5}
        {...ROUND_STROKE}
      />
      <Path
        d="M33 33h18l10 24H23z"
        fill={colors.indigo}
        stroke={colors.indigo}
        strokeWidth={5}
        strokeLinejoin="round"
      />
    </>
  ),
};
