import { screen } from "@testing-library/react-native";

import { signedInParentAtom } from "../../../src/core/account/ParentAccount";
import { PARENT } from "../../support/builders";
import { ISSUED_TOKEN, pressControl, signIn } from "../../support/setupActions";
import { stubHardwareBack } from "../../support/stubHardwareBack";
import { startNewDevice, startParentPhone } from "../../support/TestDevice";
import { renderApp } from "./familyStub";
import {
  ACCEPT_ROUTE,
  INVITE_URL,
  INVITED_EMAIL,
  listRevokedTokens,
  openInvite,
  PREVIEW_ROUTE,
  stubInvite,
} from "./inviteStub";

it("leads from a cold start through sign-in to the household's dashboard", async () => {
  const device = stubInvite(await startNewDevice());
  device.dependencies.deepLinks.initialUrl = INVITE_URL;
  await renderApp(device);

  await signIn(INVITED_EMAIL);
  expect(device.server.listRequests(ACCEPT_ROUTE)).toEqual([]);
  await pressControl("Accept invite");

  expect(await screen.findByRole("heading", { name: "Leo’s day" })).toBeOnTheScreen();
  expect(listRevokedTokens(device)).toEqual([]);
});

it("selects the joined household of a parent who already has one", async () => {
  await openInvite(stubInvite(await startParentPhone(), "parent-token"));

  await pressControl("Accept invite");

  expect(await screen.findByRole("heading", { name: "Leo’s day" })).toBeOnTheScreen();
});

it("switches account after a mismatch", async () => {
  const device = stubInvite(await startParentPhone());
  await openInvite(device);
  await pressControl("Accept invite");
  expect(screen.getByRole("alert")).toHaveTextContent(/sent to j\*\*\*@example.com/);

  await pressControl("Switch account");
  await signIn(INVITED_EMAIL);
  await pressControl("Accept invite");

  expect(device.read(signedInParentAtom)).toMatchObject({
    email: INVITED_EMAIL,
    isOwnDevice: true,
  });
  expect(listRevokedTokens(device)).toEqual(["parent-token"]);
});

it("returns from switching account with Android's back button", async () => {
  const pressBack = stubHardwareBack();
  await openInvite(stubInvite(await startParentPhone()));
  await pressControl("Switch account");

  await pressBack();

  expect(screen.getByRole("button", { name: "Accept invite" })).toBeOnTheScreen();
});

it("keeps the account when the invite is closed after another sign-in", async () => {
  const device = stubInvite(await startParentPhone());
  await openInvite(device);
  await pressControl("Switch account");
  await signIn(INVITED_EMAIL);

  await pressControl("Back");

  expect(device.read(signedInParentAtom)?.email).toBe(PARENT.email);
  expect(listRevokedTokens(device)).toEqual([ISSUED_TOKEN]);
});

it.each([
  ["inviteInvalid", "This link doesn’t work"],
  ["inviteExpired", "This invite has expired"],
  ["inviteRevoked", "This invite was withdrawn"],
  ["inviteUsed", "This invite was already accepted"],
])("explains %s before asking for a sign-in", async (code, name) => {
  const device = stubInvite(await startNewDevice());
  device.server.refuse(PREVIEW_ROUTE, 409, code);

  await openInvite(device);

  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
});

it.each([
  ["householdFull", "This household is full"],
  ["membershipRequired", "This household’s membership has ended"],
])("explains %s on accepting", async (code, name) => {
  const device = stubInvite(await startParentPhone());
  device.server.refuse(ACCEPT_ROUTE, 409, code);
  await openInvite(device);

  await pressControl("Accept invite");

  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
});

it("loads the invite again after a server error", async () => {
  const device = await startParentPhone();
  device.server.refuse(PREVIEW_ROUTE, 500, "serverError");
  await openInvite(device);

  stubInvite(device);
  await pressControl("Try again");

  expect(screen.getByRole("heading", { name: "Join The Lees" })).toBeOnTheScreen();
});
