import { NavigationContainer } from "@react-navigation/native";
import { act, configure, render } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { AppProviders } from "../../src/app/AppProviders";
import { flushAsyncWork, type TestDevice } from "./TestDevice";

// A library module loads on first use, which can outlast the default of 1 second.
configure({ asyncUtilTimeout: 15_000 });

/** Runs `action` and the work that it starts, and lets React render the result. */
export async function runAndRender(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await flushAsyncWork();
  });
}

/** Renders a screen, component or navigator inside the app's providers. */
export async function renderOnDevice(device: TestDevice, element: ReactNode) {
  const result = await render(
    <AppProviders services={device.services}>
      <NavigationContainer>{element}</NavigationContainer>
    </AppProviders>,
  );
  await runAndRender(() => undefined);
  return result;
}
