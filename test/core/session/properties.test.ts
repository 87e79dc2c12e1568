import { millisecondsInMinute, millisecondsInWeek } from "date-fns/constants";
import fc from "fast-check";

import {
  getCountdown,
  getNextChangeAt,
  isSessionLocked,
  listTransitions,
  reduceSession,
  type Session,
  type SessionResult,
  sessionSchema,
} from "../../../src/core/session";
import { delayArbitrary, historyArbitrary, type Step } from "./support/arbitraries";

const SETTINGS = { seed: 20270609, numRuns: 300 };

function checkSteps(isRelevant: (step: Step) => boolean, checkStep: (step: Step) => void): void {
  let checkedCount = 0;
  fc.assert(
    fc.property(historyArbitrary, (steps) => {
      const relevantSteps = steps.filter(isRelevant);
      checkedCount += relevantSteps.length;
      relevantSteps.forEach(checkStep);
    }),
    SETTINGS,
  );
  expect(checkedCount).toBeGreaterThan(50);
}

function checkSessions(checkSession: (session: Session) => void): void {
  checkSteps(
    () => true,
    ({ result }) => checkSession(result.session),
  );
}

function advanceTo(session: Session, nowMs: number): SessionResult {
  return reduceSession(session, { type: "tick" }, nowMs);
}

function advanceThrough(session: Session, instants: number[]): SessionResult[] {
  let current = session;
  return instants.map((nowMs) => {
    const result = advanceTo(current, nowMs);
    current = result.session;
    return result;
  });
}

/** The stops and break ends that ticks produce in less than a minute. */
function listImminentDeadlines(session: Session): string[] {
  return advanceTo(session, session.updatedAt + millisecondsInMinute - 1)
    .entries.filter(({ kind }) => ["breakStart", "breakEnd", "bedtime"].includes(kind))
    .map(({ kind, at }) => `${kind} ${at}`);
}

function isChange({ event }: Step): boolean {
  return event.type === "command" || event.type === "scheduleChanged";
}

describe("in any history", () => {
  it("no change causes a stop or a break end in less than a minute", () => {
    checkSteps(isChange, ({ before, result }) => {
      expect(listImminentDeadlines(before)).toEqual(
        expect.arrayContaining(listImminentDeadlines(result.session)),
      );
    });
  });

  it("no event locks at once", () => {
    checkSteps(
      ({ result }) => isSessionLocked(result.session),
      ({ before, result }) => expect(result.session.lock?.startedAt).toBe(before.lock?.startedAt),
    );
  });

  it("only resume and pauseBreaks unlock", () => {
    checkSteps(
      ({ before, result }) => isSessionLocked(before) && !isSessionLocked(result.session),
      ({ event }) =>
        expect(event).toMatchObject({
          command: { type: expect.stringMatching(/^(resume|pauseBreaks)$/) },
        }),
    );
  });

  it("time alone never unlocks", () => {
    checkSteps(
      ({ before }) => isSessionLocked(before),
      ({ before }) =>
        expect(
          isSessionLocked(advanceTo(before, before.updatedAt + millisecondsInWeek).session),
        ).toBe(true),
    );
  });

  it("a changed countdown gives a banner with the screen on", () => {
    checkSteps(
      (step) =>
        isChange(step) &&
        step.before.isScreenOn &&
        step.result.session.stateEndsAt !== step.before.stateEndsAt &&
        getCountdown(step.result.session, step.before.updatedAt) !== null,
      ({ result }) => expect(result.warning).toBeDefined(),
    );
  });

  it("a command without entries changes nothing but the idle timer", () => {
    checkSteps(
      ({ event, result }) => event.type === "command" && result.entries.length === 0,
      ({ before, result }) =>
        expect({ ...result.session, idleSince: before.idleSince }).toEqual(before),
    );
  });

  it("one late tick equals many small ones", () => {
    const delaysArbitrary = fc.array(delayArbitrary, { minLength: 2, maxLength: 40, size: "max" });
    fc.assert(
      fc.property(historyArbitrary, delaysArbitrary, (steps, delays) => {
        steps.forEach(({ result: { session } }) => {
          let nowMs = session.updatedAt;
          const results = advanceThrough(
            session,
            delays.map((delayMs) => (nowMs += delayMs)),
          );
          const late = advanceTo(session, nowMs);

          expect(results.at(-1)?.session).toEqual(late.session);
          expect(results.flatMap(({ entries }) => entries)).toEqual(late.entries);
        });
      }),
      SETTINGS,
    );
  });

  it("listTransitions predicts the locks that ticks produce", () => {
    checkSessions((session) => {
      const predicted = listTransitions(session)
        .filter((transition) => transition.type === "lock")
        .filter(({ at }) => at > session.updatedAt)
        .map(({ lockKind, at }) => ({
          kind: { break: "breakStart", bedtime: "bedtime" }[lockKind],
          at,
        }));
      const { entries } = advanceTo(session, session.updatedAt + 2 * millisecondsInWeek);

      expect(
        entries.filter(({ kind }) => kind === "breakStart" || kind === "bedtime"),
      ).toMatchObject(predicted);
    });
  });

  it("listTransitions predicts the banners that ticks produce with the screen on", () => {
    checkSteps(
      ({ result }) => result.session.isScreenOn,
      ({ result: { session } }) => {
        const predicted = listTransitions(session).filter(({ type }) => type === "warning");
        const { entries } = advanceTo(session, session.updatedAt + 2 * millisecondsInWeek);
        const instants = entries.filter(({ kind }) => kind === "warning").map(({ at }) => at);

        const banners = advanceThrough(session, instants).map(({ warning }) => ({
          type: "warning",
          ...warning,
        }));

        expect(banners).toEqual(predicted);
      },
    );
  });

  it("nothing happens before getNextChangeAt", () => {
    checkSessions((session) => {
      const changeAt = getNextChangeAt(session) ?? session.updatedAt + millisecondsInWeek;

      expect(changeAt).toBeGreaterThan(session.updatedAt);
      expect(advanceTo(session, changeAt - 1)).toMatchObject({
        session: { state: session.state },
        entries: [],
      });
    });
  });

  it("remainingMs is positive and at most totalMs", () => {
    checkSteps(
      ({ before }) => before.stateEndsAt !== null && !before.areBreaksPaused,
      ({ before }) => {
        const countdown = getCountdown(before, before.updatedAt);

        expect(countdown?.remainingMs).toBeGreaterThan(0);
        expect(countdown?.totalMs).toBeGreaterThanOrEqual(Number(countdown?.remainingMs));
      },
    );
  });

  it("the session is valid and equal after a JSON round trip", () => {
    checkSessions((session) => {
      expect(sessionSchema.validate(JSON.parse(JSON.stringify(session)))).toEqual({
        value: session,
      });
    });
  });
});
