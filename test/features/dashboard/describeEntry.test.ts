import { i18n } from "../../../src/core/i18n";
import type { ActivityDetails, ActivityKind } from "../../../src/core/session";
import { getEntryTitle } from "../../../src/features/dashboard/logic/describeEntry";

const EXAMPLES: [ActivityKind, ActivityDetails, string][] = [
  ["warning", { warningKind: "bedtimeWarning", minutes: 10 }, "10-minute bedtime warning"],
  ["timeChange", { target: "play", minutes: 5 }, "5 minutes added to play"],
  ["timeChange", { target: "break", minutes: -1 }, "1 minute taken off the break"],
  ["timeChange", { target: "bedtime", bedtimeAt: 1 }, "Bedtime moved to 19:30"],
  ["timeChange", { target: "bedtime" }, "Bedtime removed"],
  ["timeRequest", { requestStatus: "unanswered" }, "Request for more time not answered"],
  ["clockChange", { minutes: 60 }, "Tablet’s clock put forward 1 h"],
  ["clockChange", { minutes: -90 }, "Tablet’s clock put back 1 h 30 min"],
  ["serviceGap", { minutes: 12 }, "Lullwing was stopped for 12 min"],
  ["breaksPaused", {}, "Breaks turned off for today"],
];

it.each(EXAMPLES)("describes %s %j as %s", (kind, details, expected) => {
  const entry = { kind, details, at: 0, state: "playing", isScreenOn: true } as const;

  expect(getEntryTitle(i18n.getFixedT(null, "dashboard"), entry, () => "19:30")).toBe(expected);
});
