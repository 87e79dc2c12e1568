import { AppState, type AppStateStatus, Platform } from "react-native";

import { createAppLifecycle } from "../../../../src/core/platform/native/systemAdapters";

function startAndroidLifecycle(state: AppStateStatus) {
  const listeners = new Map<string, (state: AppStateStatus) => void>();
  jest.replaceProperty(Platform, "OS", "android");
  Object.assign(AppState, { currentState: state });
  jest.spyOn(AppState, "addEventListener").mockImplementation((type, listener) => {
    listeners.set(type, listener);
    return { remove: () => listeners.delete(type) };
  });
  const lifecycle = createAppLifecycle();
  return { lifecycle, emitEvent: (type: string) => listeners.get(type)?.(state) };
}

describe("the app lifecycle on Android", () => {
  afterEach(() => jest.restoreAllMocks());

  it("stays in the foreground without the focus when another window takes it", () => {
    const { lifecycle, emitEvent } = startAndroidLifecycle("active");

    emitEvent("blur");

    expect(lifecycle.isInForeground()).toBe(true);
    expect(lifecycle.isFocused()).toBe(false);
  });

  it("is focused again when the window regains the focus", () => {
    const { lifecycle, emitEvent } = startAndroidLifecycle("active");
    emitEvent("blur");

    emitEvent("focus");

    expect(lifecycle.isFocused()).toBe(true);
  });

  it("is not focused when a background task started the process", () => {
    const { lifecycle } = startAndroidLifecycle("background");

    expect(lifecycle.isFocused()).toBe(false);
  });
});
