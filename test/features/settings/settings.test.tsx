import { readFileSync } from "node:fs";

import { screen } from "@testing-library/react-native";

import { themePreferenceAtom } from "../../../src/atoms/preferenceAtoms";
import { deviceRoleAtom } from "../../../src/atoms/tabletAtoms";
import { signedInParentAtom } from "../../../src/core/account/ParentAccount";
import type { ApiSchemas } from "../../../src/core/api/types";
import settingsText from "../../../src/core/i18n/locales/en/settings.json";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { buildHousehold, CHILD_ID, MINUTE_MS, PARENT } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { fillField, pressControl, signIn, stubSignIn } from "../../support/setupActions";
import { startChildTablet, startParentPhone, type TestDevice } from "../../support/TestDevice";
import {
  confirmWithCode,
  HOUSEHOLD_PATH,
  renderParentArea,
  stubAccount,
  stubConfirmedRoute,
} from "../family/familyStub";

const DELETE_LABEL = "Delete for good";

async function openSettings(device: TestDevice, household?: Partial<ApiSchemas["Household"]>) {
  const account = stubAccount(device, household);
  await renderParentArea(device);
  await pressControl("Settings");
  return { device, account };
}

describe("the account", () => {
  async function openTabletSignIn() {
    const tablet = await startChildTablet();
    await tablet.services.account.signOut();
    stubSignIn(tablet);
    const result = await openSettings(tablet);
    await pressControl(/Sign in/);
    return result;
  }

  it("renames the household", async () => {
    const { device, account } = await openSettings(await startParentPhone());
    device.server.handle(`PATCH ${HOUSEHOLD_PATH}`, ({ body }) => {
      account.households = [buildHousehold(body)];
      return account.households[0];
    });

    await pressControl(/Household name/);
    await fillField("Name", " Tom & Jo ");
    await pressControl("Save");

    expect(screen.getByRole("button", { name: /Tom & Jo/ })).toBeOnTheScreen();
  });

  it("keeps a tablet's timers after signing out", async () => {
    const { device } = await openSettings(await startChildTablet());

    await pressControl(/Sign out/);
    await pressControl("Yes, sign out");
    await runAndRender(() => device.advance(30 * MINUTE_MS));

    expect(device.read(signedInParentAtom)).toBeNull();
    expect(device.read(sessionAtom)?.state).toBe("onBreak");
  });

  it("signs a parent in again on a single-mode tablet", async () => {
    await openTabletSignIn();

    await signIn();

    expect(screen.getByText(PARENT.email)).toBeOnTheScreen();
  });

  it("refuses a sign-in from outside the tablet's household", async () => {
    const { device, account } = await openTabletSignIn();
    account.households = [];

    await signIn("other@example.com");

    expect(screen.getByRole("alert")).toHaveTextContent(/other@example.com isn’t a parent/);
    expect(device.read(signedInParentAtom)).toBeNull();
  });

  it("offers no sign-in and no deletion on a paired tablet", async () => {
    await openSettings(await startChildTablet({ config: { mode: "paired" } }));

    expect(screen.getByText(/This tablet is paired/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Sign in|Delete|Export/ })).toBeNull();
  });
});

it("stores the chosen theme", async () => {
  const { device } = await openSettings(await startParentPhone());

  await pressControl("Dark", "radio");

  expect(device.read(themePreferenceAtom)).toBe("dark");
});

it.each([
  [/Name and age/, /^Save$/],
  [/Devices/, /this tablet/i],
  [/Membership/, /Membership includes/],
  [/About Lullwing/, /not a substitute for care/],
  [/Privacy notice/, /What we never receive/],
])("opens %s", async (label, text) => {
  await openSettings(await startChildTablet());

  await pressControl(label);

  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
});

