import fc from "fast-check";

import { listViolations } from "./support/invariants";
import { actionsArbitrary, TabletSimulation } from "./support/TabletSimulation";

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 200);

jest.setTimeout(SEQUENCE_COUNT * 2000);

describe("the tablet's sync", () => {
  it("keeps its guarantees through network faults, crashes and clock changes", () =>
    fc.assert(
      fc.asyncProperty(actionsArbitrary, async (actions) => {
        const simulation = await TabletSimulation.run(actions);

        expect(listViolations(simulation)).toEqual({
          repeatedCommandEffects: [],
          lostCommands: [],
          effectsNotShownAsApplied: [],
          lostEvents: [],
          unlocksWithoutResume: [],
          finalStateDifferences: [],
        });
      }),
      { seed: 20270301, numRuns: SEQUENCE_COUNT },
    ));
});
