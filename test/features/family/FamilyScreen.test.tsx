import { screen } from "@testing-library/react-native";

import { signedInParentAtom } from "../../../src/core/account/ParentAccount";
import type { ApiSchemas } from "../../../src/core/api/types";
import { buildHousehold, PARENT } from "../../support/builders";
import { fillField, pressControl } from "../../support/setupActions";
import { StubError } from "../../support/StubServer";
import { startChildTablet, startParentPhone, type TestDevice } from "../../support/TestDevice";
import { openTab } from "../child-overview/parentScreens";
import {
  confirmWithCode,
  HOUSEHOLD_PATH,
  LAPSED_MEMBERSHIP,
  renderParentArea,
  stubAccount,
  stubConfirmedRoute,
} from "./familyStub";

type Invite = ApiSchemas["Invite"];
type Options = { household?: Partial<ApiSchemas["Household"]>; invites?: Invite[] };

const INVITE_ROUTE = `POST ${HOUSEHOLD_PATH}/invites`;
const EMAIL_LABEL = "Their e-mail address";
const joinedAt = "2027-02-27T12:00:00.000Z";
const OWNER = { id: "owner", userId: PARENT.id, email: PARENT.email, role: "owner", joinedAt };
const COPARENT = {
  id: "sam",
  userId: "user",
  email: "sam@example.com",
  role: "coparent",
  joinedAt,
};

function buildInvite(status: Invite["status"], id = "jo"): Invite {
  return { id, email: `${id}@example.com`, status, expiresAt: "2027-03-08T12:00:00.000Z" };
}

async function openFamily({ household, invites = [] }: Options = {}, existingDevice?: TestDevice) {
  const device = existingDevice ?? (await startParentPhone());
  const account = stubAccount(device, household);
  const family = { members: [OWNER, COPARENT], invites, maxMemberCount: 4 };
  device.server.handle(`GET ${HOUSEHOLD_PATH}/family`, () => family);
  device.server.handle(`POST ${HOUSEHOLD_PATH}/leave`, () => {
    account.households = [];
  });
  await renderParentArea(device);
  await openTab("Family");
  return { device, family };
}

