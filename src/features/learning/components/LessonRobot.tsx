import { useAtomValue } from "jotai";

import { comfortSettingsAtom } from "../../../atoms/tabletAtoms";
import { Robot, type RobotPose } from "../../../components/robot/Robot";

type Props = { pose: RobotPose; size: number };

/** The robot under the child's comfort settings. In the quiet look it does not cheer. */
export function LessonRobot({ pose, size }: Props) {
  const { isRobotStill, isQuietLook } = useAtomValue(comfortSettingsAtom);
  return (
    <Robot
      pose={isQuietLook && pose === "cheer" ? "idle" : pose}
      size={size}
      isStill={isRobotStill}
    />
  );
}
