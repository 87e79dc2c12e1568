import { expect, test } from "./support/fixtures";
import {
  createAccount,
  enterNewPin,
  enterPairingCode,
  expectHeading,
  finishTabletSetup,
  grantAuthorisation,
  openParentArea,
  openSetting,
  pressButton,
  readPairingCode,
  signInFromOnboarding,
} from "./support/setupActions";

test("pairing starts on the phone, and the tablet never signs in", async ({
  tablet,
  phone,
  inbox,
}) => {
  await createAccount(phone, inbox);
  await pressButton(phone, "This is my own phone");
  await pressButton(tablet, "Pair this tablet with my phone");
  const code = (await readPairingCode(tablet)).toLowerCase();

  await enterPairingCode(phone, ` ${code.slice(0, 3)}-${code.slice(3)} `);
  await pressButton(phone, "Done");
  await grantAuthorisation(tablet);
  await enterNewPin(tablet, "1357");
  await finishTabletSetup(tablet);

  await expectHeading(phone, "Mia’s day");
  await expect(phone.getByRole("timer", { name: /30 minutes/ })).toBeVisible();
});

test("pairing starts on the tablet, which then holds no parent token", async ({
  tablet,
  phone,
  inbox,
  createHousehold,
}) => {
  const { email } = await createHousehold();
  await signInFromOnboarding(tablet, inbox, email);
  await pressButton(tablet, "Pair with my phone");
  const code = await readPairingCode(tablet);
  await tablet.device.restart();
  await signInFromOnboarding(phone, inbox, email);
  await pressButton(phone, "This is my own phone");

  await enterPairingCode(phone, code);

  await expectHeading(tablet, "Let Pim step in");
  expect(
    await tablet.device.evaluate(({ dependencies }) =>
      dependencies.tokenStorage.getToken("parent"),
    ),
  ).toBeNull();
});

test.describe("with a signed-in phone and a tablet that shows its code", () => {
  test.beforeEach(async ({ tablet, phone, inbox, createHousehold }) => {
    await signInFromOnboarding(phone, inbox, (await createHousehold()).email);
    await pressButton(phone, "This is my own phone");
    await pressButton(tablet, "Pair this tablet with my phone");
  });

  test("an expired code is refused and a renewed one pairs", async ({
    tablet,
    phone,
    advanceClock,
  }) => {
    const expiredCode = await readPairingCode(tablet);
    await advanceClock(11);

    await enterPairingCode(phone, expiredCode);
    await expect(phone.getByRole("alert")).toContainText(/expired/);

    await pressButton(tablet, "Get a new code");
    await enterPairingCode(phone, await readPairingCode(tablet));
    await expectHeading(tablet, "Let Pim step in");
  });

  test("a denied authorisation falls back to single mode without asking again", async ({
    tablet,
    phone,
  }) => {
    await tablet.device.updateSettings({ promptAnswer: "denied" });
    await enterPairingCode(phone, await readPairingCode(tablet));
    await pressButton(tablet, "Allow: Breaks over other apps");
    const modeChange = tablet.waitForResponse("**/api/v1/tablet/mode");

    await pressButton(tablet, "Use this tablet only, with the in-app lock");
    await enterNewPin(tablet, "1357");
    await finishTabletSetup(tablet);

    expect(await (await modeChange).json()).toMatchObject({ mode: "single" });
  });
});

test("a running tablet is paired and switched back without losing its countdown", async ({
  tablet,
  phone,
  seedSingle,
  advanceClock,
}) => {
  await phone.device.seedPhone(await seedSingle());
  await advanceClock(10);
  await openParentArea(tablet);
  await openSetting(tablet, "Devices");
  await pressButton(tablet, "Pair with my phone");
  await openSetting(phone, "Devices");
  await pressButton(phone, "Pair this tablet, or another");

  await enterPairingCode(phone, await readPairingCode(tablet));
  await pressButton(tablet, "Use this tablet only");
  await pressButton(tablet, /^Switch$/);

  await expect(tablet.getByText("This tablet only", { exact: true })).toBeVisible();
  await tablet.device.restart();
  await expect(tablet.getByRole("timer", { name: /^(19|20) minutes until/ })).toBeVisible();
});

test("removing the tablet from the phone ends its lock", async ({
  tablet,
  phone,
  seedPaired,
  advanceToNext,
}) => {
  await seedPaired();
  await advanceToNext("lock");
  await openSetting(phone, "Devices");

  await pressButton(phone, "Remove the tablet");
  await pressButton(phone, /^Remove$/);

  await expect(tablet.getByText("This tablet was removed")).toBeVisible();
  expect(
    await tablet.device.evaluate(({ dependencies }) => dependencies.screenTime.plan),
  ).toBeNull();
});
