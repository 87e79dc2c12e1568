import { screen } from "@testing-library/react-native";

import type { ApiSchemas } from "../../../src/core/api/types";
import { ProtectionCard } from "../../../src/features/protection";
import { SAMPLE_ALLOWED_APP } from "../../fakes/FakeScreenTime";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { flushUpdates, pressControl } from "../../support/setupActions";
import { ALL_GRANTED, buildTablet } from "../../support/tabletBuilder";
import { startChildTablet, startParentPhone } from "../../support/TestDevice";

async function renderReported(overrides: Partial<ApiSchemas["Tablet"]>): Promise<void> {
  const tablet = buildTablet(overrides);
  await renderOnDevice(await startParentPhone(), <ProtectionCard tablet={tablet} />);
}

describe("on the phone", () => {
  test.each<[Partial<ApiSchemas["Protection"]>, RegExp]>([
    [{ usageAccess: "denied" }, /Everything is working/],
    [{ batteryExemption: "denied" }, /Something needs attention/],
    [{ authorisation: "denied" }, /but other apps still open/],
    [{ authorisation: "unsupported" }, /can’t pause other apps/],
  ])("summarises %j as %s", async (changes, expectedText) => {
    await renderReported({ protection: { ...ALL_GRANTED, ...changes } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("states a revocation and where to fix it", async () => {
    await renderReported({
      isRevoked: true,
      protection: { ...ALL_GRANTED, authorisation: "denied" },
    });

    expect(screen.getByText("The permission was turned off")).toBeOnTheScreen();
    expect(screen.getByText(/enter the PIN on the tablet/)).toBeOnTheScreen();
  });

  test("says that the tablet has not reported yet", async () => {
    await renderReported({ protection: null });

    expect(screen.getByText(/hasn’t reported/)).toBeOnTheScreen();
  });

  test("states the limits of an iPad", async () => {
    await renderReported({ platform: "ios", protection: ALL_GRANTED });

    expect(screen.getByText(/commands wait until Lullwing is open/)).toBeOnTheScreen();
  });
});

describe("on the tablet", () => {
  test("leads to the fix after a revocation", async () => {
    const device = await startChildTablet();
    const onOpen = jest.fn();
    await renderOnDevice(device, <ProtectionCard onOpen={onOpen} />);
    await runAndRender(() =>
      device.dependencies.screenTime.setPermission("authorisation", "denied"),
    );

    await pressControl("Fix this");

    expect(onOpen).toHaveBeenCalledTimes(1);
  });

  test("reports missing usage access once apps are allowed", async () => {
    const device = await startChildTablet();
    device.dependencies.screenTime.allowedApps = [SAMPLE_ALLOWED_APP];
    device.dependencies.screenTime.setPermission("usageAccess", "denied");

    await renderOnDevice(device, <ProtectionCard onOpen={jest.fn()} />);
    await flushUpdates();

    expect(screen.getByText("Something needs attention")).toBeOnTheScreen();
  });
});
