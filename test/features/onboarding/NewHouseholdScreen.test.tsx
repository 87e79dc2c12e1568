import { screen } from "@testing-library/react-native";

import { NewHouseholdScreen } from "../../../src/features/onboarding";
import { buildChild, buildHousehold } from "../../support/builders";
import { renderOnDevice } from "../../support/renderOnDevice";
import { fillField, pressControl } from "../../support/setupActions";
import { startParentPhone } from "../../support/TestDevice";
import { stubAccount } from "../family/familyStub";

const HOUSEHOLD_ROUTE = "POST /households";
const CHILD_ROUTE = "POST /households/own/children";

async function renderForCoparent() {
  const device = await startParentPhone();
  const { server } = device;
  const account = stubAccount(device, { role: "coparent" });
  const onDone = jest.fn();
  server.handle(HOUSEHOLD_ROUTE, ({ body }) => {
    account.households.push(buildHousehold({ id: "own", name: body.name, children: [] }));
    return account.households.at(-1);
  });
  server.handle(CHILD_ROUTE, ({ body }) => buildChild({ ...body, householdId: "own" }));
  await renderOnDevice(device, <NewHouseholdScreen onBack={jest.fn()} onDone={onDone} />);
  await fillField("Child’s first name or nickname", "Leo");
  await pressControl("4 years old", "radio");
  return { server, onDone };
}

it("adds a co-parent's child to a new household, not to the joined one", async () => {
  const { server, onDone } = await renderForCoparent();
  await fillField("Household name", "The Lees");

  await pressControl("Create household");

  expect(server.listRequests(HOUSEHOLD_ROUTE)).toMatchObject([{ body: { name: "The Lees" } }]);
  expect(onDone.mock.lastCall[0]).toMatchObject({ nickname: "Leo", householdId: "own" });
});

it("creates no second household when the child is sent again", async () => {
  const { server } = await renderForCoparent();
  server.refuse(CHILD_ROUTE, 503, "serviceUnavailable");
  await pressControl("Create household");

  await pressControl("Create household");

  expect(server.listRequests(HOUSEHOLD_ROUTE)).toHaveLength(1);
  expect(server.listRequests(CHILD_ROUTE)).toHaveLength(2);
});

it("keeps the form when the server refuses", async () => {
  const { server } = await renderForCoparent();
  server.refuse(HOUSEHOLD_ROUTE, 409, "householdLimitReached");

  await pressControl("Create household");

  expect(screen.getByRole("alert")).toHaveTextContent(/limit of households/);
  expect(screen.getByDisplayValue("Leo")).toBeOnTheScreen();
});
