import { screen } from "@testing-library/react-native";

import { deviceRoleAtom } from "../../../src/atoms/tabletAtoms";
import { signedInParentAtom } from "../../../src/core/account/ParentAccount";
import { buildHousehold, CHILD_ID } from "../../support/builders";
import { pressControl } from "../../support/setupActions";
import { startChildTablet, startParentPhone } from "../../support/TestDevice";
import { confirmWithCode, HOUSEHOLD_PATH, stubConfirmedRoute } from "../family/familyStub";
import { openSettings, openSettingsInApp } from "./settingsScreens";

const DELETE_LABEL = "Delete for good";

async function openChildDeletion(openMenu = openSettings) {
  const { device, account } = await openMenu(await startParentPhone());
  stubConfirmedRoute(device, `POST /children/${CHILD_ID}/delete`, () => {
    account.households = [buildHousehold({ children: [] })];
  });
  await pressControl(/Delete Mia’s data/);
  return device;
}

it("deletes a child with an e-mailed code", async () => {
  await openChildDeletion(openSettingsInApp);

  await confirmWithCode(DELETE_LABEL);

  expect(screen.getByText("Mia’s data was deleted")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Settings" })).toBeOnTheScreen();
});

it("refuses a wrong code and sends a new one", async () => {
  const device = await openChildDeletion();
  await confirmWithCode(DELETE_LABEL, "000000");
  expect(screen.getByRole("alert")).toHaveTextContent(/code is not right/);

  await pressControl("Send a new code");

  expect(device.server.listRequests("POST /auth/confirmation-codes")).toHaveLength(2);
});

it("still takes the sent code after the screen was closed", async () => {
  await openChildDeletion();
  await pressControl("E-mail me a code");
  await pressControl("Back");

  await pressControl(/Delete Mia’s data/);

  expect(screen.getByLabelText("6-digit code")).toBeOnTheScreen();
});

it("frees the tablet on which the household is deleted", async () => {
  const { device } = await openSettingsInApp(await startChildTablet());
  stubConfirmedRoute(device, `POST ${HOUSEHOLD_PATH}/delete`, () =>
    device.server.refuse("GET /tablet/commands", 401, "deviceRemoved"),
  );

  await pressControl(/Delete household/);
  await confirmWithCode(DELETE_LABEL);

  expect(device.read(deviceRoleAtom)).toBe("unconfigured");
});

it("names the owned household, and signs out after deleting the account", async () => {
  const { device } = await openSettingsInApp(await startParentPhone());
  stubConfirmedRoute(device, "POST /me/delete");
  await pressControl(/Delete account/);
  expect(screen.getByText(/You own “The Parks”/)).toBeOnTheScreen();

  await confirmWithCode(DELETE_LABEL);

  expect(device.read(signedInParentAtom)).toBeNull();
});

it("lets a co-parent delete only their account", async () => {
  await openSettings(await startParentPhone(), { role: "coparent" });

  expect(screen.getByRole("button", { name: /Delete/ })).toHaveAccessibleName(/Delete account/);
});
