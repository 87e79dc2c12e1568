import { screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Text } from "react-native";

import type { BillingOutcome } from "../../../dev/fakes/FakeBilling";
import type { ApiSchemas } from "../../../src/core/api/types";
import { parentGateAtom } from "../../../src/core/pin/ParentGate";
import {
  MembershipGate,
  MembershipScreen,
  PurchaseRecovery,
} from "../../../src/features/membership";
import { buildHousehold, buildMembership, HOUSEHOLD_ID } from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { flushUpdates, pressControl } from "../../support/setupActions";
import { startChildTablet, startParentPhone, type TestDevice } from "../../support/TestDevice";
import {
  HOUSEHOLD_PATH,
  LAPSED_MEMBERSHIP,
  NO_MEMBERSHIP,
  stubAccount,
} from "../family/familyStub";

const PURCHASE_ROUTE = `POST ${HOUSEHOLD_PATH}/purchases`;
const TRIAL_TITLE = "Free trial: 5 days left";

function stubPurchases(device: TestDevice, household?: Partial<ApiSchemas["Household"]>): void {
  const account = stubAccount(device, { membership: NO_MEMBERSHIP, ...household });
  device.server.handle(PURCHASE_ROUTE, ({ body }) => {
    const membership = body.proof.includes("expired") ? LAPSED_MEMBERSHIP : buildMembership();
    account.households = [buildHousehold({ membership })];
    device.server.updateConfig({ membership });
    return membership;
  });
}

async function startPhone(outcome?: BillingOutcome, household?: Partial<ApiSchemas["Household"]>) {
  const device = await startParentPhone();
  device.dependencies.billing.setOutcome(outcome ?? "trial");
  stubPurchases(device, household);
  return device;
}

async function renderMembership(
  device: TestDevice,
  element: ReactNode = <MembershipScreen onBack={jest.fn()} />,
): Promise<void> {
  await renderOnDevice(
    device,
    <>
      {element}
      <PurchaseRecovery />
    </>,
  );
  await flushUpdates();
}

async function countUnfinishedPurchases({ dependencies }: TestDevice): Promise<number> {
  return (await dependencies.billing.getStatus()).unfinishedPurchases.length;
}

