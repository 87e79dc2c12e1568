import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { openParentArea, openSetting, pressButton } from "../support/setupActions";

const PARENT_SCREEN = { audience: "parent" } as const;

test("devices on the phone", async ({ tablet, phone, seedPaired }) => {
  await seedPaired();
  await tablet.device.updateSettings({ authorisation: "denied" });
  await openSetting(phone, "Devices");
  await captureScreen(phone, "devices-phone", PARENT_SCREEN);
  await pressButton(phone, "Remove the tablet");
  await captureScreen(phone, "devices-remove", PARENT_SCREEN);
  await pressButton(phone, /^Remove$/);
  await captureScreen(phone, "devices-empty", PARENT_SCREEN);
});

test("devices and PIN settings on the tablet", async ({ tablet, seedSingle }) => {
  await seedSingle();
  await openParentArea(tablet);
  await openSetting(tablet, "Devices");
  await captureScreen(tablet, "devices-tablet", PARENT_SCREEN);
  await pressButton(tablet, /^Back$/);
  await pressButton(tablet, /^Parent PIN/);
  await captureScreen(tablet, "pin-settings", PARENT_SCREEN);
});

for (const platform of ["android", "ios"] as const) {
  test.describe(platform, () => {
    test.use({ platform });

    test("protection", async ({ tablet, seedSingle }) => {
      await seedSingle();
      await openParentArea(tablet);
      await openSetting(tablet, "Protection");
      await pressButton(tablet, "Choose apps");
      await captureScreen(tablet, `protection-${platform}`, PARENT_SCREEN);
      await tablet.device.updateSettings({ authorisation: "denied" });
      await captureScreen(tablet, `protection-${platform}-revoked`, PARENT_SCREEN);
    });
  });
}
