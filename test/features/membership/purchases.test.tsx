import { screen } from "@testing-library/react-native";

import { parentGateAtom } from "../../../src/core/pin/ParentGate";
import { MembershipScreen, PurchaseRecovery } from "../../../src/features/membership";
import { HOUSEHOLD_ID } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { pressControl } from "../../support/setupActions";
import { startChildTablet, type TestDevice } from "../../support/TestDevice";
import { NO_MEMBERSHIP } from "../family/familyStub";
import {
  PURCHASE_ROUTE,
  renderMembership,
  startPhone,
  stubPurchases,
  TRIAL_TITLE,
} from "./membershipStub";

function renderWithRecovery(device: TestDevice): Promise<void> {
  return renderMembership(
    device,
    <>
      <MembershipScreen onBack={jest.fn()} />
      <PurchaseRecovery />
    </>,
  );
}

async function countUnfinishedPurchases({ dependencies }: TestDevice): Promise<number> {
  return (await dependencies.billing.getStatus()).unfinishedPurchases.length;
}

describe("a purchase", () => {
  it("is verified, finished and shown", async () => {
    const device = await startPhone();
    await renderWithRecovery(device);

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
    await renderWithRecovery(device);
    device.dependencies.billing.setOutcome(outcome);

    await pressControl("Start free trial");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(device.server.listRequests(PURCHASE_ROUTE)).toEqual([]);
  });

  it("stays unfinished while the server is down, and is verified on reconnecting", async () => {
    const device = await startPhone();
    await renderWithRecovery(device);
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
    await renderWithRecovery(device);
    await pressControl("Start free trial");

    await runAndRender(() => device.dependencies.billing.setOutcome("trial"));

    expect(await screen.findByRole("heading", { name: TRIAL_TITLE })).toBeOnTheScreen();
  });

  it("is verified at launch when it was left unfinished", async () => {
    const device = await startPhone();
    device.dependencies.billing.addPurchase("yearly", "trial", HOUSEHOLD_ID);

    await renderWithRecovery(device);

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
    await renderWithRecovery(device);

    await pressControl("Start free trial");

    expect(screen.getByRole("heading", { name: TRIAL_TITLE })).toBeOnTheScreen();
    expect(device.read(parentGateAtom).status).toBe("open");
  });
});

describe("restoring", () => {
  async function restoreOwnedPurchase(device: TestDevice): Promise<void> {
    await device.dependencies.billing.addPurchase("yearly", "active", HOUSEHOLD_ID).finish();
    await renderWithRecovery(device);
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
    await renderWithRecovery(await startPhone());

    await pressControl("Restore purchases");

    expect(screen.getByText(/no current membership to restore/)).toBeOnTheScreen();
  });
});
