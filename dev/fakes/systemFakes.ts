import { Emitter } from "../../src/core/async/Emitter";
import type {
  AppLifecycle,
  Connectivity,
  DeepLinks,
  KeyValueStorage,
  ScreenReader,
  ShareSheet,
  TokenStorage,
  Unsubscribe,
} from "../../src/core/platform/types";

export class FakeLifecycle implements AppLifecycle {
  hasWindowFocus = true;
  private isVisible = true;
  private readonly changes = new Emitter<boolean>();

  setInForeground(isInForeground: boolean): void {
    this.isVisible = isInForeground;
    this.changes.emit(isInForeground);
  }

  isFocused(): boolean {
    return this.isVisible && this.hasWindowFocus;
  }

  isInForeground(): boolean {
    return this.isVisible;
  }

  onChange(listener: (isInForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }
}

export class FakeConnectivity implements Connectivity {
  isConnected = true;
  private readonly changes = new Emitter<boolean>();

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }

  onChange(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }
}

export class FakeDeepLinks implements DeepLinks {
  readonly openedUrls: string[] = [];
  private readonly receivedUrls = new Emitter<string>();

  constructor(public initialUrl: string | null = null) {}

  receiveUrl(url: string): void {
    this.receivedUrls.emit(url);
  }

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  onUrl(listener: (url: string) => void): Unsubscribe {
    return this.receivedUrls.subscribe(listener);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}

export class FakeScreenReader implements ScreenReader {
  isOn = false;
  readonly announcements: string[] = [];

  async isEnabled(): Promise<boolean> {
    return this.isOn;
  }

  announce(text: string): void {
    this.announcements.push(text);
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: (kind) => storage.getItem(`token.${kind}`),
    setToken: (kind, token) => storage.setItem(`token.${kind}`, token),
    removeToken: (kind) => storage.removeItem(`token.${kind}`),
  };
}
