import { BackHandler, Platform } from "react-native";

/** Runs the active listeners newest first, as Android does, until one consumes the press. */
export function spyOnBackButton(): () => boolean {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => [...listeners].reverse().some((listener) => (listener as () => boolean)());
}
