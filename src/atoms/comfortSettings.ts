import type { ChildSchedule } from "../core/api/types";
import { type ComfortSettings, isQuietLookDefault } from "./tabletAtoms";

export function getComfortSettings(schedule: ChildSchedule, age: number): ComfortSettings {
  return {
    isRobotStill: schedule.stillRobotOn,
    isScenePlain: schedule.plainSceneOn,
    areDigitsHidden: schedule.digitsHidden,
    isQuietLook: schedule.quietLookOn ?? isQuietLookDefault(age),
  };
}
