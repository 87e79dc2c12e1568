import type { CSSAnimationKeyframes, CSSAnimationProperties } from "react-native-reanimated";

function createLoop(keyframes: CSSAnimationKeyframes, durationMs: number): CSSAnimationProperties {
  return {
    animationName: keyframes,
    animationDuration: durationMs,
    animationIterationCount: "infinite",
    animationTimingFunction: "ease-in-out",
  };
}

function createSwing(angleDegrees: number, durationMs: number): CSSAnimationProperties {
  return createLoop(
    {
      "0%, 100%": { transform: [{ rotate: "0deg" }] },
      "50%": { transform: [{ rotate: `${angleDegrees}deg` }] },
    },
    durationMs,
  );
}

const HOVER_KEYFRAMES = {
  "0%, 100%": { transform: [{ translateY: "0%" }] },
  "50%": { transform: [{ translateY: "-3.5%" }] },
} satisfies CSSAnimationKeyframes;

/** Reanimated runs these on the UI thread. They change only transforms, so no SVG is redrawn. */
export const ROBOT_ANIMATIONS = {
  hover: createLoop(HOVER_KEYFRAMES, 3600),
  sleepingHover: createLoop(HOVER_KEYFRAMES, 7000),
  leftWing: createSwing(10, 1800),
  rightWing: createSwing(-10, 1800),
  wavingArm: createSwing(18, 1500),
  blink: createLoop(
    {
      "0%, 94%, 100%": { transform: [{ scaleY: 1 }] },
      "97%": { transform: [{ scaleY: 0.1 }] },
    },
    5200,
  ),
  flyIn: {
    animationName: {
      from: {
        opacity: 0,
        transform: [{ translateX: "-120%" }, { translateY: "-70%" }, { rotate: "16deg" }],
      },
      to: {
        opacity: 1,
        transform: [{ translateX: "0%" }, { translateY: "0%" }, { rotate: "0deg" }],
      },
    },
    animationDuration: 1400,
    animationTimingFunction: "ease-out",
  },
} satisfies Record<string, CSSAnimationProperties>;
