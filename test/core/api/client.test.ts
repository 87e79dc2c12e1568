import { signedInParentAtom } from "../../../src/core/account/ParentAccount";
import { createApiClient } from "../../../src/core/api/client";
import { HOUR_MS } from "../../support/builders";
import { flushAsyncWork, startParentPhone } from "../../support/TestDevice";

describe("the API client", () => {
  it("sends the parent's token", async () => {
    const device = await startParentPhone();

    await device.services.account.api.GET("/api/v1/me");

    expect(device.server.requests.at(-1)?.token).toBe("parent-token");
  });

  it("rejects with the server's error code", async () => {
    const device = await startParentPhone();
    device.server.refuse("GET /me", 429, "throttled");

    await expect(device.services.account.api.GET("/api/v1/me")).rejects.toMatchObject({
      code: "throttled",
      isTransient: true,
    });
  });

  it("rejects with networkError while offline", async () => {
    const device = await startParentPhone();
    await device.setOnline(false);

    await expect(device.services.account.api.GET("/api/v1/me")).rejects.toMatchObject({
      code: "networkError",
    });
  });

  it("does not take a captive portal's page for a success", async () => {
    const device = await startParentPhone();
    const transport = async () => new Response("<html>Sign in to Wi-Fi</html>");

    const api = createApiClient({ ...device.services.connection, transport });

    await expect(api.GET("/api/v1/me")).rejects.toMatchObject({ code: "unexpectedResponse" });
  });

  it("corrects a wrong device clock from the server", async () => {
    const device = await startParentPhone();
    await device.kill();
    device.clock.shiftWallClock(HOUR_MS);
    device.clock.reboot();
    await device.start();

    await device.services.account.api.GET("/api/v1/me");

    expect(device.services.clock.getNowMs()).toBe(device.clock.getActualMs());
  });

  it("signs the parent out when the token is refused", async () => {
    const device = await startParentPhone();
    device.server.refuse("GET /me", 401, "invalidToken");

    await Promise.allSettled([device.services.account.api.GET("/api/v1/me")]);
    await flushAsyncWork();

    expect(device.read(signedInParentAtom)).toBeNull();
  });
});
