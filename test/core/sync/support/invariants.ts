import { MAX_COMMAND_AGE_MS } from "../../../../src/core/session";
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
  return simulation
    .listUploadedEntries()
    .flatMap(({ details }) => details.commandId ?? [])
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

export function listViolations(simulation: TabletSimulation) {
  return {
    repeatedCommandEffects: listRepeatedCommandEffects(simulation),
    lostCommands: listLostCommands(simulation),
    effectsNotShownAsApplied: listEffectsNotShownAsApplied(simulation),
    lostEvents: listLostEvents(simulation),
    unlocksWithoutResume: listUnlocksWithoutResume(simulation),
  };
}