it("names the section that failed to load", async () => {
  const device = await startParentPhone();
  stubAccount(device);
  device.server.handle(`GET ${HOUSEHOLD_PATH}/family`, () => {
    throw new StubError(404, "notFound");
  });
  await renderParentArea(device);

  await openTab("Family");

  expect(screen.getByText("The list of parents didn’t load")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
});

describe("inviting", () => {
  it("sends the normalised address and lists the invite", async () => {
    const { device, family } = await openFamily();
    device.server.handle(INVITE_ROUTE, () => {
      family.invites = [buildInvite("pending")];
      return family.invites[0];
    });

    await fillField(EMAIL_LABEL, " Jo@Example.com ");
    await pressControl("Send invite");

    expect(device.server.listRequests(INVITE_ROUTE)[0]?.body).toEqual({ email: "jo@example.com" });
    expect(screen.getByText("Pending until 8 March")).toBeOnTheScreen();
  });

  it("sends nothing for a malformed address", async () => {
    const { device } = await openFamily();

    await fillField(EMAIL_LABEL, "jo@");
    await pressControl("Send invite");

    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(device.server.listRequests(INVITE_ROUTE)).toEqual([]);
  });

  it("keeps the address when the server refuses", async () => {
    const { device } = await openFamily();
    device.server.refuse(INVITE_ROUTE, 409, "alreadyMember");

    await fillField(EMAIL_LABEL, COPARENT.email);
    await pressControl("Send invite");

    expect(screen.getByText(/already in this household/)).toBeOnTheScreen();
    expect(screen.getByLabelText(EMAIL_LABEL)).toHaveDisplayValue(COPARENT.email);
  });

  it("counts pending invites towards a full household", async () => {
    await openFamily({ invites: [buildInvite("pending"), buildInvite("pending", "al")] });

    expect(screen.getByText(/Your household is full/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(EMAIL_LABEL)).toBeNull();
  });

  it("is locked after a lapse, and leads to the membership", async () => {
    await openFamily({ household: { membership: LAPSED_MEMBERSHIP } });

    await pressControl("See membership");

    expect(screen.getByRole("heading", { name: "Your membership has ended" })).toBeOnTheScreen();
  });

  it("resends a failed invite", async () => {
    const { device, family } = await openFamily({ invites: [buildInvite("failed")] });
    device.server.handle("POST /invites/jo/resend", () => {
      family.invites = [buildInvite("pending")];
      return family.invites[0];
    });

    await pressControl("Resend the invite to jo@example.com");

    expect(screen.getByText("Pending until 8 March")).toBeOnTheScreen();
  });

  it("says why a resend was refused", async () => {
    const { device } = await openFamily({ invites: [buildInvite("expired")] });
    device.server.refuse("POST /invites/jo/resend", 429, "throttled");

    await pressControl("Resend the invite to jo@example.com");

    expect(screen.getByText(/too many tries/)).toBeOnTheScreen();
  });

  it("revokes an invite", async () => {
    const { device, family } = await openFamily({ invites: [buildInvite("pending")] });
    device.server.handle("DELETE /invites/jo", () => {
      family.invites = [];
    });

    await pressControl("Revoke the invite to jo@example.com");

    expect(screen.queryByText("jo@example.com")).toBeNull();
  });
});

describe("members and children", () => {
  it("removes a co-parent with an e-mailed code", async () => {
    const { device, family } = await openFamily();
    stubConfirmedRoute(device, "POST /members/sam/remove", () => family.members.pop());

    await pressControl("Remove sam@example.com");
    await confirmWithCode("Remove co-parent");

    expect(screen.getByText("sam@example.com was removed")).toBeOnTheScreen();
    expect(screen.queryByText(COPARENT.email)).toBeNull();
  });

  it("offers a co-parent neither inviting nor removing", async () => {
    await openFamily({ household: { role: "coparent" } });

    expect(screen.getByText(/Only the owner can invite/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Send invite|Remove/ })).toBeNull();
  });

  it("lets a co-parent leave", async () => {
    await openFamily({ household: { role: "coparent" } });

    await pressControl(/Leave this household/);
    await pressControl("Leave");

    expect(screen.getByRole("heading", { name: "You’re not in a household" })).toBeOnTheScreen();
  });

  it("signs a co-parent out of the tablet of a household that they leave", async () => {
    const tablet = await startChildTablet();
    await openFamily({ household: { role: "coparent" } }, tablet);

    await pressControl(/Leave this household/);
    await pressControl("Leave");

    expect(tablet.read(signedInParentAtom)).toBeNull();
  });

  it("lets a co-parent start a household of their own", async () => {
    await openFamily({ household: { role: "coparent" } });

    await pressControl(/Start your own household/);

    expect(screen.getByRole("heading", { name: "New household" })).toBeOnTheScreen();
  });

  it("offers an owner no second household", async () => {
    await openFamily();

    expect(screen.queryByRole("button", { name: /Start your own household/ })).toBeNull();
  });

  it("switches to another household that has no child", async () => {
    const device = await startParentPhone();
    const otherHousehold = buildHousehold({ id: "other", name: "The Lees", children: [] });
    stubAccount(device).households.push(otherHousehold);
    await renderParentArea(device);
    await openTab("Family");

    await pressControl(/The Lees/);

    expect(screen.getByRole("button", { name: /The Lees.*Free trial/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Age 6/)).toBeNull();
  });

  it("opens a child for editing", async () => {
    await openFamily();

    await pressControl(/Age 6, no tablet yet/);

    expect(screen.getByDisplayValue("Mia")).toBeOnTheScreen();
  });
});
