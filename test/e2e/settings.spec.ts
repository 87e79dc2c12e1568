import { enterConfirmationCode } from "./support/familyActions";
import { expect, test } from "./support/fixtures";
import {
  expectHeading,
  openParentArea,
  openSetting,
  pressButton,
  signIn,
} from "./support/setupActions";

test("a parent exports the household and downloads the file", async ({
  phone,
  createHousehold,
}) => {
  await phone.device.seedPhone(await createHousehold());
  const getOpenedUrl = () =>
    phone.device.evaluate(({ dependencies }) => dependencies.deepLinks.openedUrls[0]);
  await openSetting(phone, "Export your data");

  await pressButton(phone, "Prepare a file");
  await pressButton(phone, "Download");

  await expect.poll(getOpenedUrl).toBeDefined();
  const response = await phone.request.get((await getOpenedUrl())!);
  expect(await response.json()).toMatchObject({ children: [{ nickname: "Mia" }] });
});

test("deleting the household frees its locked tablet", async ({
  tablet,
  phone,
  inbox,
  seedPaired,
  advanceToNext,
}) => {
  const { email } = await seedPaired();
  await advanceToNext("lock");
  await expect(tablet.getByRole("timer", { name: /of break left/ })).toBeVisible();

  await openSetting(phone, "Delete household");
  await enterConfirmationCode(phone, inbox, email);
  await pressButton(phone, "Delete for good");

  await expect(phone.getByText("The household was deleted")).toBeVisible();
  await expect(tablet.getByRole("button", { name: "Sign in with e-mail" })).toBeVisible();
  expect(
    await tablet.device.evaluate(({ dependencies }) => dependencies.screenTime.getActiveLock()),
  ).toBeFalsy();
});

test("deleting the account on a tablet returns it to the first screen", async ({
  tablet,
  inbox,
  seedSingle,
}) => {
  const { email } = await seedSingle();
  await openParentArea(tablet);

  await openSetting(tablet, "Delete account");
  await enterConfirmationCode(tablet, inbox, email);
  await pressButton(tablet, "Delete for good");

  await expect(tablet.getByRole("button", { name: "Sign in with e-mail" })).toBeVisible();
});

test("a signed-out tablet keeps its breaks and can be signed in again", async ({
  tablet,
  inbox,
  seedSingle,
  advanceToNext,
}) => {
  const { email } = await seedSingle();
  await openParentArea(tablet);
  await openSetting(tablet, "Sign out");
  await pressButton(tablet, "Yes, sign out");
  await expect(tablet.getByRole("button", { name: /^Sign in/ })).toBeVisible();

  await advanceToNext("lock");
  await expect(tablet.getByRole("timer", { name: /of break left/ })).toBeVisible();
  await openParentArea(tablet);
  await openSetting(tablet, "Sign in");
  await signIn(tablet, inbox, email);

  await expectHeading(tablet, "Your data");
});
