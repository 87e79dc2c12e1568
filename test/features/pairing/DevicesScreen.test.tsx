import { screen } from "@testing-library/react-native";

import { deviceRoleAtom } from "../../../src/atoms/tabletAtoms";
import type { ApiSchemas } from "../../../src/core/api/types";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { tabletSettingsAtom } from "../../../src/core/tablet/SettingsStore";
import { DevicesScreen } from "../../../src/features/pairing";
import { buildChild, buildHousehold, CHILD_ID, PARENT } from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { flushUpdates, pressControl } from "../../support/setupActions";
import { buildTablet } from "../../support/tabletBuilder";
import { startChildTablet, startParentPhone, type TestDevice } from "../../support/TestDevice";

const REMOVAL_ROUTE = `DELETE /children/${CHILD_ID}/tablet`;

async function renderDevices(device: TestDevice, childId = CHILD_ID) {
  const callbacks = { onBack: jest.fn(), onShowCode: jest.fn(), onEnterCode: jest.fn() };
  await renderOnDevice(device, <DevicesScreen childId={childId} {...callbacks} />);
  await flushUpdates();
  return callbacks;
}

function stubChildTablet({ server }: TestDevice, tablet: ApiSchemas["Tablet"] | null): void {
  const household = buildHousehold({ children: [buildChild({ tablet })] });
  server.handle("GET /me", () => ({ ...PARENT, households: [household] }));
}

describe("on the phone", () => {
  test("offers pairing when the child has no tablet", async () => {
    const { onEnterCode } = await renderDevices(await startParentPhone());

    await pressControl("Pair a tablet");

    expect(onEnterCode).toHaveBeenCalledTimes(1);
  });

  test("removes the tablet after confirmation", async () => {
    const device = await startParentPhone();
    stubChildTablet(device, buildTablet());
    device.server.handle(REMOVAL_ROUTE, () => stubChildTablet(device, null));
    await renderDevices(device);

    await pressControl(/Remove the tablet/);
    await pressControl("Remove");

    expect(screen.getByText("Mia has no tablet yet")).toBeOnTheScreen();
  });

  test("shows a failed removal in the dialog", async () => {
    const device = await startParentPhone();
    stubChildTablet(device, buildTablet());
    await renderDevices(device);
    await runAndRender(() => device.setOnline(false));

    await pressControl(/Remove the tablet/);
    await pressControl("Remove");

    expect(screen.getByRole("alert")).toHaveTextContent(/reach the server/);
  });

  test("offers a retry when the account does not load", async () => {
    const device = await startParentPhone();
    device.server.refuse("GET /me", 503, "serviceUnavailable");
    await renderDevices(device);
    stubChildTablet(device, buildTablet());

    await pressControl("Try again");

    expect(screen.getByText("Mia’s tablet")).toBeOnTheScreen();
  });

  test("says when the child no longer exists", async () => {
    await renderDevices(await startParentPhone(), "deleted-id");

    expect(screen.getByText("No child to show")).toBeOnTheScreen();
  });
});

describe("on the tablet", () => {
  test("leads from single mode to the pairing code", async () => {
    const { onShowCode } = await renderDevices(await startChildTablet());

    await pressControl(/Pair with my phone/);

    expect(onShowCode).toHaveBeenCalledTimes(1);
  });

  test("switches to single mode and keeps the session", async () => {
    const device = await startChildTablet({ config: { mode: "paired" } });
    const { interval } = device.read(sessionAtom)!;
    device.server.handle("PUT /tablet/mode", ({ body }) => {
      device.server.updateConfig(body);
      return device.server.config;
    });
    await renderDevices(device);

    await pressControl(/Use this tablet only/);
    await pressControl("Switch");

    expect(device.read(tabletSettingsAtom)?.mode).toBe("single");
    expect(device.read(sessionAtom)?.interval).toEqual(interval);
  });

  test("leaves the removal of a paired tablet to the phone", async () => {
    await renderDevices(await startChildTablet({ config: { mode: "paired" } }));

    expect(screen.queryByRole("button", { name: /Remove the tablet/ })).toBeNull();
    expect(screen.getByText(/open Devices on your phone/)).toBeOnTheScreen();
  });

  test("returns to setup at once when it removes itself", async () => {
    const device = await startChildTablet();
    device.server.handle(REMOVAL_ROUTE, () =>
      device.server.refuse("GET /tablet/config", 401, "deviceRemoved"),
    );
    await renderDevices(device);

    await pressControl(/Remove the tablet/);
    await pressControl("Remove");

    expect(device.read(deviceRoleAtom)).toBe("unconfigured");
  });
});
