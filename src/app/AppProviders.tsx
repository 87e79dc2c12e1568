import { Provider as AtomProvider, useAtomValue } from "jotai";
import { useHydrateAtoms } from "jotai/utils";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { themePreferenceAtom } from "../atoms/preferenceAtoms";
import { providedServicesAtom } from "../atoms/serviceAtoms";
import { SnackbarHost } from "../components/SnackbarHost";
import { i18n } from "../core/i18n";
import type { Services } from "../core/services/createServices";
import { QueryProvider } from "./QueryProvider";
import { AppThemeProvider } from "./theme/AppThemeProvider";

type Props = { services: Services; children: ReactNode };

export function AppProviders({ services, children }: Props) {
  const { store } = services;
  useHydrateAtoms([[providedServicesAtom, services]], { store });
  const themePreference = useAtomValue(themePreferenceAtom, { store }) ?? "system";
  const systemColorScheme = useColorScheme();
  const colorScheme = themePreference === "system" ? systemColorScheme : themePreference;

  return (
    <AtomProvider store={store}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <QueryProvider>
              <AppThemeProvider isDark={colorScheme === "dark"}>
                <SnackbarHost>{children}</SnackbarHost>
              </AppThemeProvider>
            </QueryProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </AtomProvider>
  );
}
