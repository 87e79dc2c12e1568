import type { ReactNode } from "react";

import type { BillingOutcome } from "../../../dev/fakes/FakeBilling";
import type { ApiSchemas } from "../../../src/core/api/types";
import { MembershipScreen } from "../../../src/features/membership";
import { buildHousehold, buildMembership } from "../../support/builders";
import { renderOnDevice } from "../../support/renderOnDevice";
import { flushUpdates } from "../../support/setupActions";
import { startParentPhone, type TestDevice } from "../../support/TestDevice";
import {
  HOUSEHOLD_PATH,
  LAPSED_MEMBERSHIP,
  NO_MEMBERSHIP,
  stubAccount,
} from "../family/familyStub";

type HouseholdOverrides = Partial<ApiSchemas["Household"]>;

export const PURCHASE_ROUTE = `POST ${HOUSEHOLD_PATH}/purchases`;
export const TRIAL_TITLE = "Free trial: 5 days left";

export function stubPurchases(device: TestDevice, household?: HouseholdOverrides): void {
  const account = stubAccount(device, { membership: NO_MEMBERSHIP, ...household });
  device.server.handle(PURCHASE_ROUTE, ({ body }) => {
    const membership = body.proof.includes("expired") ? LAPSED_MEMBERSHIP : buildMembership();
    account.households = [buildHousehold({ membership })];
    device.server.updateConfig({ membership });
    return membership;
  });
}

export async function startPhone(
  outcome: BillingOutcome = "trial",
  household?: HouseholdOverrides,
): Promise<TestDevice> {
  const device = await startParentPhone();
  device.dependencies.billing.setOutcome(outcome);
  stubPurchases(device, household);
  return device;
}

export async function renderMembership(
  device: TestDevice,
  element: ReactNode = <MembershipScreen onBack={jest.fn()} />,
): Promise<void> {
  await renderOnDevice(device, element);
  await flushUpdates();
}
