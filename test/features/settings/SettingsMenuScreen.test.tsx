import { readFileSync } from "node:fs";

import { screen } from "@testing-library/react-native";

import manifest from "../../../package.json";
import { themePreferenceAtom } from "../../../src/atoms/preferenceAtoms";
import settingsText from "../../../src/core/i18n/locales/en/settings.json";
import { pressControl } from "../../support/setupActions";
import { startChildTablet, startParentPhone } from "../../support/TestDevice";
import { openSettings, openSettingsInApp } from "./settingsScreens";

it("stores the chosen theme", async () => {
  const { device } = await openSettings(await startParentPhone());

  await pressControl("Dark", "radio");

  expect(device.read(themePreferenceAtom)).toBe("dark");
});

it.each([
  [/Name and age/, /^Save$/],
  [/Devices/, /this tablet/i],
])("opens the child's %s", async (label, text) => {
  await openSettingsInApp(await startChildTablet());

  await pressControl(label);

  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
});

it.each([
  [/Membership/, /Membership includes/],
  [/About Lullwing/, /not a substitute for care/],
  [/Privacy notice/, /What we never receive/],
])("opens %s", async (label, text) => {
  await openSettings(await startChildTablet());

  await pressControl(label);

  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
});

it("shows the app's version", async () => {
  await openSettings(await startParentPhone());

  await pressControl(/About Lullwing/);

  expect(screen.getByText(`Version ${manifest.version}`)).toBeOnTheScreen();
});

it.each([
  ["android/app/build.gradle", `versionName "${manifest.version}"`],
  ["ios/Project.xcconfig", `MARKETING_VERSION = ${manifest.version}\n`],
])("has the version of package.json in %s", (filePath, versionSetting) => {
  expect(readFileSync(filePath, "utf8")).toContain(versionSetting);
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
