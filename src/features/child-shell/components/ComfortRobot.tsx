import { useAtomValue } from "jotai";
import type { ComponentProps } from "react";

import { type ComfortSettings, comfortSettingsAtom } from "../../../atoms/tabletAtoms";
import { Robot } from "../../../components/robot/Robot";

type Props = Omit<ComponentProps<typeof Robot>, "isStill"> & {
  /** Overrides the tablet's saved settings, for a preview. */
  settings?: ComfortSettings;
};

const QUIET_SIZE_RATIO = 0.75;

/** The robot with the child's comfort settings applied. In the quiet look it does not gesture. */
export function ComfortRobot({ pose, size, hasFlyIn, isNight, settings }: Props) {
  const savedSettings = useAtomValue(comfortSettingsAtom);
  const { isRobotStill, isQuietLook } = settings ?? savedSettings;

  return (
    <Robot
      pose={isQuietLook && pose !== "sleep" ? "idle" : pose}
      size={isQuietLook ? size * QUIET_SIZE_RATIO : size}
      hasFlyIn={hasFlyIn && !isQuietLook}
      isNight={isNight}
      isStill={isRobotStill}
    />
  );
}
