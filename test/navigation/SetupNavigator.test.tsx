import { screen } from "@testing-library/react-native";

import { deviceRoleAtom } from "../../src/atoms/tabletAtoms";
import type { ApiSchemas } from "../../src/core/api/types";
import { hashPin } from "../../src/core/pin/pinHash";
import { tabletSettingsAtom } from "../../src/core/tablet/SettingsStore";
import { SetupNavigator } from "../../src/navigation/SetupNavigator";
import {
  buildChild,
  buildHousehold,
  CHILD_ID,
  HOUSEHOLD_ID,
  PARENT,
  TEST_PIN,
} from "../support/builders";
import { claimPairingCode, stubPairingCodes } from "../support/pairingStub";
import { renderOnDevice } from "../support/renderOnDevice";
import { fillField, flushUpdates, pressControl, signIn, stubSignIn } from "../support/setupActions";
import { StubError } from "../support/StubServer";
import { buildTablet } from "../support/tabletBuilder";
import { startChildTablet, startNewDevice, type TestDevice } from "../support/TestDevice";

const CHILD_ROUTE = `POST /households/${HOUSEHOLD_ID}/children`;
const REGISTRATION_ROUTE = `POST /children/${CHILD_ID}/tablet`;

/** The stub server reads and extends `households`. */
async function launchApp(households: ApiSchemas["Household"][]): Promise<TestDevice> {
  const device = await startNewDevice();
  const { server } = device;
  stubSignIn(device);
  stubPairingCodes(device);
  server.handle("GET /me", () => ({ ...PARENT, households }));
  server.handle("POST /households", ({ body }) => {
    households.push(buildHousehold({ name: body.name, children: [] }));
    return households[0];
  });
  server.handle(CHILD_ROUTE, ({ body }) => {
    households[0]!.children.push(buildChild(body));
    return buildChild(body);
  });
  server.handle(REGISTRATION_ROUTE, ({ body }) => {
    if (households[0]?.children[0]?.tablet && !body.replaceTablet) {
      throw new StubError(409, "tabletExists");
    }
    return { deviceToken: "device-token", config: server.config };
  });
  await renderOnDevice(device, <SetupNavigator />);
  return device;
}

async function launchAndSignIn(households: ApiSchemas["Household"][]): Promise<TestDevice> {
  const device = await launchApp(households);
  await pressControl("Sign in with e-mail");
  await signIn();
  return device;
}

async function submitFamily(): Promise<void> {
  await fillField("Child’s first name or nickname", "Mia");
  await pressControl("6 years old", "radio");
  await pressControl("Continue");
}

function buildHouseholdWithTablet(): ApiSchemas["Household"] {
  return buildHousehold({ children: [buildChild({ tablet: buildTablet() })] });
}

describe("onboarding", () => {
  test("shows the disclaimer", async () => {
    await launchApp([]);

    expect(screen.getByText(/not a substitute for care, therapy or medical/)).toBeOnTheScreen();
  });

  test("tells the parent that the tablet was removed, until dismissed", async () => {
    const device = await startChildTablet();
    device.server.refuse("GET /tablet/config", 401, "deviceRemoved");
    await device.restart();
    await renderOnDevice(device, <SetupNavigator />);
    expect(screen.getByText("This tablet was removed")).toBeOnTheScreen();

    await pressControl("OK");

    expect(screen.queryByText("This tablet was removed")).toBeNull();
  });
});

