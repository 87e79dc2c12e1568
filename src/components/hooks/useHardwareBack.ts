import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Handles Android's back button outside a navigator. Without `onBack` the default applies. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack?.();
      return onBack !== undefined;
    });
    return () => subscription.remove();
  }, [onBack]);
}
