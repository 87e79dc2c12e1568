import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { useNow } from "../../../atoms/useNow";
import { listTopics } from "../../../core/lessons";
import { getLocalDayStart } from "../../../core/session";
import { recentEventsAtom } from "../../../core/tablet/EventLog";
import type { LessonContent } from "../../../models/lesson";

/** Returns each topic completed on this tablet since midnight in the schedule's time zone. */
export function useTodayTopics(): LessonContent[] {
  const { timeZone } = useTabletSettings().schedule;
  const { learningEvents } = useAtomValue(recentEventsAtom);
  const minuteIndex = Math.floor(useNow(millisecondsInMinute) / millisecondsInMinute);
  // Every logged event renders this hook, and time zone lookups are slow with the Intl polyfill.
  const dayStartMs = useMemo(
    () => getLocalDayStart(minuteIndex * millisecondsInMinute, timeZone),
    [minuteIndex, timeZone],
  );
  return listTopics(
    learningEvents.filter(({ completedAt }) => Date.parse(completedAt) >= dayStartMs),
  );
}
