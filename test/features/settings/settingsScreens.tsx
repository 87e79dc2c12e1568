import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";

import { signedInParentAtom } from "../../../src/core/account/ParentAccount";
import type { ApiSchemas } from "../../../src/core/api/types";
import type { ParentStackRoutes } from "../../../src/navigation/parentRoutes";
import { renderSettingsRoutes } from "../../../src/navigation/settingsRoutes";
import { HOUSEHOLD_ID } from "../../support/builders";
import { renderOnDevice } from "../../support/renderOnDevice";
import { flushUpdates, pressControl } from "../../support/setupActions";
import type { TestDevice } from "../../support/TestDevice";
import { renderParentArea, stubAccount } from "../family/familyStub";

const Stack = createNativeStackNavigator<ParentStackRoutes>();

function SettingsNavigator() {
  const isSignedIn = useAtomValue(signedInParentAtom) !== null;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {renderSettingsRoutes(Stack, { householdId: HOUSEHOLD_ID, isSignedIn })}
    </Stack.Navigator>
  );
}

/** Renders the settings routes without the rest of the app. */
export async function openSettings(
  device: TestDevice,
  household?: Partial<ApiSchemas["Household"]>,
) {
  const account = stubAccount(device, household);
  await renderOnDevice(device, <SettingsNavigator />);
  await flushUpdates();
  return { device, account };
}

/** For a test that leaves the settings routes. */
export async function openSettingsInApp(device: TestDevice) {
  const account = stubAccount(device);
  await renderParentArea(device);
  await pressControl("Settings");
  return { device, account };
}
