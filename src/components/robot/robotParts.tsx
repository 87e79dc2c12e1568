import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import type { RobotPalette } from "./robotPalettes";

export type RobotPose = "idle" | "wave" | "cheer" | "think" | "sleep";

type PartProps = { palette: RobotPalette };
type PosedPartProps = PartProps & { pose: RobotPose };
type SidedPartProps = PartProps & { side: "left" | "right" };

const SIDE_TRANSFORMS = { left: undefined, right: "translate(240 0) scale(-1 1)" };

/** Degrees by which each arm is raised from hanging straight down. */
const ARM_ANGLES: Record<RobotPose, { left: number; right: number }> = {
  idle: { left: 24, right: 24 },
  wave: { left: 24, right: 112 },
  cheer: { left: 116, right: 116 },
  think: { left: 20, right: 70 },
  sleep: { left: 10, right: 10 },
};

export function Wing({ palette, side }: SidedPartProps) {
  return (
    <G fill={palette.limb} transform={SIDE_TRANSFORMS[side]}>
      <Ellipse cx={32} cy={82} rx={33} ry={15} transform="rotate(32 32 82)" />
      <Ellipse cx={34} cy={112} rx={24} ry={11} opacity={0.65} transform="rotate(-12 34 112)" />
    </G>
  );
}

export function Arm({ palette, side, pose }: SidedPartProps & PosedPartProps) {
  return (
    <G fill={palette.limb} transform={SIDE_TRANSFORMS[side]}>
      <Rect
        x={75}
        y={154}
        width={18}
        height={46}
        rx={9}
        transform={`rotate(${ARM_ANGLES[pose][side]} 84 163)`}
      />
    </G>
  );
}

export function Body({ palette }: PartProps) {
  const shell = { fill: palette.shell, stroke: palette.outline, strokeWidth: 3 };

  return (
    <G>
      <Ellipse cx={120} cy={222} rx={20} ry={5} fill={palette.thruster} />
      <Ellipse cx={120} cy={236} rx={11} ry={3.5} fill={palette.thruster} opacity={0.6} />
      <Path d="M86 150h68c6 0 8 5 7 12-4 30-18 48-41 48s-37-18-41-48c-1-7 1-12 7-12z" {...shell} />
      <Circle cx={120} cy={178} r={12} fill={palette.badge} />
      <Path d="M120 178v-8a8 8 0 1 1-8 8z" fill={palette.badgeDial} />
      <Path d="M120 46V26" stroke={palette.limb} strokeWidth={6} strokeLinecap="round" />
      <Circle cx={120} cy={19} r={10} fill={palette.antenna} />
      <Rect x={50} y={44} width={140} height={104} rx={48} {...shell} />
      <Rect x={66} y={64} width={108} height={68} rx={33} fill={palette.visor} />
      <Ellipse cx={83} cy={114} rx={7} ry={4.5} fill={palette.cheek} opacity={0.75} />
      <Ellipse cx={157} cy={114} rx={7} ry={4.5} fill={palette.cheek} opacity={0.75} />
    </G>
  );
}

function FaceLine({ palette, d }: PartProps & { d: string }) {
  return <Path d={d} stroke={palette.face} strokeWidth={5} strokeLinecap="round" fill="none" />;
}

export function Eyes({ palette, pose }: PosedPartProps) {
  if (pose === "cheer") {
    return <FaceLine palette={palette} d="M85 101q11.5-18 23 0M132 101q11.5-18 23 0" />;
  }
  if (pose === "sleep") {
    return <FaceLine palette={palette} d="M86 95q10.5 11 21 0M133 95q10.5 11 21 0" />;
  }
  return (
    <G fill={palette.face} transform={pose === "think" ? "translate(4 -4)" : undefined}>
      <Rect x={89} y={84} width={15} height={22} rx={7.5} />
      <Rect x={136} y={84} width={15} height={22} rx={7.5} />
    </G>
  );
}

export function Mouth({ palette, pose }: PosedPartProps) {
  if (pose === "cheer") {
    return <Path d="M109 110h22a11 11 0 0 1-22 0z" fill={palette.face} />;
  }
  if (pose === "think") {
    return <Circle cx={123} cy={115} r={4} fill={palette.face} />;
  }
  return <FaceLine palette={palette} d="M111 113q9 8 18 0" />;
}