it("shows a licence's text on request", async () => {
  await openSettings(await startParentPhone());
  await pressControl(/Open-source licences/);

  await pressControl(/Nunito/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

it("states the retention periods of docs/privacy.md", () => {
  const listPeriods = (text: string) => new Set(text.match(/\d+ (days|hours)/g));
  const tableRows = readFileSync("docs/privacy.md", "utf8").match(/^\| `.*$/gm)!;

  expect(listPeriods(JSON.stringify(settingsText.privacy))).toEqual(listPeriods(tableRows.join()));
});

describe("export", () => {
  const createdAt = "2027-03-01T12:00:00.000Z";

  async function openExport(exports: ApiSchemas["Export"][]): Promise<TestDevice> {
    const { device } = await openSettings(await startParentPhone());
    device.server.handle(`GET ${HOUSEHOLD_PATH}/exports`, () => exports);
    await pressControl(/Export your data/);
    return device;
  }

  it("shows that a requested file is being prepared", async () => {
    const device = await openExport([]);
    device.server.handle(`POST ${HOUSEHOLD_PATH}/exports`, () => ({ id: "e", status: "pending" }));

    await pressControl("Prepare a file");

    expect(screen.getByRole("progressbar", { name: /Preparing your file/ })).toBeOnTheScreen();
  });

  it("opens the signed address of a ready file", async () => {
    const expiresAt = "2027-03-02T12:00:00.000Z";
    const device = await openExport([{ id: "e", status: "ready", createdAt, expiresAt }]);
    device.server.handle("POST /exports/e/link", () => ({ url: "http://localhost/exports/x" }));

    await pressControl("Download");

    expect(device.dependencies.deepLinks.openedUrls).toEqual(["http://localhost/exports/x"]);
  });

  it("offers another try after a failed export", async () => {
    await openExport([{ id: "e", status: "failed", createdAt, expiresAt: null }]);

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t prepare your file/);
    expect(screen.getByRole("button", { name: "Prepare a file" })).toBeOnTheScreen();
  });
});

describe("deletion", () => {
  async function openChildDeletion() {
    const { device, account } = await openSettings(await startParentPhone());
    stubConfirmedRoute(device, `POST /children/${CHILD_ID}/delete`, () => {
      account.households = [buildHousehold({ children: [] })];
    });
    await pressControl(/Delete Mia’s data/);
    return device;
  }

  it("deletes a child with an e-mailed code", async () => {
    await openChildDeletion();

    await confirmWithCode(DELETE_LABEL);

    expect(screen.getByText("Mia’s data was deleted")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Settings" })).toBeOnTheScreen();
  });

  it("refuses a wrong code and sends a new one", async () => {
    const device = await openChildDeletion();
    await confirmWithCode(DELETE_LABEL, "000000");
    expect(screen.getByRole("alert")).toHaveTextContent(/code is not right/);

    await pressControl("Send a new code");

    expect(device.server.listRequests("POST /auth/confirmation-codes")).toHaveLength(2);
  });

  it("still takes the sent code after the screen was closed", async () => {
    await openChildDeletion();
    await pressControl("E-mail me a code");
    await pressControl("Back");

    await pressControl(/Delete Mia’s data/);

    expect(screen.getByLabelText("6-digit code")).toBeOnTheScreen();
  });

  it("frees the tablet on which the household is deleted", async () => {
    const { device } = await openSettings(await startChildTablet());
    stubConfirmedRoute(device, `POST ${HOUSEHOLD_PATH}/delete`, () =>
      device.server.refuse("GET /tablet/commands", 401, "deviceRemoved"),
    );

    await pressControl(/Delete household/);
    await confirmWithCode(DELETE_LABEL);

    expect(device.read(deviceRoleAtom)).toBe("unconfigured");
  });

  it("names the owned household, and signs out after deleting the account", async () => {
    const { device } = await openSettings(await startParentPhone());
    stubConfirmedRoute(device, "POST /me/delete");
    await pressControl(/Delete account/);
    expect(screen.getByText(/You own “The Parks”/)).toBeOnTheScreen();

    await confirmWithCode(DELETE_LABEL);

    expect(device.read(signedInParentAtom)).toBeNull();
  });

  it("lets a co-parent delete only their account", async () => {
    await openSettings(await startParentPhone(), { role: "coparent" });

    expect(screen.getByRole("button", { name: /Delete/ })).toHaveAccessibleName(/Delete account/);
  });
});
