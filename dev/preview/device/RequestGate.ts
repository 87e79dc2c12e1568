import type { HttpTransport } from "../../../src/core/platform/types";

/** Wraps a transport so that its requests can be held back. */
export class RequestGate {
  private readonly activeRequests = new Set<Promise<Response>>();
  private opened = Promise.resolve();
  private resolveOpened = () => {};

  constructor(private readonly transport: HttpTransport) {}

  async send(request: Request): Promise<Response> {
    await this.opened;
    const response = this.transport(request);
    this.activeRequests.add(response);
    try {
      return await response;
    } finally {
      this.activeRequests.delete(response);
    }
  }

  /** Holds new requests, and resolves when the active ones have finished. */
  async close(): Promise<void> {
    this.opened = new Promise((resolve) => {
      this.resolveOpened = resolve;
    });
    await Promise.allSettled(this.activeRequests);
  }

  open(): void {
    this.resolveOpened();
  }
}
