import type { ChildOverview } from "../../core/overview/types";
import type { Session } from "../../core/session";

/** The overview of a child whose tablet has started its timers. */
export type ActiveOverview = ChildOverview & { session: Session };
