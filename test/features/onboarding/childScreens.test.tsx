import { screen } from "@testing-library/react-native";

import { AddChildScreen, EditChildScreen } from "../../../src/features/onboarding";
import { buildChild, CHILD_ID, HOUSEHOLD_ID } from "../../support/builders";
import { renderOnDevice } from "../../support/renderOnDevice";
import { fillField, pressControl } from "../../support/setupActions";
import { startParentPhone } from "../../support/TestDevice";

const CREATE_ROUTE = `POST /households/${HOUSEHOLD_ID}/children`;
const UPDATE_ROUTE = `PATCH /children/${CHILD_ID}`;
const NICKNAME_LABEL = "Child’s first name or nickname";

describe("AddChildScreen", () => {
  async function renderAddChild() {
    const device = await startParentPhone();
    const onDone = jest.fn();
    device.server.handle(CREATE_ROUTE, ({ body }) => buildChild(body));
    await renderOnDevice(
      device,
      <AddChildScreen householdId={HOUSEHOLD_ID} onBack={jest.fn()} onDone={onDone} />,
    );
    return { server: device.server, onDone };
  }

  async function submitChild(nickname: string): Promise<void> {
    await fillField(NICKNAME_LABEL, nickname);
    await pressControl("4 years old", "radio");
    await pressControl("Add child");
  }

  test("adds a child with a trimmed name in any script", async () => {
    const { onDone } = await renderAddChild();

    await submitChild(" 小明 🐢 ");

    expect(onDone).toHaveBeenCalledWith(expect.objectContaining({ nickname: "小明 🐢", age: 4 }));
  });

  test("requires a name and an age", async () => {
    const { server } = await renderAddChild();

    await pressControl("Add child");

    expect(screen.getByText("Please fill this in.")).toBeOnTheScreen();
    expect(screen.getByText("Choose an age.")).toBeOnTheScreen();
    expect(server.listRequests(CREATE_ROUTE)).toEqual([]);
  });

  test("updates the child of a lost response instead of creating another", async () => {
    const { server, onDone } = await renderAddChild();
    server.refuse(CREATE_ROUTE, 503, "serviceUnavailable");
    await submitChild("Loe");
    const firstBody = server.listRequests(CREATE_ROUTE)[0]!.body;
    server.handle(CREATE_ROUTE, () => buildChild(firstBody));
    server.handle(`PATCH /children/${firstBody.id}`, ({ body }) => ({ ...firstBody, ...body }));

    await submitChild("Leo");

    expect(onDone).toHaveBeenCalledWith(
      expect.objectContaining({ id: firstBody.id, nickname: "Leo" }),
    );
  });
});

describe("EditChildScreen", () => {
  async function renderEditChild() {
    const device = await startParentPhone();
    device.server.handle(UPDATE_ROUTE, ({ body }) => buildChild(body));
    await renderOnDevice(device, <EditChildScreen childId={CHILD_ID} onBack={jest.fn()} />);
    return device.server;
  }

  test("saves a new age and keeps the name", async () => {
    const server = await renderEditChild();
    await pressControl("7 years old", "radio");

    await pressControl("Save");

    expect(server.listRequests(UPDATE_ROUTE)).toMatchObject([
      { body: { nickname: "Mia", age: 7 } },
    ]);
  });

  test("explains an age that no allowed activity type suits", async () => {
    const server = await renderEditChild();
    server.refuse(UPDATE_ROUTE, 400, "validationFailed", { age: "noSuitableActivityType" });
    await pressControl("3 years old", "radio");

    await pressControl("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/Allow another type/);
  });
});
