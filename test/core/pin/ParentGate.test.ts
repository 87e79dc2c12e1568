import { parentGateAtom } from "../../../src/core/pin/ParentGate";
import { MINUTE_MS } from "../../support/builders";
import { startChildTablet } from "../../support/TestDevice";

async function startTabletWithOpenGate() {
  const device = await startChildTablet();
  device.services.parentGate.open();
  return device;
}

describe("ParentGate", () => {
  it("relocks after two idle minutes", async () => {
    const device = await startTabletWithOpenGate();

    await device.advance(2 * MINUTE_MS);

    expect(device.read(parentGateAtom).status).toBe("closed");
  });

  it("stays open while the parent is using it", async () => {
    const device = await startTabletWithOpenGate();
    await device.advance(1.5 * MINUTE_MS);

    device.services.parentGate.recordInteraction();
    await device.advance(1.5 * MINUTE_MS);

    expect(device.read(parentGateAtom).status).toBe("open");
  });

  it("relocks when the app leaves the foreground", async () => {
    const device = await startTabletWithOpenGate();

    device.dependencies.lifecycle.setInForeground(false);

    expect(device.read(parentGateAtom).status).toBe("closed");
  });

  it("stays open behind a system prompt", async () => {
    const device = await startTabletWithOpenGate();

    await device.services.parentGate.runSystemPrompt(async () => {
      device.dependencies.lifecycle.setInForeground(false);
      device.dependencies.lifecycle.setInForeground(true);
    });

    expect(device.read(parentGateAtom).status).toBe("open");
  });

  it("relocks when a system prompt stays open for two minutes", async () => {
    const device = await startTabletWithOpenGate();

    await device.services.parentGate.runSystemPrompt(async () => {
      device.dependencies.lifecycle.setInForeground(false);
      device.clock.advanceWithoutTimers(2 * MINUTE_MS);
      device.dependencies.lifecycle.setInForeground(true);
    });

    expect(device.read(parentGateAtom).status).toBe("closed");
  });
});
