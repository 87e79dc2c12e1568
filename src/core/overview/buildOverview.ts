import type { ApiSchemas } from "../api/types";
import type { TabletEvents } from "../tablet/eventRecords";
import type { HandledCommand, SessionRecord } from "../tablet/sessionRecord";
import type { TabletSettings } from "../tablet/SettingsStore";
import { getTabletContact } from "./childStatus";
import { parseConnectionCheck } from "./connectionCheck";
import { parseReportedSession } from "./reportedSession";
import { parseEntries } from "./timeline";
import type { Actor, ChildOverview } from "./types";

const ORIGIN_ACTORS: Record<HandledCommand["origin"], Actor> = { local: "tablet", remote: "phone" };

export function buildLocalOverview(
  { child, schedule }: TabletSettings,
  { session, handledCommands }: SessionRecord,
  { entries, learningEvents }: TabletEvents,
): ChildOverview {
  const commands = handledCommands
    .map(({ id, type, payload, status, failureReason = null, createdAt, origin }) => ({
      id,
      type,
      payload,
      status,
      failureReason,
      createdAtMs: createdAt,
      actor: ORIGIN_ACTORS[origin],
    }))
    .reverse();
  return {
    child,
    schedule,
    remoteTablet: null,
    contact: "online",
    fetchedAtMs: null,
    session,
    entries: entries.map((entry) => ({
      ...entry,
      actor: commands.find(({ id }) => id === entry.details.commandId)?.actor ?? null,
    })),
    learningEvents,
    commands,
    lastConnectionCheck: null,
  };
}

export function buildRemoteOverview(
  { child, schedule, session, activity, commands, lastPing }: ApiSchemas["Dashboard"],
  fetchedAtMs: number,
): ChildOverview {
  return {
    child,
    schedule,
    remoteTablet: child.tablet,
    contact: getTabletContact(child.tablet, fetchedAtMs),
    fetchedAtMs,
    session: parseReportedSession(session),
    entries: parseEntries(activity),
    learningEvents: activity.learningEvents,
    commands: commands.map(({ createdAt, sender, ...command }) => ({
      ...command,
      createdAtMs: Date.parse(createdAt),
      actor: sender ?? "phone",
    })),
    lastConnectionCheck: lastPing && parseConnectionCheck(lastPing, fetchedAtMs),
  };
}
