import { listTransitions, type Session } from "../../../src/core/session";
import { parseTime, sendScreenOff, sendTick, startSession } from "./support/builders";

function listTypesAndTimes(session: Session): [string, number][] {
  return listTransitions(session).map(({ type, at }) => [type, at]);
}

const bedtimeTransitions = [
  ["warning", parseTime("18:45")],
  ["warning", parseTime("18:50")],
  ["warning", parseTime("18:55")],
  ["lock", parseTime("19:00")],
];

describe("listTransitions", () => {
  it("lists the next break and bedtime in order", () => {
    expect(listTypesAndTimes(startSession("10:00"))).toEqual([
      ["warning", parseTime("10:16")],
      ["warning", parseTime("10:19")],
      ["lock", parseTime("10:20")],
      ...bedtimeTransitions,
    ]);
  });

  it("lists no break with the screen off", () => {
    expect(listTypesAndTimes(sendScreenOff(startSession("10:00"), "10:05").session)).toEqual(
      bedtimeTransitions,
    );
  });

  it("starts with the current lock once its warnings have passed", () => {
    expect(listTypesAndTimes(sendTick(startSession("10:00"), "10:40").session)).toEqual([
      ["lock", parseTime("10:20")],
      ...bedtimeTransitions,
    ]);
  });

  it("gives a transition the same id after a tick", () => {
    const session = startSession("10:00");

    expect(listTransitions(session)).toEqual(
      expect.arrayContaining(listTransitions(sendTick(session, "10:40").session)),
    );
  });

  it("lists only the lock during bedtime", () => {
    expect(listTransitions(sendTick(startSession("10:00"), "22:00").session)).toMatchObject([
      { type: "lock", lockKind: "bedtime", at: parseTime("19:00") },
    ]);
  });
});
