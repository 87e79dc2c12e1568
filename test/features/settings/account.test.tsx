import { screen } from "@testing-library/react-native";

import { signedInParentAtom } from "../../../src/core/account/ParentAccount";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { buildHousehold, MINUTE_MS, PARENT } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { fillField, pressControl, signIn, stubSignIn } from "../../support/setupActions";
import { startChildTablet, startParentPhone } from "../../support/TestDevice";
import { HOUSEHOLD_PATH } from "../family/familyStub";
import { openSettings } from "./settingsScreens";

async function openTabletSignIn() {
  const tablet = await startChildTablet();
  await tablet.services.account.signOut();
  stubSignIn(tablet);
  const result = await openSettings(tablet);
  await pressControl(/Sign in/);
  return result;
}

it("renames the household", async () => {
  const { device, account } = await openSettings(await startParentPhone());
  device.server.handle(`PATCH ${HOUSEHOLD_PATH}`, ({ body }) => {
    account.households = [buildHousehold(body)];
    return account.households[0];
  });

  await pressControl(/Household name/);
  await fillField("Name", " Tom & Jo ");
  await pressControl("Save");

  expect(screen.getByRole("button", { name: /Tom & Jo/ })).toBeOnTheScreen();
});

it("keeps a tablet's timers after signing out", async () => {
  const { device } = await openSettings(await startChildTablet());

  await pressControl(/Sign out/);
  await pressControl("Yes, sign out");
  await runAndRender(() => device.advance(30 * MINUTE_MS));

  expect(device.read(signedInParentAtom)).toBeNull();
  expect(device.read(sessionAtom)?.state).toBe("onBreak");
});

it("signs a parent in again on a single-mode tablet", async () => {
  await openTabletSignIn();

  await signIn();

  expect(screen.getByText(PARENT.email)).toBeOnTheScreen();
});

it("refuses a sign-in from outside the tablet's household", async () => {
  const { device, account } = await openTabletSignIn();
  account.households = [];

  await signIn("other@example.com");

  expect(screen.getByRole("alert")).toHaveTextContent(/other@example.com isn’t a parent/);
  expect(device.read(signedInParentAtom)).toBeNull();
});

it("offers no sign-in and no deletion on a paired tablet", async () => {
  await openSettings(await startChildTablet({ config: { mode: "paired" } }));

  expect(screen.getByText(/This tablet is paired/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Sign in|Delete|Export/ })).toBeNull();
});
