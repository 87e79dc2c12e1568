import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces `message` when `changeKey` changes on the focused screen, and never on mount. */
export function useChangeAnnouncement(message: string | null, changeKey = message): void {
  const isFocused = useIsFocused();
  const previousKey = useRef(changeKey);

  useEffect(() => {
    if (isFocused && message !== null && changeKey !== previousKey.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousKey.current = changeKey;
  }, [changeKey, isFocused, message]);
}
