import { createXhrTransport } from "../../../../src/core/platform/native/xhrTransport";

function buildTransport(eventName: "onload" | "onerror" | "ontimeout", response = {}) {
  const xhr: any = {
    status: 200,
    responseText: '{"isOk":true}',
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    getResponseHeader: (name: string) => ({ "X-Server-Time": "42" })[name] ?? null,
    send: jest.fn(() => xhr[eventName]()),
    ...response,
  };
  return { xhr, transport: createXhrTransport(() => xhr) };
}

const API_URL = "https://example.com/api";

describe("the XMLHttpRequest transport", () => {
  it("sends the request's body", async () => {
    const { transport, xhr } = buildTransport("onload");

    await transport(new Request(API_URL, { method: "POST", body: "{}" }));

    expect(xhr.send).toHaveBeenCalledWith("{}");
  });

  it("sends the request's headers", async () => {
    const { transport, xhr } = buildTransport("onload");

    await transport(new Request(API_URL, { headers: { Authorization: "Bearer token" } }));

    expect(xhr.setRequestHeader).toHaveBeenCalledWith("authorization", "Bearer token");
  });

  it("returns the response's body", async () => {
    const response = await buildTransport("onload").transport(new Request(API_URL));

    expect(await response.json()).toEqual({ isOk: true });
  });

  it("returns the server's time from a response without a body", async () => {
    const { transport } = buildTransport("onload", { status: 204, responseText: "" });

    const response = await transport(new Request(API_URL));

    expect(response.headers.get("X-Server-Time")).toBe("42");
  });

  it.each(["onerror", "ontimeout"] as const)("rejects after %s", async (eventName) => {
    await expect(buildTransport(eventName).transport(new Request(API_URL))).rejects.toThrow();
  });
});
