import type { ApiCommand, ApiSchemas, ChildSchedule, LearningEvent } from "../api/types";
import type { ActivityEntry, Session } from "../session";

/** A tablet knows that a command came from a phone, but not from whose. */
export type Actor = ApiSchemas["User"] | "tablet" | "phone";

export type OverviewEntry = ActivityEntry & { id: string; actor: Actor | null };

export type OverviewCommand = Pick<
  ApiCommand,
  "id" | "type" | "payload" | "status" | "failureReason"
> & { createdAtMs: number; actor: Actor };

export type ConnectionCheck = {
  id: string;
  startedAtMs: number;
  result: "pending" | "connected" | "notReachable" | "serverNotReachable";
};

/** `away` is an iPad with another app open. Commands wait unless the tablet is `online`. */
export type TabletContact = "online" | "asleep" | "away" | "offline";

/** One child as the parent screens show them, from the tablet's runtime or from the server. */
export type ChildOverview = {
  child: ApiSchemas["ChildProfile"];
  schedule: ChildSchedule;
  /** The server's record of the tablet. Null on the tablet itself, and when there is none. */
  remoteTablet: ApiSchemas["Tablet"] | null;
  contact: TabletContact;
  /** When the server supplied this overview. Null on the tablet, whose overview is always current. */
  fetchedAtMs: number | null;
  /** As last reported; advance it to the present before showing it. */
  session: Session | null;
  /** Oldest first. Covers today and the entry before it. */
  entries: OverviewEntry[];
  learningEvents: LearningEvent[];
  /** Newest first. */
  commands: OverviewCommand[];
  lastConnectionCheck: ConnectionCheck | null;
};
