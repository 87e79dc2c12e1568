import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import { useTheme } from "styled-components/native";

import { useLiveUpdates } from "../atoms/queries/liveUpdates";
import { useSelectedChild } from "../atoms/useSelectedChild";
import { signedInParentAtom } from "../core/account/ParentAccount";
import { AddChildScreen, EditChildScreen, NewHouseholdScreen } from "../features/onboarding";
import { DevicesScreen, PairingCodeScreen, PairTabletScreen } from "../features/pairing";
import { PinSettingsScreen } from "../features/pin";
import { ProtectionScreen } from "../features/protection";
import { WeekScreen } from "../features/week";
import type { ParentStackRoutes } from "./parentRoutes";
import { ParentTabs } from "./ParentTabs";
import { renderSettingsRoutes } from "./settingsRoutes";

const Stack = createNativeStackNavigator<ParentStackRoutes>();

/** A screen about the selected child or household closes when that child or household is gone. */
export function ParentNavigator() {
  const { child, household, isLocal, selectChild } = useSelectedChild();
  const isSignedIn = useAtomValue(signedInParentAtom) !== null;
  const statusBarStyle = useTheme().dark ? "light" : "dark";
  useLiveUpdates();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
      <Stack.Screen name="Tabs" component={ParentTabs} />
      {renderSettingsRoutes(Stack, { householdId: household?.id, isSignedIn })}
      {household && (
        <Stack.Group navigationKey={household.id}>
          <Stack.Screen name="AddChild">
            {({ navigation }) => (
              <AddChildScreen
                householdId={household.id}
                onBack={navigation.goBack}
                onDone={({ id }) => {
                  selectChild(id);
                  // A tablet keeps showing its own child, so the new one appears only under Family.
                  navigation.popTo("Tabs", { screen: isLocal ? "Family" : "Today" });
                }}
              />
            )}
          </Stack.Screen>
        </Stack.Group>
      )}
      {child && (
        <Stack.Group navigationKey={child.id}>
          <Stack.Screen name="Week">
            {({ navigation }) => <WeekScreen child={child} onBack={navigation.goBack} />}
          </Stack.Screen>
          <Stack.Screen name="EditChild">
            {({ navigation, route }) => (
              <EditChildScreen
                childId={route.params?.childId ?? child.id}
                onBack={navigation.goBack}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="PinSettings">
            {({ navigation }) => (
              <PinSettingsScreen childId={child.id} onBack={navigation.goBack} />
            )}
          </Stack.Screen>
          <Stack.Screen name="Devices">
            {({ navigation }) => (
              <DevicesScreen
                childId={child.id}
                onBack={navigation.goBack}
                onShowCode={() => navigation.navigate("PairingCode")}
                onEnterCode={() => navigation.navigate("PairTablet")}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="PairTablet">
            {({ navigation }) => (
              <PairTabletScreen
                childId={child.id}
                onBack={navigation.goBack}
                onDone={navigation.goBack}
              />
            )}
          </Stack.Screen>
        </Stack.Group>
      )}
      {isLocal ? (
        <Stack.Group>
          <Stack.Screen name="PairingCode">
            {({ navigation }) => (
              <PairingCodeScreen onBack={navigation.goBack} onPaired={navigation.goBack} />
            )}
          </Stack.Screen>
          <Stack.Screen name="Protection">
            {({ navigation }) => <ProtectionScreen onBack={navigation.goBack} />}
          </Stack.Screen>
        </Stack.Group>
      ) : (
        <Stack.Screen name="NewHousehold">
          {({ navigation }) => (
            <NewHouseholdScreen
              onBack={navigation.goBack}
              onDone={({ id }) => {
                selectChild(id);
                navigation.popTo("Tabs", { screen: "Today" });
              }}
            />
          )}
        </Stack.Screen>
      )}
    </Stack.Navigator>
  );
}
