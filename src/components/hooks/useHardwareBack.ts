import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/**
 * Handles Android's back button outside a navigator. Without `onBack` the default applies.
 * It subscribes once, so that a component that mounts later keeps its precedence.
 */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return onBack !== undefined;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
