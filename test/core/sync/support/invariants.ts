import { isDeepStrictEqual } from "node:util";

import { MAX_COMMAND_AGE_MS, pickTimingFields } from "../../../../src/core/session";
import { protectionStatusAtom } from "../../../../src/core/tablet/Protection";
import { sessionAtom } from "../../../../src/core/tablet/SessionStore";
import type { TabletSimulation } from "./TabletSimulation";

function listRepeatedCommandEffects(simulation: TabletSimulation) {
  return simulation
    .listUploadedEntries()
    .filter(({ details }) => details.commandId)
    .map(({ details, kind }) => `${details.commandId} ${kind}`)
    .filter((effect, index, effects) => effects.indexOf(effect) !== index);
}

/** The server itself fails a command that has expired. */
function listLostCommands({ device }: TabletSimulation) {
  const expiryThresholdMs = device.clock.getActualMs() - MAX_COMMAND_AGE_MS;
  return device.server.commandQueue.commands
    .filter(({ status }) => status === "sent" || status === "delivered")
    .filter(({ createdAt }) => Date.parse(createdAt) >= expiryThresholdMs);
}

function listEffectsNotShownAsApplied(simulation: TabletSimulation) {
  const { commandQueue } = simulation.device.server;
  const localCommandIds = simulation.savedRecords
    .flatMap(({ handledCommands }) => handledCommands)
    .filter(({ origin }) => origin === "local")
    .map(({ id }) => id);
  return simulation
    .listUploadedEntries()
    .flatMap(({ details }) => details.commandId ?? [])
    .filter((commandId) => !localCommandIds.includes(commandId))
    .filter((commandId) => commandQueue.findCommand(commandId)?.status !== "applied");
}

function listLostEvents(simulation: TabletSimulation) {
  const savedEntries = simulation.savedRecords.flatMap(({ stagedEntries }) => stagedEntries);
  const uploadedIds = new Set([
    ...simulation.listUploadedEntries().map(({ id }) => id),
    ...simulation.listUploadedLessonIds(),
  ]);
  return [...savedEntries.map(({ id }) => id), ...simulation.savedLessonIds].filter(
    (id) => !uploadedIds.has(id),
  );
}

function listUnlocksWithoutResume(simulation: TabletSimulation) {
  return simulation.listUnlocks().filter(({ before, after }) => {
    const earlierIds = before.handledCommands.map(({ id }) => id);
    return !after.handledCommands.some(
      ({ id, type, status }) =>
        type === "resume" && status === "applied" && !earlierIds.includes(id),
    );
  });
}

function listFinalStateDifferences(simulation: TabletSimulation) {
  const { device } = simulation;
  const session = device.read(sessionAtom)!;
  const { permissions, isScreenOn } = device.read(protectionStatusAtom)!;
  const serverStatus = simulation.getServerStatus();
  return [
    { tablet: session, server: simulation.getServerSession().engineState },
    { tablet: session.schedule, server: pickTimingFields(device.server.config.schedule) },
    { tablet: isScreenOn, server: serverStatus.isScreenOn },
    { tablet: permissions, server: serverStatus.protection },
  ].filter(({ tablet, server }) => !isJsonEqual(tablet, server));
}

function isJsonEqual(left: unknown, right: unknown): boolean {
  return isDeepStrictEqual(JSON.parse(JSON.stringify(left)), JSON.parse(JSON.stringify(right)));
}

export function listViolations(simulation: TabletSimulation) {
  return {
    repeatedCommandEffects: listRepeatedCommandEffects(simulation),
    lostCommands: listLostCommands(simulation),
    effectsNotShownAsApplied: listEffectsNotShownAsApplied(simulation),
    lostEvents: listLostEvents(simulation),
    unlocksWithoutResume: listUnlocksWithoutResume(simulation),
    finalStateDifferences: listFinalStateDifferences(simulation),
  };
}
