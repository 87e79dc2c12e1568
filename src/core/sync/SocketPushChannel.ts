import { Emitter } from "../async/Emitter";
import { Timer } from "../async/Timer";
import type { Clock, PushChannel, PushMessage, Unsubscribe } from "../platform/types";

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;
/** The server sends a keepalive every 10 seconds, so a socket silent for this long is dead. */
const SILENCE_TIMEOUT_MS = 25_000;

/** The part of `WebSocket` that the channel uses. */
export interface PushSocket {
  send(data: string): void;
  close(): void;
  addEventListener(type: "open" | "close", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data?: unknown }) => void): void;
}

type Options = {
  apiBaseUrl: string;
  clock: Clock;
  openSocket: (url: string) => PushSocket;
};

/** `PushChannel` over the server's socket, reconnecting with exponential backoff and jitter. */
export class SocketPushChannel implements PushChannel {
  private token: string | null = null;
  private socket: PushSocket | null = null;
  private failureCount = 0;
  /** Monotonic time of the next connection attempt, unless a message arrives first. */
  private reconnectAtMs = 0;
  private readonly reconnectTimer: Timer;
  private readonly messages = new Emitter<PushMessage>();

  constructor(private readonly options: Options) {
    this.reconnectTimer = new Timer(options.clock);
  }

  register(token: string): void {
    // Timers stop while the Android app is in the background; its native tick calls this instead.
    if (token !== this.token || this.getMonotonicMs() >= this.reconnectAtMs) {
      this.token = token;
      this.connect();
    }
  }

  unregister(): void {
    this.token = null;
    this.failureCount = 0;
    this.reconnectTimer.cancel();
    this.closeSocket();
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.messages.subscribe(listener);
  }

  private connect(): void {
    this.closeSocket();
    const url = `${this.options.apiBaseUrl.replace(/^http/, "ws")}/ws/v1`;
    const socket = this.options.openSocket(url);
    this.socket = socket;
    this.scheduleReconnect(SILENCE_TIMEOUT_MS);
    socket.addEventListener("open", () => {
      if (socket === this.socket) {
        socket.send(JSON.stringify({ type: "authenticate", token: this.token }));
      }
    });
    socket.addEventListener("message", (event) => {
      if (socket === this.socket) {
        this.handleMessage(JSON.parse(String(event.data)));
      }
    });
    socket.addEventListener("close", () => {
      if (socket === this.socket) {
        this.handleClose();
      }
    });
  }

  private handleMessage(message: PushMessage): void {
    this.failureCount = 0;
    this.scheduleReconnect(SILENCE_TIMEOUT_MS);
    this.messages.emit(message);
  }

  private handleClose(): void {
    this.socket = null;
    const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** this.failureCount);
    this.failureCount += 1;
    this.scheduleReconnect(backoffMs / 2 + (Math.random() * backoffMs) / 2);
  }

  private scheduleReconnect(delayMs: number): void {
    this.reconnectAtMs = this.getMonotonicMs() + delayMs;
    this.reconnectTimer.start(() => this.connect(), delayMs);
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = null;
    socket?.close();
  }

  private getMonotonicMs(): number {
    return this.options.clock.getSnapshot().monotonicMs;
  }
}
