import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { holdRequests } from "../support/holdRequests";
import {
  enterNewPin,
  expectHeading,
  pressButton,
  signInFromOnboarding,
} from "../support/setupActions";

const PARENT_SCREEN = { audience: "parent" } as const;
const LONG_NICKNAME = "Maximiliana-Josephine Featherstonehaugh";

test.describe("on an iPad", () => {
  test.use({ platform: "ios" });

  test("setup with a long name", async ({ tablet, inbox, createHousehold }) => {
    const { email } = await createHousehold({ nickname: LONG_NICKNAME });
    await signInFromOnboarding(tablet, inbox, email);
    await pressButton(tablet, /^Edit .+ details$/);
    await captureScreen(tablet, "setup-edit-child", PARENT_SCREEN);
    await pressButton(tablet, /^Back$/);
    await pressButton(tablet, "This tablet only");
    await enterNewPin(tablet, "1234");
    await captureScreen(tablet, "setup-permissions-ios", PARENT_SCREEN);
    await tablet.device.restart();
    await expectHeading(tablet, "Enter the parent PIN");
    await captureScreen(tablet, "setup-locked", PARENT_SCREEN);
  });
});

test("account loading and failure", async ({ phone, inbox, createHousehold }) => {
  await holdRequests(phone, "**/api/v1/me");
  await signInFromOnboarding(phone, inbox, (await createHousehold()).email);
  await expect(phone.getByText("Loading your household")).toBeVisible();
  await captureScreen(phone, "setup-account-loading", PARENT_SCREEN);
  await phone.device.setOnline(false);
  await phone.device.restart();
  await expectHeading(phone, "That didn’t load");
  await captureScreen(phone, "setup-account-offline", PARENT_SCREEN);
});

test("pairing code while offline", async ({ tablet }) => {
  await tablet.device.setOnline(false);
  await pressButton(tablet, "Pair this tablet with my phone");
  await expectHeading(tablet, "No code yet");
  await captureScreen(tablet, "pairing-code-failed", PARENT_SCREEN);
});

test("tablet without a PIN", async ({ tablet, seedSingle }) => {
  await seedSingle();
  await tablet.device.setOnline(false);
  await tablet.device.evaluate(async ({ dependencies: { storage } }) => {
    await storage.removeItem("lullwing.pin");
    await storage.removeItem("lullwing.pin.backup");
  });
  await tablet.device.restart();
  await pressButton(tablet, "Grown-ups");
  await expectHeading(tablet, "This tablet has no PIN");
  await captureScreen(tablet, "pin-not-set", PARENT_SCREEN);
});
