import type { createNativeStackNavigator } from "@react-navigation/native-stack";

import { RemoveMemberScreen } from "../features/family";
import { MembershipScreen } from "../features/membership";
import {
  AppInfoScreen,
  DeletionScreen,
  ExportScreen,
  HouseholdNameScreen,
  LicencesScreen,
  PrivacyScreen,
  SettingsMenuScreen,
  TabletSignInScreen,
} from "../features/settings";
import type { ParentStackRoutes } from "./parentRoutes";

type ParentStack = ReturnType<typeof createNativeStackNavigator<ParentStackRoutes>>;

type RouteConditions = { householdId: string | undefined; isSignedIn: boolean };

/** A function rather than a component, because a navigator accepts only screens and groups. */
export function renderSettingsRoutes(
  Stack: ParentStack,
  { householdId, isSignedIn }: RouteConditions,
) {
  return (
    <>
      <Stack.Screen name="Settings">
        {({ navigation }) => (
          <SettingsMenuScreen
            onBack={navigation.goBack}
            onOpen={(destination) => navigation.navigate(destination)}
            onDelete={(target) => navigation.navigate("Deletion", target)}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="About">
        {({ navigation }) => <AppInfoScreen onBack={navigation.goBack} />}
      </Stack.Screen>
      <Stack.Screen name="Privacy">
        {({ navigation }) => <PrivacyScreen onBack={navigation.goBack} />}
      </Stack.Screen>
      <Stack.Screen name="Licences">
        {({ navigation }) => <LicencesScreen onBack={navigation.goBack} />}
      </Stack.Screen>
      {isSignedIn && (
        <Stack.Screen name="Deletion">
          {({ navigation, route }) => (
            <DeletionScreen
              target={route.params}
              onBack={navigation.goBack}
              onDone={() => navigation.popTo("Tabs", { screen: "Today" })}
            />
          )}
        </Stack.Screen>
      )}
      {householdId !== undefined && (
        <Stack.Group navigationKey={householdId}>
          <Stack.Screen name="Membership">
            {({ navigation }) => <MembershipScreen onBack={navigation.goBack} />}
          </Stack.Screen>
          {isSignedIn ? (
            <>
              <Stack.Screen name="HouseholdName">
                {({ navigation }) => (
                  <HouseholdNameScreen householdId={householdId} onBack={navigation.goBack} />
                )}
              </Stack.Screen>
              <Stack.Screen name="Export">
                {({ navigation }) => (
                  <ExportScreen householdId={householdId} onBack={navigation.goBack} />
                )}
              </Stack.Screen>
              <Stack.Screen name="RemoveMember">
                {({ navigation, route }) => (
                  <RemoveMemberScreen {...route.params} onBack={navigation.goBack} />
                )}
              </Stack.Screen>
            </>
          ) : (
            <Stack.Screen name="TabletSignIn">
              {({ navigation }) => (
                <TabletSignInScreen householdId={householdId} onBack={navigation.goBack} />
              )}
            </Stack.Screen>
          )}
        </Stack.Group>
      )}
    </>
  );
}
