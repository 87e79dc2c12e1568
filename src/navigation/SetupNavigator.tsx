import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import { useTheme } from "styled-components/native";

import { useServices } from "../atoms/serviceAtoms";
import { signedInParentAtom } from "../core/account/ParentAccount";
import { logError } from "../core/async/logError";
import { tabletSettingsAtom } from "../core/tablet/SettingsStore";
import {
  AccountSetupScreen,
  AddChildScreen,
  ChildChoiceScreen,
  EditChildScreen,
  OnboardingScreen,
  TabletSetupScreen,
} from "../features/onboarding";
import { PairingCodeScreen, PairTabletScreen, pendingPairingAtom } from "../features/pairing";
import { SignInScreen } from "../features/sign-in";

type SetupRoutes = {
  Onboarding: undefined;
  SignIn: undefined;
  AccountSetup: undefined;
  ChildChoice: { childId?: string };
  AddChild: { householdId: string };
  EditChild: { childId: string };
  PairTablet: undefined;
  PairingCode: undefined;
};

const Stack = createNativeStackNavigator<SetupRoutes>();

/** Leads from the first launch to a running tablet or a signed-in phone. */
export function SetupNavigator() {
  const isRegistered = useAtomValue(tabletSettingsAtom) !== null;
  return isRegistered ? <TabletSetupScreen /> : <AccountStack />;
}

function AccountStack() {
  const { dark } = useTheme();
  const { account } = useServices();
  const isSignedIn = useAtomValue(signedInParentAtom) !== null;
  const pendingPairing = useAtomValue(pendingPairingAtom);
  const homeRouteName = isSignedIn ? "AccountSetup" : "Onboarding";

  function finishPhoneSetup() {
    account.markAsOwnDevice().catch(logError);
  }

  if (pendingPairing === undefined) {
    return null;
  }
  return (
    <Stack.Navigator
      initialRouteName={pendingPairing ? "PairingCode" : homeRouteName}
      screenOptions={{ headerShown: false, statusBarStyle: dark ? "light" : "dark" }}
    >
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="AccountSetup">
            {({ navigation }) => (
              <AccountSetupScreen
                onChooseChild={() => navigation.navigate("ChildChoice", {})}
                onEditChild={(childId) => navigation.navigate("EditChild", { childId })}
                onShowCode={() => navigation.navigate("PairingCode")}
                onEnterCode={() => navigation.navigate("PairTablet")}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="ChildChoice">
            {({ navigation, route }) => (
              <ChildChoiceScreen
                selectedChildId={route.params.childId}
                onSelectChild={(childId) => navigation.setParams({ childId })}
                onAddChild={(householdId) => navigation.navigate("AddChild", { householdId })}
                onBack={navigation.goBack}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="AddChild">
            {({ navigation, route }) => (
              <AddChildScreen
                householdId={route.params.householdId}
                onBack={navigation.goBack}
                onDone={(child) => navigation.popTo("ChildChoice", { childId: child.id })}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="EditChild">
            {({ navigation, route }) => (
              <EditChildScreen childId={route.params.childId} onBack={navigation.goBack} />
            )}
          </Stack.Screen>
          <Stack.Screen name="PairTablet">
            {({ navigation }) => (
              <PairTabletScreen
                onBack={navigation.goBack}
                onDone={finishPhoneSetup}
                onSkip={finishPhoneSetup}
              />
            )}
          </Stack.Screen>
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Onboarding">
            {({ navigation }) => (
              <OnboardingScreen
                onSignIn={() => navigation.navigate("SignIn")}
                onPair={() => navigation.navigate("PairingCode")}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="SignIn">
            {({ navigation }) => <SignInScreen onBack={navigation.goBack} />}
          </Stack.Screen>
        </Stack.Group>
      )}
      {/* Outside both groups, because pairing signs the parent out while this screen is showing. */}
      <Stack.Screen name="PairingCode">
        {({ navigation }) => <PairingCodeScreen onBack={() => navigation.popTo(homeRouteName)} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
