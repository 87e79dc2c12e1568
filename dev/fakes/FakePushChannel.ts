import { Emitter } from "../../src/core/async/Emitter";
import type { Clock, PushChannel, PushMessage, Unsubscribe } from "../../src/core/platform/types";

export const PUSH_DELAY_MS = 5000;

export type PushDelivery = "instant" | "delayed" | "never";

/** Delivers messages instantly, late or never. They come from `publish` or from `source`. */
export class FakePushChannel implements PushChannel {
  delivery: PushDelivery = "instant";
  token: string | null = null;
  private readonly messages = new Emitter<PushMessage>();

  constructor(
    private readonly clock: Clock,
    private readonly source?: PushChannel,
  ) {
    source?.onMessage((message) => this.publish(message));
  }

  publish(message: PushMessage): void {
    if (this.token === null || this.delivery === "never") {
      return;
    }
    if (this.delivery === "delayed") {
      this.clock.scheduleTimeout(() => this.messages.emit(message), PUSH_DELAY_MS);
    } else {
      this.messages.emit(message);
    }
  }

  register(token: string): void {
    this.token = token;
    this.source?.register(token);
  }

  unregister(): void {
    this.token = null;
    this.source?.unregister();
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.messages.subscribe(listener);
  }
}