describe("household and child", () => {
  test("creates both and leads to the mode choice", async () => {
    const households: ApiSchemas["Household"][] = [];
    await launchAndSignIn(households);
    await fillField("Household name", "The Parks");

    await submitFamily();

    expect(households).toMatchObject([{ name: "The Parks", children: [{ nickname: "Mia" }] }]);
    expect(screen.getByText("Which device is this?")).toBeOnTheScreen();
  });

  test("creates no second household when the child is retried", async () => {
    const { server } = await launchAndSignIn([]);
    server.refuse(CHILD_ROUTE, 503, "serviceUnavailable");
    await submitFamily();

    await pressControl("Continue");

    expect(server.listRequests(CHILD_ROUTE)).toHaveLength(2);
    expect(server.listRequests("POST /households")).toHaveLength(1);
  });

  test("creates nothing when another device has added a child meanwhile", async () => {
    const households: ApiSchemas["Household"][] = [];
    const { server } = await launchAndSignIn(households);
    households.push(buildHousehold());

    await submitFamily();

    expect(server.listRequests(CHILD_ROUTE)).toEqual([]);
    expect(screen.getByText("Which device is this?")).toBeOnTheScreen();
  });

  test("offers sign-out when the account does not load", async () => {
    const { server } = await launchApp([]);
    server.refuse("GET /me", 503, "serviceUnavailable");
    await pressControl("Sign in with e-mail");
    await signIn();

    await pressControl(/^Sign out/);

    expect(screen.getByRole("button", { name: "Sign in with e-mail" })).toBeOnTheScreen();
  });
});

describe("mode choice", () => {
  test("leads from single mode to the PIN", async () => {
    await launchAndSignIn([buildHousehold()]);

    await pressControl(/This tablet only/);

    expect(screen.getByText("Choose a parent PIN")).toBeOnTheScreen();
  });

  test("opens the child's details for correction", async () => {
    await launchAndSignIn([buildHousehold()]);

    await pressControl("Edit Mia’s details");

    expect(screen.getByLabelText("Child’s first name or nickname")).toHaveDisplayValue("Mia");
  });

  test("replaces a child's tablet only after confirmation", async () => {
    const device = await launchAndSignIn([buildHouseholdWithTablet()]);
    await pressControl(/This tablet only/);
    await pressControl("Continue");
    expect(device.read(tabletSettingsAtom)).toBeNull();

    await pressControl("Replace tablet");

    expect(device.read(tabletSettingsAtom)?.child.id).toBe(CHILD_ID);
  });

  test("selects a child who is added during setup", async () => {
    await launchAndSignIn([buildHouseholdWithTablet()]);
    await pressControl(/This tablet only/);
    await pressControl("Add another child");
    await fillField("Child’s first name or nickname", "Leo");
    await pressControl("4 years old", "radio");

    await pressControl("Add child");

    expect(screen.getByRole("radio", { name: /Leo/ })).toBeChecked();
  });

  test("takes a returning parent's phone straight to the dashboard", async () => {
    const device = await launchAndSignIn([buildHouseholdWithTablet()]);

    await pressControl(/This is my own phone/);

    expect(device.read(deviceRoleAtom)).toBe("parentPhone");
  });

  test("lets a new parent's phone postpone pairing", async () => {
    const device = await launchAndSignIn([buildHousehold()]);
    await pressControl(/This is my own phone/);

    await pressControl("Pair later");

    expect(device.read(deviceRoleAtom)).toBe("parentPhone");
  });
});

describe("pairing the tablet", () => {
  test("asks for the authorisation first, and drops the parent's token", async () => {
    const device = await launchAndSignIn([buildHousehold()]);
    await pressControl(/Pair with my phone/);

    await claimPairingCode(device);

    expect(screen.getByText("Let Pim step in")).toBeOnTheScreen();
    expect(device.services.account.getToken()).toBeNull();
  });

  test("skips the PIN when the child has one", async () => {
    const device = await launchApp([]);
    await pressControl("Pair this tablet with my phone");
    await claimPairingCode(device, hashPin(TEST_PIN));

    await pressControl("Allow: Breaks over other apps");
    await pressControl("Continue");

    expect(screen.getByText("Does Mia use an app to communicate?")).toBeOnTheScreen();
  });

  test("shows the same code after a restart, and can go back from it", async () => {
    const device = await launchApp([]);
    await pressControl("Pair this tablet with my phone");
    await device.restart();
    await renderOnDevice(device, <SetupNavigator />);
    await flushUpdates();
    expect(screen.getByLabelText("Pairing code: C O D E 0 1")).toBeOnTheScreen();

    await pressControl("Back");

    expect(screen.getByRole("button", { name: "Sign in with e-mail" })).toBeOnTheScreen();
  });
});
