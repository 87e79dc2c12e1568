import { screen } from "@testing-library/react-native";

import { PairTabletScreen } from "../../../src/features/pairing";
import {
  buildChild,
  buildHousehold,
  buildMembership,
  CHILD_ID,
  PARENT,
} from "../../support/builders";
import { renderOnDevice } from "../../support/renderOnDevice";
import { fillField, pressControl } from "../../support/setupActions";
import { StubError } from "../../support/StubServer";
import { startParentPhone, type TestDevice } from "../../support/TestDevice";

const CLAIM_ROUTE = "POST /pairings/claim";
const SIBLING = buildChild({ id: "sibling-id", nickname: "Leo" });

async function renderEntry(membership = buildMembership()): Promise<TestDevice> {
  const device = await startParentPhone();
  const children = [buildChild(), SIBLING];
  device.server.handle("GET /me", () => ({
    ...PARENT,
    households: [buildHousehold({ children, membership })],
  }));
  device.server.handle(CLAIM_ROUTE, ({ body }) => children.find(({ id }) => id === body.childId));
  await renderOnDevice(device, <PairTabletScreen onBack={jest.fn()} onDone={jest.fn()} />);
  return device;
}

async function submitCode(code = "ABC234"): Promise<void> {
  await fillField("6-character code", code);
  await pressControl(/^Pair .+’s tablet$/);
}

function refuseUnlessReplacing({ server }: TestDevice): void {
  server.handle(CLAIM_ROUTE, ({ body }) => {
    if (!body.replaceTablet) {
      throw new StubError(409, "tabletExists");
    }
    return buildChild();
  });
}

test.each([" abc 234 ", "abc-234", "ABC٢٣٤", "ＡＢＣ２３４"])(
  "failure case 15: accepts the code written as %p",
  async (code) => {
    const device = await renderEntry();

    await submitCode(code);

    expect(device.server.listRequests(CLAIM_ROUTE)).toMatchObject([
      { body: { code: "ABC234", childId: CHILD_ID, replaceTablet: false } },
    ]);
  },
);

test("pairs the selected child", async () => {
  await renderEntry();
  await pressControl(/Leo/, "radio");

  await submitCode();

  expect(screen.getByText("Leo’s tablet is paired")).toBeOnTheScreen();
});

test("sends no incomplete code", async () => {
  const device = await renderEntry();

  await submitCode("ABC");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter all 6 characters.");
  expect(device.server.listRequests(CLAIM_ROUTE)).toEqual([]);
});

test.each([
  ["pairingCodeInvalid", 400, /does not match/],
  ["pairingCodeExpired", 400, /expired/],
  ["pairingCodeUsed", 400, /used/],
  ["throttled", 429, /many/],
])("explains the error %s", async (code, status, expectedText) => {
  const device = await renderEntry();
  device.server.refuse(CLAIM_ROUTE, status, code);

  await submitCode();

  expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
});

test("replaces a tablet after confirmation", async () => {
  refuseUnlessReplacing(await renderEntry());
  await submitCode();

  await pressControl("Replace tablet");

  expect(screen.getByText("Mia’s tablet is paired")).toBeOnTheScreen();
});

test("keeps the existing tablet when the replacement is cancelled", async () => {
  const device = await renderEntry();
  refuseUnlessReplacing(device);
  await submitCode();

  await pressControl("Cancel");

  expect(device.server.listRequests(CLAIM_ROUTE)).toHaveLength(1);
  expect(screen.queryByText("Replace Mia’s tablet?")).toBeNull();
});

test("shows the trial offer instead of the code field without a membership", async () => {
  await renderEntry(buildMembership({ plan: "none", isActive: false }));

  expect(await screen.findByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("6-character code")).toBeNull();
});
