import { screen } from "@testing-library/react-native";

import type { ApiSchemas } from "../../../src/core/api/types";
import { pressControl } from "../../support/setupActions";
import { startParentPhone, type TestDevice } from "../../support/TestDevice";
import { HOUSEHOLD_PATH } from "../family/familyStub";
import { openSettings } from "./settingsScreens";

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
