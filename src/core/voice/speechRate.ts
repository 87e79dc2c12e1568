import type { ChildSchedule } from "../api/types";

const NORMAL_SPEECH_RATE = 0.95;
const SLOW_SPEECH_RATE = 0.75;

/** Null when the robot's voice is off. */
export function getSpeechRate(
  schedule: Pick<ChildSchedule, "voiceOn" | "slowSpeechOn">,
): number | null {
  if (!schedule.voiceOn) {
    return null;
  }
  return schedule.slowSpeechOn ? SLOW_SPEECH_RATE : NORMAL_SPEECH_RATE;
}
