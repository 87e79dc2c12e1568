import { BackHandler } from "react-native";

import { runAndRender } from "./renderOnDevice";

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Call before rendering. The returned function presses Android's back button: it runs the listeners
 * newest first, and resolves to whether one consumed the press.
 */
export function stubHardwareBack(): () => Promise<boolean> {
  const listeners = new Set<BackListener>();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return async () => {
    let isConsumed = false;
    await runAndRender(() => {
      isConsumed = [...listeners].reverse().some((listener) => (listener as () => boolean)());
    });
    return isConsumed;
  };
}
