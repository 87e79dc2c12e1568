import { screen } from "@testing-library/react-native";

import { signedInParentAtom } from "../../../src/core/account/ParentAccount";
import { TEST_PIN } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import {
  enterPin,
  fillField,
  ISSUED_TOKEN,
  pressControl,
  SIGN_IN_CODE,
  signIn,
  submitEmail,
} from "../../support/setupActions";
import { startChildTablet, startNewDevice, type TestDevice } from "../../support/TestDevice";
import {
  ACCEPT_ROUTE,
  INVITED_EMAIL,
  listRevokedTokens,
  openInvite,
  PREVIEW_ROUTE,
  stubInvite,
} from "./inviteStub";

async function relockAndUnlock({ dependencies: { lifecycle } }: TestDevice): Promise<void> {
  await runAndRender(() => lifecycle.setInForeground(false));
  await runAndRender(() => lifecycle.setInForeground(true));
  await pressControl("Grown-ups");
  await enterPin(TEST_PIN);
}

it("asks for the PIN before reading the invite", async () => {
  const device = stubInvite(await startChildTablet());

  await openInvite(device);

  expect(screen.getByRole("heading", { name: "Enter the parent PIN" })).toBeOnTheScreen();
  expect(device.server.listRequests(PREVIEW_ROUTE)).toEqual([]);
});

it("hides the invite while an unfinished setup is locked", async () => {
  const device = stubInvite(await startNewDevice());
  const { tablet, parentGate } = device.services;
  await tablet.register({ deviceToken: "device-token", config: device.server.config });
  await tablet.setPin(TEST_PIN);
  await openInvite(device);

  await runAndRender(() => parentGate.close());

  expect(screen.queryByRole("heading", { name: "Join The Lees" })).toBeNull();
});

it("drops the link when the PIN is cancelled", async () => {
  const device = stubInvite(await startChildTablet());
  await openInvite(device);
  await pressControl("Cancel");

  await runAndRender(() => device.services.parentGate.open());

  expect(screen.getByRole("heading", { name: "Mia’s day" })).toBeOnTheScreen();
});

it("shows the invite again after the parent area relocks", async () => {
  const device = stubInvite(await startChildTablet());
  await openInvite(device);
  await enterPin(TEST_PIN);

  await relockAndUnlock(device);

  expect(screen.getByRole("heading", { name: "Join The Lees" })).toBeOnTheScreen();
});

it("takes a code that was sent before the parent area relocked", async () => {
  const device = stubInvite(await startChildTablet({ config: { mode: "paired" } }));
  await openInvite(device);
  await enterPin(TEST_PIN);
  await submitEmail(INVITED_EMAIL);
  await relockAndUnlock(device);

  await fillField("6-digit code", SIGN_IN_CODE);

  expect(screen.getByRole("button", { name: "Accept invite" })).toBeOnTheScreen();
  expect(screen.getByText(INVITED_EMAIL)).toBeOnTheScreen();
});

it("does not show an accepted invite again after a relock", async () => {
  const device = stubInvite(await startChildTablet(), "parent-token");
  await openInvite(device);
  await enterPin(TEST_PIN);
  await pressControl("Accept invite");

  await relockAndUnlock(device);

  expect(screen.getByRole("heading", { name: "Mia’s day" })).toBeOnTheScreen();
});

it("accepts without leaving the account signed in", async () => {
  const device = stubInvite(await startChildTablet({ config: { mode: "paired" } }));
  await openInvite(device);
  await enterPin(TEST_PIN);
  await signIn(INVITED_EMAIL);

  await pressControl("Accept invite");
  await pressControl("Close");

  expect(device.server.listRequests(ACCEPT_ROUTE)).toHaveLength(1);
  expect(device.read(signedInParentAtom)).toBeNull();
  expect(listRevokedTokens(device)).toEqual([ISSUED_TOKEN]);
});
