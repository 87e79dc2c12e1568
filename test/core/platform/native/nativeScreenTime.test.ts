import { createNativeScreenTime } from "../../../../src/core/platform/native/nativeScreenTime";
import type { Spec } from "../../../../src/core/platform/native/specs/NativeScreenTime";
import type { ScreenTimePermission } from "../../../../src/core/platform/screenTime";
import { FakeClock } from "../../../fakes/FakeClock";
import { FakeScreenTime, SAMPLE_ALLOWED_APP } from "../../../fakes/FakeScreenTime";
import { startChildTablet } from "../../../support/TestDevice";

/** Puts the fake behind the TurboModule's interface, whose values cross the bridge as JSON. */
function buildAdapter() {
  const fake = new FakeScreenTime(new FakeClock(0));
  const module: Spec = {
    applyTransitionPlan: (json) => fake.applyTransitionPlan(JSON.parse(json)),
    clearTransitionPlan: () => fake.clearTransitionPlan(),
    getStatus: async () => JSON.stringify(await fake.getStatus()),
    requestPermission: (permission) => fake.requestPermission(permission as ScreenTimePermission),
    readEvents: async (sequence) => JSON.stringify(await fake.readEvents(sequence)),
    returnToPreviousApp: () => fake.returnToPreviousApp(),
    chooseAllowedApps: () => fake.chooseAllowedApps(),
    getAllowedApps: async () => JSON.stringify(await fake.getAllowedApps()),
    openAllowedApp: (appId) => fake.openAllowedApp(appId),
    setKeepAwake: (isEnabled) => fake.setKeepAwake(isEnabled),
    onStatusChange: (listener) => ({ remove: fake.onStatusChange(listener) }) as never,
  };
  return { fake, adapter: createNativeScreenTime(module) };
}

describe("the ScreenTime adapter", () => {
  it("passes a plan to native code unchanged", async () => {
    const { fake, adapter } = buildAdapter();
    const plan = (await startChildTablet()).dependencies.screenTime.plan!;

    await adapter.applyTransitionPlan(plan);

    expect(fake.plan).toEqual(plan);
  });

  it("reads a granted permission from the status", async () => {
    const { adapter } = buildAdapter();

    await adapter.requestPermission("authorisation");

    expect((await adapter.getStatus()).permissions.authorisation).toBe("granted");
  });

  it("reads screen events", async () => {
    const { fake, adapter } = buildAdapter();

    fake.setScreenOn(false);

    expect(await adapter.readEvents(0)).toMatchObject([{ type: "screenOff" }]);
  });

  it("reads the apps chosen in the picker", async () => {
    const { adapter } = buildAdapter();

    await adapter.chooseAllowedApps({ title: "Apps", confirmLabel: "Save", cancelLabel: "Cancel" });

    expect(await adapter.getAllowedApps()).toEqual({ count: 1, apps: [SAMPLE_ALLOWED_APP] });
  });

  it("stops reporting status changes after unsubscribing", () => {
    const { fake, adapter } = buildAdapter();
    const listener = jest.fn();
    const unsubscribe = adapter.onStatusChange(listener);

    fake.setScreenOn(false);
    unsubscribe();
    fake.setScreenOn(true);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
