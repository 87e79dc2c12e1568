import type { Device } from "./device/createDevice";
import type { DevServer } from "./devServer";

export type ClockedDevice = Pick<Device, "holdRequests" | "releaseRequests" | "setClockOffset">;

/** Moves the clocks of the server and of every open device together, and only forwards. */
export class SharedClock {
  constructor(
    private readonly server: DevServer,
    private readonly listDevices: () => ClockedDevice[],
  ) {}

  async getNowMs(): Promise<number> {
    return (await this.server.getClockOffset()) + Date.now();
  }

  async advance(durationMs: number): Promise<void> {
    if (durationMs < 0) {
      throw new RangeError(`durationMs must not be negative, got ${durationMs}`);
    }
    const devices = this.listDevices();
    // An app corrects its time from every response, so none may arrive while the clocks differ.
    await Promise.all(devices.map((device) => device.holdRequests()));
    try {
      const offsetMs = (await this.server.getClockOffset()) + Math.ceil(durationMs);
      await this.server.setClockOffset(offsetMs);
      await Promise.all(devices.map((device) => device.setClockOffset(offsetMs)));
    } finally {
      await Promise.all(devices.map((device) => device.releaseRequests()));
    }
  }

  async advanceTo(instant: Date | number | string): Promise<void> {
    await this.advance(new Date(instant).getTime() - (await this.getNowMs()));
  }
}
