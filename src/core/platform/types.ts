import type { ApiCommand } from "../api/types";

export type Unsubscribe = () => void;

export type ClockSnapshot = {
  /** The device's own date and time, which a user can change. */
  wallMs: number;
  /** Milliseconds since boot, including sleep. */
  monotonicMs: number;
  /** Empty where the platform has no boot counter. */
  bootId: string;
};

export interface Clock {
  getSnapshot(): ClockSnapshot;
  /** The device's IANA time zone. */
  getTimeZone(): string;
  /** Calls `callback` once after `delayMs`. The returned function cancels the call. */
  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

export interface Speech {
  /** Replaces the current utterance and resolves when it ends. A `rate` of 1 is normal speed. */
  speak(text: string, rate: number): Promise<void>;
  stop(): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type TokenKind = "parent" | "device";

export interface TokenStorage {
  getToken(kind: TokenKind): Promise<string | null>;
  setToken(kind: TokenKind, token: string): Promise<void>;
  removeToken(kind: TokenKind): Promise<void>;
}

/** Rejects when the server cannot be reached or the request times out. */
export type HttpTransport = (request: Request) => Promise<Response>;

export interface Connectivity {
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  /** Also false on Android while another window has the focus, as in split screen. */
  isFocused(): boolean;
  onChange(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface DeepLinks {
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export type PushMessage =
  | { type: "ready" }
  | { type: "keepalive"; configVersion?: number }
  | { type: "fetch" }
  | { type: "changed"; householdId: string; childId: string | null; subject?: "activity" }
  | {
      type: "changed";
      householdId: string;
      childId: string;
      subject: "commands";
      commands: ApiCommand[];
    };

/** All that a message says can also be fetched, so losing one loses no data. */
export interface PushChannel {
  /** Connects with `token` and stays connected. Repeated calls also retry an overdue reconnect. */
  register(token: string): void;
  unregister(): void;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  announce(text: string): void;
}
