import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** Consumes Android's back button while the screen is focused, so that it cannot leave a lock. */
export function useBlockBackButton(): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") {
        return;
      }
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
      return () => subscription.remove();
    }, []),
  );
}
