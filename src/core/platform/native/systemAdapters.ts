import { AccessibilityInfo, AppState, Linking, Platform, Share } from "react-native";

import type { AppLifecycle, DeepLinks, ScreenReader, ShareSheet } from "../types";

/** iOS reports "inactive" under a system dialog, where the app is still visible. */
function isVisibleState(state: string | null | undefined): boolean {
  return state === "active" || state === "inactive";
}

export function createAppLifecycle(): AppLifecycle {
  let hasWindowFocus = true;
  if (Platform.OS === "android") {
    AppState.addEventListener("focus", () => (hasWindowFocus = true));
    AppState.addEventListener("blur", () => (hasWindowFocus = false));
  }
  const isInForeground = () => isVisibleState(AppState.currentState);
  return {
    isInForeground,
    isFocused: () => isInForeground() && hasWindowFocus,
    onChange: (listener) => {
      const subscription = AppState.addEventListener("change", (state) =>
        listener(isVisibleState(state)),
      );
      return () => subscription.remove();
    },
  };
}

export const systemDeepLinks: DeepLinks = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  onUrl: (listener) => {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
};

export const systemScreenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
};

export const systemShareSheet: ShareSheet = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
