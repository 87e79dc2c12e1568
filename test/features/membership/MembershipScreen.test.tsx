import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { MembershipGate } from "../../../src/features/membership";
import { buildMembership, HOUSEHOLD_ID } from "../../support/builders";
import { pressControl } from "../../support/setupActions";
import { LAPSED_MEMBERSHIP } from "../family/familyStub";
import { renderMembership, startPhone } from "./membershipStub";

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

describe("the status", () => {
  it.each([
    ["Free trial: less than a day left", { trialEndsAt: "2027-03-01T18:00:00.000Z" }],
    ["Yearly membership", { plan: "yearly" }],
    ["Your free trial has ended", { isActive: false }],
  ] as const)("reads %s", async (name, overrides) => {
    await renderMembership(await startPhone("trial", { membership: buildMembership(overrides) }));

    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  });

  it.each([
    ["trial", false, /^The paid plan starts on 6 March 2027/],
    ["trial", true, /won’t renew. Everything works until 6 March 2027/],
    ["yearly", false, /^Active until 6 March 2027. It renews/],
    ["yearly", true, /won’t renew. Everything works until 6 March 2027/],
  ] as const)(
    "describes the end of plan %s with isCancelled %s",
    async (plan, isCancelled, text) => {
      const membership = buildMembership({ plan, isCancelled });

      await renderMembership(await startPhone("trial", { membership }));

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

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
