import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { ErrorBoundary } from "react-error-boundary";
import { useTheme } from "styled-components/native";

import { useSession } from "../atoms/tabletAtoms";
import { useNow } from "../atoms/useNow";
import { ChildThemeScope } from "../components/child/ChildThemeScope";
import { getLockKind, isBedtimeMorning } from "../core/session";
import { isReturnPromptVisibleAtom } from "../core/tablet/ChildPrompts";
import { BedtimeScreen } from "../features/bedtime";
import { BreakIdeasScreen, BreakScreen, BreathingScreen } from "../features/break";
import { ChildHomeScreen } from "../features/child-home";
import { ChildErrorScreen } from "../features/child-shell";
import { ActivityScreen } from "../features/learning";
import { PracticeRunScreen } from "../features/practice-run";

type ChildStackParamList = Record<
  "ChildHome" | "PracticeRun" | "Break" | "Activity" | "Breathing" | "BreakIdeas" | "Bedtime",
  undefined
>;

const Stack = createNativeStackNavigator<ChildStackParamList>();

/** Only the routes of the current state exist, so no navigation can leave a lock. */
function ChildStack() {
  const { fadeDurationMs } = useTheme();
  const session = useSession();
  const isReturnPromptVisible = useAtomValue(isReturnPromptVisibleAtom);
  const routeGroup = getLockKind(session) ?? (isReturnPromptVisible ? "break" : "play");
  const nowMs = useNow(millisecondsInMinute);
  const isNight = routeGroup === "bedtime" && !isBedtimeMorning(session, nowMs);

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        gestureEnabled: false,
        animation: "fade",
        animationDuration: fadeDurationMs,
        // On iOS a native stack overrides the `StatusBar` component.
        statusBarStyle: isNight ? "light" : "dark",
      }}
    >
      {routeGroup === "play" && (
        <>
          <Stack.Screen name="ChildHome">
            {({ navigation }) => (
              <ChildHomeScreen onStartPractice={() => navigation.navigate("PracticeRun")} />
            )}
          </Stack.Screen>
          <Stack.Screen name="PracticeRun">
            {({ navigation }) => <PracticeRunScreen onClose={navigation.goBack} />}
          </Stack.Screen>
        </>
      )}
      {routeGroup === "break" && (
        <>
          <Stack.Screen name="Break">
            {({ navigation }) => (
              <BreakScreen
                onLearn={() => navigation.navigate("Activity")}
                onBreathe={() => navigation.navigate("Breathing")}
                onShowIdeas={() => navigation.navigate("BreakIdeas")}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="Activity">
            {({ navigation }) => <ActivityScreen onClose={navigation.goBack} />}
          </Stack.Screen>
        </>
      )}
      {session.state === "onBreak" && (
        <>
          <Stack.Screen name="Breathing">
            {({ navigation }) => <BreathingScreen onClose={navigation.goBack} />}
          </Stack.Screen>
          <Stack.Screen name="BreakIdeas">
            {({ navigation }) => <BreakIdeasScreen onClose={navigation.goBack} />}
          </Stack.Screen>
        </>
      )}
      {routeGroup === "bedtime" && <Stack.Screen name="Bedtime" component={BedtimeScreen} />}
    </Stack.Navigator>
  );
}

export function ChildNavigator() {
  const { state } = useSession();

  return (
    <ChildThemeScope>
      <ErrorBoundary FallbackComponent={ChildErrorScreen} resetKeys={[state]}>
        <ChildStack />
      </ErrorBoundary>
    </ChildThemeScope>
  );
}
