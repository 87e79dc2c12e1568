import { RequestGate } from "../../../dev/preview/device/RequestGate";

const request = new Request("http://localhost/api/v1/me");

describe("RequestGate", () => {
  it("holds a request until it opens", async () => {
    const events: string[] = [];
    const gate = new RequestGate(async () => {
      events.push("sent");
      return new Response();
    });
    await gate.close();

    const response = gate.send(request);
    await new Promise(setImmediate);
    events.push("opened");
    gate.open();
    await response;

    expect(events).toEqual(["opened", "sent"]);
  });

  it("finishes closing only after the active request has its response", async () => {
    const events: string[] = [];
    const gate = new RequestGate(async () => {
      await new Promise(setImmediate);
      events.push("responded");
      return new Response();
    });
    void gate.send(request);
    await Promise.resolve();

    await gate.close();
    events.push("closed");

    expect(events).toEqual(["responded", "closed"]);
  });
});
