import { type PushSocket, SocketPushChannel } from "../../../src/core/sync/SocketPushChannel";
import { FakeClock } from "../../fakes/FakeClock";
import { SECOND_MS } from "../../support/builders";

class FakeSocket implements PushSocket {
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  private readonly listeners = new Map<string, (event: { data?: unknown }) => void>();

  constructor(readonly url: string) {}

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  addEventListener(type: string, listener: (event: { data?: unknown }) => void) {
    this.listeners.set(type, listener);
  }

  emit(type: string, message?: unknown) {
    this.listeners.get(type)?.({ data: JSON.stringify(message) });
  }
}

function registerChannel() {
  const clock = new FakeClock(0);
  const sockets: FakeSocket[] = [];
  const channel = new SocketPushChannel({
    apiBaseUrl: "https://example.com",
    clock,
    openSocket: (url) => sockets[sockets.push(new FakeSocket(url)) - 1]!,
  });
  channel.register("secret");
  return { clock, sockets, channel };
}

describe("SocketPushChannel", () => {
  it("keeps the token out of the address", () => {
    const { sockets } = registerChannel();

    expect(sockets[0]!.url).toBe("wss://example.com/ws/v1");
  });

  it("authenticates in its first message", () => {
    const { sockets } = registerChannel();

    sockets[0]!.emit("open");

    expect(sockets[0]!.sentMessages).toEqual([{ type: "authenticate", token: "secret" }]);
  });

  it("passes messages on", () => {
    const { sockets, channel } = registerChannel();
    const listener = jest.fn();
    channel.onMessage(listener);

    sockets[0]!.emit("message", { type: "fetch" });

    expect(listener).toHaveBeenCalledWith({ type: "fetch" });
  });

  it("opens no second socket when registered again", () => {
    const { sockets, channel } = registerChannel();

    channel.register("secret");

    expect(sockets).toHaveLength(1);
  });

  it("reconnects within a second of the first failure", () => {
    const { sockets, clock } = registerChannel();

    sockets[0]!.emit("close");
    clock.advance(SECOND_MS);

    expect(sockets).toHaveLength(2);
  });

  it("waits longer after repeated failures", () => {
    const { sockets, clock } = registerChannel();
    for (const delayMs of [1000, 2000, 4000]) {
      sockets.at(-1)!.emit("close");
      clock.advance(delayMs);
    }

    sockets.at(-1)!.emit("close");
    clock.advance(3999);

    expect(sockets).toHaveLength(4);
  });

  it("replaces a socket that has gone silent", () => {
    const { sockets, clock } = registerChannel();

    clock.advance(25 * SECOND_MS);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it("reconnects on registration while timers are suspended", () => {
    const { sockets, clock, channel } = registerChannel();
    sockets[0]!.emit("close");
    clock.advanceWithoutTimers(SECOND_MS);

    channel.register("secret");

    expect(sockets).toHaveLength(2);
  });

  it("stays closed after unregistering", () => {
    const { sockets, clock, channel } = registerChannel();

    channel.unregister();
    sockets[0]!.emit("close");
    clock.advance(60 * SECOND_MS);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  });
});
