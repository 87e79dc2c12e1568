import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { PICTURE_COLORS as colors, ROUND_STROKE } from "./pictureColors";

/** Daytime activities, each in a view box of 100 units. */
export const ACTIVITY_DRAWINGS = {
  snack: (
    <>
      <Ellipse cx={50} cy={80} rx={44} ry={11} fill={colors.lilac} />
      <Ellipse cx={50} cy={78} rx={35} ry={7} fill={colors.white} />
      <Path d="M37 33q0-9 4-14" stroke={colors.brown} strokeWidth={4} {...ROUND_STROKE} />
      <Path d="M41 26q4-14 18-11-2 14-18 11z" fill={colors.teal} />
      <Path
        d="M37 33C16 22 6 48 17 68c6 11 13 11 20 9 7 2 14 2 20-9 11-20 1-46-20-35z"
        fill={colors.green}
      />
      <Path d="M21 49q1-7 7-9" stroke={colors.white} strokeWidth={3.5} {...ROUND_STROKE} />
      <Circle cx={69} cy={63} r={18} fill={colors.tan} />
      <Path
        d="M63 55h.1M76 58h.1M68 65h.1M60 69h.1M75 72h.1"
        stroke={colors.brown}
        strokeWidth={5}
        {...ROUND_STROKE}
      />
    </>
  ),
  drink: (
    <>
      <Path
        d="M25 26h50l-6 58q-1 7-8 7H39q-7 0-8-7z"
        fill={colors.white}
        stroke={colors.lilac}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path d="M31 44q9-5 19 0t19 0l-4 38q-1 5-5 5H40q-4 0-5-5z" fill={colors.blue} />
      <Path d="M52 76l8-60 17-5" stroke={colors.amber} strokeWidth={6} {...ROUND_STROKE} />
      <Circle cx={41} cy={58} r={3} fill={colors.sky} />
      <Circle cx={43} cy={72} r={2.2} fill={colors.sky} />
    </>
  ),
  blocks: (
    <>
      <Rect x={14} y={58} width={34} height={32} rx={6} fill={colors.indigo} />
      <Rect x={52} y={58} width={34} height={32} rx={6} fill={colors.teal} />
      <Rect x={33} y={29} width={34} height={26} rx={6} fill={colors.amber} />
      <Path
        d="M50 9l16 15H34z"
        fill={colors.pink}
        stroke={colors.pink}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Circle cx={31} cy={74} r={7} fill={colors.paleLilac} />
      <Path d="M69 66l8 14H61z" fill={colors.mint} />
      <Rect x={44} y={36} width={12} height={12} rx={2} fill={colors.cream} />
    </>
  ),
  outside: (
    <>
      <Circle cx={76} cy={24} r={10} fill={colors.amber} />
      <Path
        d="M76 6v3M94 24h-3M89 11l-2 2M89 37l-2-2M63 11l2 2"
        stroke={colors.amber}
        strokeWidth={3.5}
        {...ROUND_STROKE}
      />
      <Path d="M6 86q44-26 88 0 0 6-6 6H12q-6 0-6-6z" fill={colors.green} />
      <Rect x={33} y={50} width={9} height={32} rx={4} fill={colors.brown} />
      <Circle cx={37} cy={30} r={17} fill={colors.teal} />
      <Circle cx={24} cy={45} r={14} fill={colors.teal} />
      <Circle cx={49} cy={45} r={15} fill={colors.teal} />
      <Path d="M73 79V69" stroke={colors.teal} strokeWidth={3} {...ROUND_STROKE} />
      <Circle cx={73} cy={65} r={4.5} fill={colors.yellow} stroke={colors.pink} strokeWidth={4} />
    </>
  ),
  story: (
    <>
      <Rect x={5} y={28} width={90} height={54} rx={7} fill={colors.indigo} />
      <Path
        d="M50 28Q32 15 11 21v52q21-5 39 7 18-12 39-7V21q-21-6-39 7z"
        fill={colors.white}
        stroke={colors.paleLilac}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M50 29v49M59 39q10-6 22-5M59 50q10-6 22-5M59 61q7-4 15-5"
        stroke={colors.lilac}
        strokeWidth={3}
        {...ROUND_STROKE}
      />
      <Path d="M30 35l4 8 9 1-7 7 2 9-8-5-8 5 2-9-7-7 9-1z" fill={colors.amber} />
    </>
  ),
  drawing: (
    <>
      <Rect
        x={9}
        y={13}
        width={64}
        height={74}
        rx={7}
        fill={colors.white}
        stroke={colors.lilac}
        strokeWidth={3}
      />
      <Path d="M19 54a22 22 0 0 1 44 0" stroke={colors.pink} strokeWidth={5} {...ROUND_STROKE} />
      <Path d="M26 54a15 15 0 0 1 30 0" stroke={colors.amber} strokeWidth={5} {...ROUND_STROKE} />
      <Path
        d="M33 54a8 8 0 0 1 16 0M20 74q6-9 12 0t14 1"
        stroke={colors.teal}
        strokeWidth={4.5}
        {...ROUND_STROKE}
      />
      <G transform="rotate(36 70 58)">
        <Rect x={62} y={22} width={16} height={52} rx={4} fill={colors.indigo} />
        <Path d="M62 72h16l-8 18z" fill={colors.tan} />
        <Path d="M67 83h6l-3 7z" fill={colors.ink} />
        <Rect x={62} y={31} width={16} height={5} fill={colors.lilac} />
      </G>
    </>
  ),
  music: (
    <>
      <Path d="M16 48v30c0 16 68 16 68 0V48z" fill={colors.indigo} />
      <Path
        d="M18 58l11 24 14-20 14 23 13-24 11 16"
        stroke={colors.yellow}
        strokeWidth={3.5}
        {...ROUND_STROKE}
      />
      <Ellipse
        cx={50}
        cy={48}
        rx={34}
        ry={12}
        fill={colors.cream}
        stroke={colors.amber}
        strokeWidth={4}
      />
      <Path
        d="M12 14l27 25M88 14L61 39"
        stroke={colors.brown}
        strokeWidth={4.5}
        {...ROUND_STROKE}
      />
      <Circle cx={40} cy={40} r={6} fill={colors.teal} />
      <Circle cx={60} cy={40} r={6} fill={colors.teal} />
    </>
  ),
  cuddle: (
    <>
      <Circle cx={29} cy={18} r={8} fill={colors.cream} stroke={colors.tan} strokeWidth={6} />
      <Circle cx={71} cy={18} r={8} fill={colors.cream} stroke={colors.tan} strokeWidth={6} />
      <Ellipse cx={50} cy={72} rx={25} ry={21} fill={colors.tan} />
      <Ellipse cx={50} cy={35} rx={26} ry={23} fill={colors.tan} />
      <Ellipse cx={50} cy={43} rx={11} ry={9} fill={colors.cream} />
      <Path
        d="M34 32q4-5 8 0M58 32q4-5 8 0M46 46q4 3 8 0"
        stroke={colors.ink}
        strokeWidth={2.5}
        {...ROUND_STROKE}
      />
      <Ellipse cx={50} cy={40} rx={4} ry={2.8} fill={colors.ink} />
      <Path d="M50 86C26 72 34 54 50 65c16-11 24 7 0 21z" fill={colors.pink} />
      <Path
        d="M24 64l10 8M76 64l-10 8M26 87h6M74 87h-6"
        stroke={colors.brown}
        strokeWidth={12}
        {...ROUND_STROKE}
      />
    </>
  ),
  ball: (
    <>
      <Ellipse cx={50} cy={90} rx={26} ry={4} fill={colors.lilac} />
      <G transform="rotate(24 50 48)">
        <Circle cx={50} cy={48} r={38} fill={colors.white} />
        <Path d="M50 10a38 38 0 0 0 0 76C18 72 18 24 50 10z" fill={colors.indigo} />
        <Path d="M50 10a38 38 0 0 1 0 76c32-14 32-62 0-76z" fill={colors.teal} />
        <Path d="M50 10c-15 18-15 58 0 76 15-18 15-58 0-76z" fill={colors.amber} />
      </G>
    </>
  ),
  pet: (
    <>
      <Rect x={24} y={16} width={52} height={62} rx={26} fill={colors.tan} />
      <Path
        d="M32 20C12 16 2 48 12 58c12 6 22-20 20-38zM68 20c20-4 30 28 20 38-12 6-22-20-20-38z"
        fill={colors.brown}
      />
      <Ellipse cx={50} cy={62} rx={18} ry={15} fill={colors.cream} />
      <Path d="M45 66v6a5 5 0 0 0 10 0v-6z" fill={colors.pink} />
      <Path d="M39 42v2M61 42v2" stroke={colors.ink} strokeWidth={6.5} {...ROUND_STROKE} />
      <Ellipse cx={50} cy={55} rx={6.5} ry={4.5} fill={colors.ink} />
      <Path d="M40 64q6 6 10-2 4 8 10 2" stroke={colors.ink} strokeWidth={2.5} {...ROUND_STROKE} />
      <Path d="M33 78q17 10 34 0" stroke={colors.teal} strokeWidth={6} {...ROUND_STROKE} />
      <Circle cx={50} cy={89} r={5} fill={colors.amber} />
    </>
  ),
};
