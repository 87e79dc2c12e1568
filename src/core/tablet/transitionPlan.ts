import { i18n } from "../i18n";
import type { PlanLock, PlanWarning, TransitionPlan } from "../platform/screenTime";
import { listTransitions, type Transition } from "../session";
import type { ClockAnchor } from "../time/TrustedClock";
import { getSpeechRate } from "../voice/speechRate";
import { getWarningText } from "../voice/warningText";
import { getWordingContext, isQuietLookOn } from "./quietLook";
import { getPendingCorrectionMs, type SessionRecord } from "./sessionRecord";
import type { TabletSettings } from "./SettingsStore";
import { buildTimeRequestReply } from "./timeRequestReply";

/** With the 12-second poll interval, this keeps a polled command within the 15-second limit. */
const BACKGROUND_TICK_INTERVAL_MS = 2000;

export function buildTransitionPlan(
  record: SessionRecord,
  settings: TabletSettings,
  anchor: ClockAnchor,
): Omit<TransitionPlan, "revision"> {
  const { session, latestWarning } = record;
  const { wallMs, monotonicMs, bootId } = anchor;
  // A corrected anchor with uncorrected transitions would start a lock without its warnings.
  const trustedMs = anchor.trustedMs - getPendingCorrectionMs(record, anchor);
  const transitions = listTransitions(session);
  // The banner for a changed countdown is not planned ahead. Native code drops it once it is late.
  if (latestWarning && !transitions.some(({ id }) => id === latestWarning.id)) {
    transitions.push({ type: "warning", ...latestWarning });
  }
  const reply = buildTimeRequestReply(record);
  const planTransitions = [...(reply ? [reply] : []), ...transitions.map(translateTransition)];
  const context = getWordingContext(isQuietLookOn(settings.schedule, settings.child.age));
  return {
    anchor: { trustedMs, wallMs, monotonicMs, bootId },
    transitions: planTransitions.sort((left, right) => left.at - right.at),
    speechRate: getSpeechRate(settings.schedule),
    tickIntervalMs: settings.mode === "paired" ? BACKGROUND_TICK_INTERVAL_MS : null,
    serviceNotification: {
      title: i18n.t("warnings:service.title"),
      body: i18n.t("warnings:service.body", { context }),
    },
  };
}

function translateTransition(transition: Transition): PlanWarning | PlanLock {
  const { id, at } = transition;
  if (transition.type === "warning") {
    const { remainingMinutes } = transition;
    return { type: "warning", id, at, remainingMinutes, ...getWarningText(transition) };
  }
  const { lockKind } = transition;
  return {
    type: "lock",
    id,
    at,
    lockKind,
    title: i18n.t(`warnings:lock.${lockKind}.title`),
    body: i18n.t(`warnings:lock.${lockKind}.body`),
    actionLabel: i18n.t("warnings:lock.action"),
  };
}
