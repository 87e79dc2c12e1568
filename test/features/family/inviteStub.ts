import { buildChild, buildHousehold } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { flushUpdates, ISSUED_TOKEN, stubSignIn } from "../../support/setupActions";
import { StubError } from "../../support/StubServer";
import type { TestDevice } from "../../support/TestDevice";
import { renderApp, stubAccount } from "./familyStub";

export const INVITE_URL = "lullwing://invite/a_B-9";
export const ACCEPT_ROUTE = "POST /invites/accept";
export const PREVIEW_ROUTE = "POST /invites/preview";
export const INVITED_EMAIL = "jo@example.com";
const JOINED_HOUSEHOLD = buildHousehold({
  id: "joined",
  name: "The Lees",
  role: "coparent",
  children: [buildChild({ id: "leo", householdId: "joined", nickname: "Leo" })],
});

/** Only the account with `invitedToken` can accept. */
export function stubInvite(device: TestDevice, invitedToken = ISSUED_TOKEN): TestDevice {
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

export async function openInvite(device: TestDevice): Promise<void> {
  await renderApp(device);
  await runAndRender(() => device.dependencies.deepLinks.receiveUrl(INVITE_URL));
  await flushUpdates();
}

export function listRevokedTokens({ server }: TestDevice): (string | null)[] {
  return server.listRequests("DELETE /auth/token").map(({ token }) => token);
}
