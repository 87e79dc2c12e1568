import { getChildStatus, getTabletContact } from "../../../src/core/overview/childStatus";
import { parseReportedSession } from "../../../src/core/overview/reportedSession";
import { reduceSession } from "../../../src/core/session";
import { buildSession, buildSessionReport } from "../../features/child-overview/parentScreens";
import { parseTestTime } from "../../support/builders";
import { buildTablet } from "../../support/tabletBuilder";

it.each([
  { tablet: {}, time: "16:02:00", expected: "online" },
  { tablet: {}, time: "16:02:01", expected: "offline" },
  { tablet: { platform: "ios" }, time: "16:02:01", expected: "away" },
  { tablet: { isScreenOn: false }, time: "18:00:00", expected: "asleep" },
] as const)("reads a tablet last seen at 16:00 as $expected at $time", (example) => {
  const { tablet, time, expected } = example;

  expect(getTabletContact(buildTablet(tablet), parseTestTime(time))).toBe(expected);
});

it.each([
  ["15:10:00", "playing"],
  ["15:26:00", "warning"],
  ["15:29:30", "warning"],
  ["15:31:00", "break"],
  ["15:36:00", "waiting"],
  ["20:00:00", "bedtime"],
])("projects an interval that began at 15:00 to %s as %s", (time, expected) => {
  expect(getChildStatus(buildSession("15:00:00"), "online", parseTestTime(time)).kind).toBe(
    expected,
  );
});

it("shows a break rather than sleep while the screen is off", () => {
  const nowMs = parseTestTime("15:31:00");
  const { session } = reduceSession(buildSession("15:00:00"), { type: "screenOff" }, nowMs);

  expect(getChildStatus(session, "asleep", nowMs).kind).toBe("break");
});

it("ignores a reported session that it cannot read", () => {
  const report = { ...buildSessionReport(buildSession()), engineState: { state: "playing" } };

  expect(parseReportedSession(report)).toBeNull();
});
