import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import fc from "fast-check";

import {
  type CommandPayload,
  type CommandType,
  createSession,
  reduceSession,
  type Schedule,
  type Session,
  type SessionEvent,
  type SessionResult,
} from "../../../../src/core/session";
import { buildBedtimes } from "./builders";

type EventFactory = (nowMs: number) => SessionEvent;
export type Step = { before: Session; event: SessionEvent; result: SessionResult };

const bedtimeArbitrary = fc.constantFrom(
  null,
  "19:00",
  "19:20",
  "20:00",
  "02:30",
  "05:58",
  "06:10",
);

const scheduleArbitrary: fc.Arbitrary<Schedule> = fc
  .record({
    playMinutes: fc.integer({ min: 10, max: 45 }),
    breakMinutes: fc.integer({ min: 3, max: 30 }),
    headsUpMinutes: fc.integer({ min: 2, max: 15 }),
    bedtimes: fc
      .tuple(bedtimeArbitrary, bedtimeArbitrary)
      .map(([time, saturday]) => buildBedtimes(time, { saturday })),
    timeZone: fc.constantFrom("Europe/London", "Europe/Paris", "Australia/Lord_Howe"),
    timeRequestsOn: fc.boolean(),
  })
  .filter(({ playMinutes, headsUpMinutes }) => headsUpMinutes < playMinutes);

/** Shortly before the generated bedtimes, on ordinary days and on both clock-change nights. */
const startArbitrary = fc
  .tuple(
    fc.constantFrom(
      "2027-03-27T17:30Z",
      "2027-03-28T00:00Z",
      "2027-10-30T23:30Z",
      "2027-01-12T04:30Z",
    ),
    fc.integer({ min: 0, max: 90 }),
  )
  .map(([instant, minutes]) => Date.parse(instant) + minutes * millisecondsInMinute);

/** Whole half minutes are frequent so that events often fall exactly on a boundary. */
export const delayArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.nat(millisecondsInMinute) },
  { weight: 6, arbitrary: fc.nat(30).map((count) => (count * millisecondsInMinute) / 2) },
  { weight: 1, arbitrary: fc.nat(12 * millisecondsInHour) },
);

const commandArbitrary = fc
  .record({
    type: fc.constantFrom<CommandType>(
      "resume",
      "startBreak",
      "setBedtime",
      "addTime",
      "removeTime",
      "ping",
      "pauseBreaks",
      "restoreBreaks",
      "answerTimeRequest",
    ),
    ageMs: fc.oneof(fc.constant(0), fc.nat(35 * millisecondsInMinute)),
    target: fc.constantFrom<CommandPayload["target"]>("play", "play", "break"),
    bedtimeDelayMs: fc.option(
      fc.integer({ min: -millisecondsInMinute, max: 40 * millisecondsInMinute }),
    ),
    isApproved: fc.boolean(),
  })
  .map(({ type, ageMs, target, bedtimeDelayMs, isApproved }): EventFactory => (nowMs) => {
    const bedtimeAt = bedtimeDelayMs === null ? null : nowMs + bedtimeDelayMs;
    const payload = { target, bedtimeAt, requestId: "request-id", isApproved };
    return { type: "command", command: { id: "id", type, createdAt: nowMs - ageMs, payload } };
  });

const otherEventArbitrary = fc
  .oneof(
    fc.constantFrom<SessionEvent>({ type: "tick" }, { type: "screenOff" }, { type: "screenOn" }),
    fc.constant<SessionEvent>({ type: "timeRequested", requestId: "request-id" }),
    scheduleArbitrary.map((schedule): SessionEvent => ({ type: "scheduleChanged", schedule })),
  )
  .map(
    (event): EventFactory =>
      () =>
        event,
  );

/** A random history. Each step's `before` has already been advanced to the time of its event. */
export const historyArbitrary: fc.Arbitrary<Step[]> = fc
  .tuple(
    scheduleArbitrary,
    startArbitrary,
    fc.array(fc.tuple(delayArbitrary, fc.oneof(commandArbitrary, otherEventArbitrary)), {
      minLength: 1,
      maxLength: 30,
      size: "max",
    }),
  )
  .map(([schedule, startedAt, events]) => {
    let session = createSession(schedule, startedAt);
    return events.map(([delayMs, createEvent]) => {
      const nowMs = session.updatedAt + delayMs;
      const before = reduceSession(session, { type: "tick" }, nowMs).session;
      const event = createEvent(nowMs);
      const result = reduceSession(before, event, nowMs);
      session = result.session;
      return { before, event, result };
    });
  });
