import type { ReactNode } from "react";

import type { RobotPose } from "../../../components/robot/Robot";
import type { MoveResult } from "../logic/assistance";
import { StepLayout } from "./StepLayout";

type Props = {
  message: string;
  spokenTexts?: string[];
  lastResult: MoveResult;
  isComplete: boolean;
  onHelp: () => void;
  onNext: () => void;
  sidebarContent?: ReactNode;
  children: ReactNode;
};

const ROBOT_POSES: Record<MoveResult, RobotPose> = {
  none: "idle",
  correct: "idle",
  miss: "think",
  hint: "think",
  assisted: "wave",
};

/** Offers help until the puzzle is complete, and then the next step. */
export function PracticeLayout({ lastResult, isComplete, onHelp, onNext, ...props }: Props) {
  return (
    <StepLayout
      {...props}
      robotPose={isComplete ? "cheer" : ROBOT_POSES[lastResult]}
      action={isComplete ? { kind: "next", onPress: onNext } : { kind: "help", onPress: onHelp }}
    />
  );
}
