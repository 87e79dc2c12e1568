import { screen } from "@testing-library/react-native";

import { signedInParentAtom } from "../../../src/core/account/ParentAccount";
import { buildChild, buildHousehold, PARENT, TEST_PIN } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import {
  enterPin,
  fillField,
  flushUpdates,
  ISSUED_TOKEN,
  pressControl,
  SIGN_IN_CODE,
  signIn,
  stubSignIn,
  submitEmail,
} from "../../support/setupActions";
import { stubHardwareBack } from "../../support/stubHardwareBack";
import { StubError } from "../../support/StubServer";
import {
  startChildTablet,
  startNewDevice,
  startParentPhone,
  type TestDevice,
} from "../../support/TestDevice";
import { renderApp, stubAccount } from "./familyStub";

const INVITE_URL = "lullwing://invite/a_B-9";
const ACCEPT_ROUTE = "POST /invites/accept";
const PREVIEW_ROUTE = "POST /invites/preview";
const INVITED_EMAIL = "jo@example.com";
const JOINED_HOUSEHOLD = buildHousehold({
  id: "joined",
  name: "The Lees",
  role: "coparent",
  children: [buildChild({ id: "leo", householdId: "joined", nickname: "Leo" })],
});

/** Only the account with `invitedToken` can accept. */
function stubInvite(device: TestDevice, invitedToken = ISSUED_TOKEN): TestDevice {
  const account = stubAccount(device);
  stubSignIn(device);
  device.server.handle(PREVIEW_ROUTE, () => ({
    householdName: "The Lees",
    inviterEmail: "lee@example.com",
    maskedEmail: "j***@example.com",
  }));
  device.server.handle(ACCEPT_ROUTE, ({ token }) => {
    if (token !== invitedToken) {
      throw new StubError(403, "inviteEmailMismatch");
    }
    account.households.push(JOINED_HOUSEHOLD);
    return JOINED_HOUSEHOLD;
  });
  return device;
}

async function openInvite(device: TestDevice): Promise<void> {
  await renderApp(device);
  await runAndRender(() => device.dependencies.deepLinks.receiveUrl(INVITE_URL));
  await flushUpdates();
}

function listRevokedTokens({ server }: TestDevice): (string | null)[] {
  return server.listRequests("DELETE /auth/token").map(({ token }) => token);
}

describe("on a parent's device", () => {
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
});

describe("on a child's tablet", () => {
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
});
