import type { ApiSchemas } from "../api/types";
import { type ActivityEntry, reduceSession, type Session } from "../session";
import type { OverviewEntry } from "./types";

export type SegmentKind = "play" | "break" | "bedtime" | "asleep";

export type TimelineSegment = { kind: SegmentKind; fromMs: number; toMs: number };

export type Timeline = {
  /** In time order. Periods about which nothing is known have no segment. */
  segments: TimelineSegment[];
  durationsMs: Record<SegmentKind, number>;
  breakCount: number;
  /** The instants at which bedtime began. */
  bedtimesMs: number[];
};

export type TimelineSource = {
  /** Oldest first, beginning with the last entry before the range. */
  entries: ActivityEntry[];
  /** The tablet's latest session. Without one, nothing is known after the last entry. */
  session: Session | null;
  nowMs: number;
};

/** The entries of an activity response, including the one before its range. */
export function parseEntries(activity: ApiSchemas["Activity"]): OverviewEntry[] {
  const { previousEntry, entries } = activity;
  return [...(previousEntry ? [previousEntry] : []), ...entries].map(({ sender, ...entry }) => ({
    ...entry,
    at: Date.parse(entry.at),
    // The server knows the sender of every command but those given on the tablet itself.
    actor: sender ?? (entry.details.commandId ? "tablet" : null),
  }));
}

/** A session opens with a `screenOn` entry; any other `screenOn` follows a screen that was off. */
export function isSessionStart(entry: ActivityEntry, previousEntry?: ActivityEntry): boolean {
  return entry.kind === "screenOn" && previousEntry?.isScreenOn !== false;
}

function getSegmentKind({ state, isScreenOn }: ActivityEntry): SegmentKind {
  if (state === "bedtime") {
    return "bedtime";
  }
  if (state === "onBreak" || (state === "breakOver" && isScreenOn)) {
    return "break";
  }
  return isScreenOn ? "play" : "asleep";
}

/** A tablet that is out of contact still runs its timers, so the engine supplies what follows. */
function appendProjectedEntries({ entries, session, nowMs }: TimelineSource): ActivityEntry[] {
  const lastEntryAtMs = entries.at(-1)?.at ?? -Infinity;
  const projectedEntries = session ? reduceSession(session, { type: "tick" }, nowMs).entries : [];
  return [...entries, ...projectedEntries.filter(({ at }) => at > lastEntryAtMs)];
}

function getSegmentEnd(
  entry: ActivityEntry,
  nextEntry: ActivityEntry | undefined,
  { session, nowMs }: TimelineSource,
): number {
  if (!nextEntry) {
    return session ? nowMs : entry.at;
  }
  return isSessionStart(nextEntry, entry) ? entry.at : nextEntry.at;
}

/** Derives what happened from `fromMs` up to, but not including, `toMs`. */
export function buildTimeline(source: TimelineSource, fromMs: number, toMs: number): Timeline {
  const entries = appendProjectedEntries(source);
  const segments: TimelineSegment[] = [];
  const durationsMs = { play: 0, break: 0, bedtime: 0, asleep: 0 };

  entries.forEach((entry, index) => {
    const segment = {
      kind: getSegmentKind(entry),
      fromMs: Math.max(entry.at, fromMs),
      toMs: Math.min(getSegmentEnd(entry, entries[index + 1], source), toMs),
    };
    if (segment.toMs <= segment.fromMs) {
      return;
    }
    durationsMs[segment.kind] += segment.toMs - segment.fromMs;
    const previousSegment = segments.at(-1);
    if (previousSegment?.kind === segment.kind && previousSegment.toMs === segment.fromMs) {
      previousSegment.toMs = segment.toMs;
    } else {
      segments.push(segment);
    }
  });

  const entriesInRange = entries.filter(({ at }) => at >= fromMs && at < toMs);
  return {
    segments,
    durationsMs,
    breakCount: entriesInRange.filter(({ kind }) => kind === "breakStart").length,
    bedtimesMs: entriesInRange.filter(({ kind }) => kind === "bedtime").map(({ at }) => at),
  };
}
