import { millisecondsInSecond } from "date-fns/constants";

import { useNow } from "../../../atoms/useNow";
import type { ToneName } from "../../../components/toneTypes";
import { TargetDisc } from "../../child-shell";
import {
  getSegmentCountdown,
  getSegmentTimeScale,
  type PracticeSegment,
} from "../logic/practiceSteps";

type Props = { segment: PracticeSegment; startedAt: number; size: number; tone: ToneName };

export function PracticeDisc({ segment, startedAt, size, tone }: Props) {
  const elapsedMs = useNow(millisecondsInSecond, startedAt) - startedAt;

  return (
    <TargetDisc
      countdown={getSegmentCountdown(segment, elapsedMs)}
      timeScale={getSegmentTimeScale(segment)}
      size={size}
      tone={tone}
    />
  );
}
