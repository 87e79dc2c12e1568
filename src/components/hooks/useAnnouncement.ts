import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Sends `message` to the screen reader once, and again whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
