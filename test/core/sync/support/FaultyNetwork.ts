import type { HttpTransport } from "../../../../src/core/platform/types";

export const NETWORK_FAULTS = [
  "none",
  "dropRequest",
  "dropResponse",
  "delayRequest",
  "delayRequestPastTimeout",
  "delayResponse",
  "duplicate",
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** Applies the queued faults to the next requests, one each. */
export class FaultyNetwork {
  faults: NetworkFault[] = [];
  private readonly delayedMessages: (() => void)[] = [];

  constructor(private readonly serverTransport: HttpTransport) {}

  readonly transport: HttpTransport = async (request) => {
    const fault = this.faults.shift() ?? "none";
    if (fault === "dropRequest") {
      throw new Error("Request dropped");
    }
    if (fault === "delayRequest") {
      await this.waitForRelease();
    }
    if (fault === "delayRequestPastTimeout") {
      this.waitForRelease().then(() => this.serverTransport(request));
      throw new Error("Request timed out");
    }
    if (fault === "duplicate") {
      const duplicate = request.clone();
      this.waitForRelease().then(() => this.serverTransport(duplicate));
    }
    const response = await this.serverTransport(request);
    if (fault === "dropResponse") {
      throw new Error("Response dropped");
    }
    if (fault === "delayResponse") {
      await this.waitForRelease();
    }
    return response;
  };

  /** Releasing out of order reorders messages. */
  releaseMessage(index: number): void {
    this.delayedMessages.splice(index % this.delayedMessages.length, 1)[0]?.();
  }

  recover(): void {
    this.faults = [];
    this.delayedMessages.splice(0).forEach((release) => release());
  }

  private waitForRelease(): Promise<void> {
    return new Promise((resolve) => this.delayedMessages.push(resolve));
  }
}
