import { render } from "@testing-library/react-native";

import { App } from "../../../src/app/App";
import type { ApiSchemas } from "../../../src/core/api/types";
import { buildHousehold, buildMembership, HOUSEHOLD_ID, PARENT } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { fillField, flushUpdates, pressControl } from "../../support/setupActions";
import { StubError } from "../../support/StubServer";
import type { TestDevice } from "../../support/TestDevice";

export const HOUSEHOLD_PATH = `/households/${HOUSEHOLD_ID}`;
export const CONFIRMATION_CODE = "654321";
export const NO_MEMBERSHIP = buildMembership({
  plan: "none",
  status: "expired",
  trialEndsAt: null,
  expiresAt: null,
  isActive: false,
});
export const LAPSED_MEMBERSHIP = buildMembership({
  plan: "monthly",
  status: "expired",
  isActive: false,
});

/** The account's households. A test changes the returned object to change later responses. */
export function stubAccount({ server }: TestDevice, overrides?: Partial<ApiSchemas["Household"]>) {
  const account = { ...PARENT, households: [buildHousehold(overrides)] };
  server.handle("GET /me", () => account);
  return account;
}

/** Accepts only `CONFIRMATION_CODE` on `route`. */
export function stubConfirmedRoute({ server }: TestDevice, route: string, onConfirmed = () => {}) {
  server.handle("POST /auth/confirmation-codes", () => undefined);
  server.handle(route, ({ body }) => {
    if (body.confirmationCode !== CONFIRMATION_CODE) {
      throw new StubError(400, "codeInvalid");
    }
    onConfirmed();
  });
}

export async function confirmWithCode(label: string, code = CONFIRMATION_CODE): Promise<void> {
  await pressControl("E-mail me a code");
  await fillField("6-digit code", code);
  await pressControl(label);
}

export async function renderApp(device: TestDevice): Promise<void> {
  await render(<App dependencies={device.dependencies} />);
  await flushUpdates();
}

export async function renderParentArea(device: TestDevice): Promise<void> {
  await runAndRender(() => device.services.parentGate.open());
  await renderApp(device);
}
