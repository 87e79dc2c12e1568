import { millisecondsInSecond } from "date-fns/constants";

import { useNow } from "../../../atoms/useNow";
import { type ChildStatus, getChildStatus } from "../../../core/overview/childStatus";
import type { ActiveOverview } from "../types";

/** Renders the caller again every second. */
export function useChildStatus({ session, contact }: ActiveOverview): ChildStatus {
  return getChildStatus(session, contact, useNow(millisecondsInSecond));
}
