import { getIn, setIn } from "formik";

import type { ChildSchedule } from "../../../core/api/types";
import { WEEKDAYS } from "../../../core/session";
import type { ScheduleDraft } from "../scheduleDraftsAtom";

const BEDTIME_PATHS = WEEKDAYS.map((weekday) => `bedtimes.${weekday}`);

/** Lists the dotted paths of the settings that differ. `revision` is not a setting. */
function listChangedPaths(previous: ChildSchedule, next: ChildSchedule): string[] {
  return Object.keys(previous)
    .filter((key) => key !== "revision" && key !== "bedtimes")
    .concat(BEDTIME_PATHS)
    .filter((path) => JSON.stringify(getIn(previous, path)) !== JSON.stringify(getIn(next, path)));
}

export function hasSameSettings(previous: ChildSchedule, next: ChildSchedule): boolean {
  return listChangedPaths(previous, next).length === 0;
}

/** Applies to `schedule` only the settings that `draft` changed. */
export function applyDraft(schedule: ChildSchedule, draft: ScheduleDraft): ChildSchedule {
  return listChangedPaths(draft.baseSchedule, draft.editedSchedule).reduce(
    (result, path) => setIn(result, path, getIn(draft.editedSchedule, path)),
    schedule,
  );
}