describe("the offer", () => {
  it("shows the store's prices, the saving and the price after the trial", async () => {
    await renderMembership(await startPhone());

    expect(screen.getByRole("radio", { name: /£3.99 a month/ })).not.toBeChecked();
    expect(screen.getByRole("radio", { name: /Save 37%/ })).toBeChecked();
    expect(screen.getByText(/Free for 7 days, then £29.99 a year/)).toBeOnTheScreen();
  });

  it("promises no trial to an account that has used it", async () => {
    await renderMembership(await startPhone("active", { membership: LAPSED_MEMBERSHIP }));

    expect(screen.getByRole("heading", { name: "Your membership has ended" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
  });

  it("gets the prices again after the store was unreachable", async () => {
    const device = await startPhone("unreachable");
    await renderMembership(device);
    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t get prices from Google Play/);

    device.dependencies.billing.setOutcome("trial");
    await pressControl("Try again");

    expect(screen.getByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
  });

  it.each([
    ["Terms of use", "http://localhost/terms"],
    ["Privacy notice", "http://localhost/privacy"],
  ])("links to the %s", async (label, url) => {
    const device = await startPhone();
    await renderMembership(device);

    await pressControl(label);

    expect(device.dependencies.deepLinks.openedUrls).toEqual([url]);
  });
});

describe("a purchase", () => {
  it("is verified, finished and shown", async () => {
    const device = await startPhone();
    await renderMembership(device);

    await pressControl(/a month/, "radio");
    await pressControl("Start free trial");

    expect(device.server.listRequests(PURCHASE_ROUTE)).toMatchObject([
      { body: { store: "google", proof: `dev:monthly:trial:${HOUSEHOLD_ID}` } },
    ]);
    expect(await countUnfinishedPurchases(device)).toBe(0);
    expect(screen.getByRole("heading", { name: TRIAL_TITLE })).toBeOnTheScreen();
  });

  it.each([
    ["cancelled", /nothing was charged/],
    ["pending", /waiting for approval/],
    ["refused", /didn’t accept this/],
    ["unreachable", /can’t reach Google Play/],
  ] as const)("keeps the offer and explains when it is %s", async (outcome, message) => {
    const device = await startPhone();
    await renderMembership(device);
    device.dependencies.billing.setOutcome(outcome);

    await pressControl("Start free trial");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(device.server.listRequests(PURCHASE_ROUTE)).toEqual([]);
  });

  it("stays unfinished while the server is down, and is verified on reconnecting", async () => {
    const device = await startPhone();
    await renderMembership(device);
    device.server.refuse(PURCHASE_ROUTE, 503, "serviceUnavailable");
    await pressControl("Start free trial");
    expect(screen.getByText(/Don’t buy again/)).toBeOnTheScreen();
    expect(await countUnfinishedPurchases(device)).toBe(1);

    stubPurchases(device);
    await runAndRender(() => device.setOnline(true));

    expect(await screen.findByRole("heading", { name: TRIAL_TITLE })).toBeOnTheScreen();
    expect(await countUnfinishedPurchases(device)).toBe(0);
  });

  it("is verified when it is approved later", async () => {
    const device = await startPhone("pending");
    await renderMembership(device);
    await pressControl("Start free trial");

    await runAndRender(() => device.dependencies.billing.setOutcome("trial"));

    expect(await screen.findByRole("heading", { name: TRIAL_TITLE })).toBeOnTheScreen();
  });

  it("is verified at launch when it was left unfinished", async () => {
    const device = await startPhone();
    device.dependencies.billing.addPurchase("yearly", "trial", HOUSEHOLD_ID);

    await renderMembership(device);

    expect(await screen.findByRole("heading", { name: TRIAL_TITLE })).toBeOnTheScreen();
  });

  it("unlocks a tablet, which does not relock under the purchase sheet", async () => {
    const device = await startChildTablet({ config: { membership: NO_MEMBERSHIP } });
    const { billing, lifecycle } = device.dependencies;
    stubPurchases(device);
    device.services.parentGate.open();
    jest.spyOn(billing, "purchase").mockImplementation(async (planId, householdId) => {
      lifecycle.setInForeground(false);
      return billing.addPurchase(planId, "trial", householdId);
    });
    await renderMembership(device);

    await pressControl("Start free trial");

    expect(screen.getByRole("heading", { name: TRIAL_TITLE })).toBeOnTheScreen();
    expect(device.read(parentGateAtom).status).toBe("open");
  });
});

describe("restoring", () => {
  async function restoreOwnedPurchase(device: TestDevice): Promise<void> {
    await device.dependencies.billing.addPurchase("yearly", "active", HOUSEHOLD_ID).finish();
    await renderMembership(device);
    await pressControl("Restore purchases");
  }

  it("activates the store account's subscription", async () => {
    await restoreOwnedPurchase(await startPhone());

    expect(screen.getByRole("heading", { name: TRIAL_TITLE })).toBeOnTheScreen();
  });

  it("shows the server's refusal", async () => {
    const device = await startPhone();
    device.server.refuse(PURCHASE_ROUTE, 409, "purchaseBelongsToOtherHousehold");

    await restoreOwnedPurchase(device);

    expect(screen.getByRole("alert")).toHaveTextContent(/belongs to another household/);
  });

  it("says when there is nothing to restore", async () => {
    await renderMembership(await startPhone());

    await pressControl("Restore purchases");

    expect(screen.getByText(/no current membership to restore/)).toBeOnTheScreen();
  });
});

describe("the status", () => {
  it.each([
    ["Free trial: less than a day left", { trialEndsAt: "2027-03-01T18:00:00.000Z" }],
    ["Yearly membership", { plan: "yearly" }],
    ["Your free trial has ended", { isActive: false }],
  ] as const)("reads %s", async (name, overrides) => {
    await renderMembership(await startPhone("trial", { membership: buildMembership(overrides) }));

    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  });

  it("lets the owner open the store's subscription settings", async () => {
    const device = await startPhone("trial", { membership: buildMembership() });
    await renderMembership(device);

    await pressControl("Manage subscription");

    expect(device.dependencies.billing.openedSettingsCount).toBe(1);
  });

  it("leads to the store's payment details after a lapse", async () => {
    await renderMembership(await startPhone("active", { membership: LAPSED_MEMBERSHIP }));

    expect(screen.getByRole("button", { name: "Manage subscription" })).toBeEnabled();
  });

  it("is read-only for a co-parent", async () => {
    await renderMembership(await startPhone("trial", { role: "coparent" }));

    expect(screen.getByText(/Only the household’s owner/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /trial|Restore|Manage/ })).toBeNull();
  });
});

describe("MembershipGate", () => {
  it("shows the offer, then the paid screen", async () => {
    await renderMembership(
      await startPhone(),
      <MembershipGate householdId={HOUSEHOLD_ID} onBack={jest.fn()}>
        <Text>Paid screen</Text>
      </MembershipGate>,
    );
    expect(screen.queryByText("Paid screen")).toBeNull();

    await pressControl("Start free trial");

    expect(screen.getByText("Paid screen")).toBeOnTheScreen();
  });
});
