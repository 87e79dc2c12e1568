import { act, render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { Dimensions } from "react-native";

import { AppThemeProvider } from "../../src/app/theme/AppThemeProvider";
import { i18n } from "../../src/core/i18n";

export function renderThemed(element: ReactElement, { isDark = false } = {}) {
  return render(element, {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={i18n}>
        <AppThemeProvider isDark={isDark}>{children}</AppThemeProvider>
      </I18nextProvider>
    ),
  });
}

export async function setWindowSize(width: number, height: number, fontScale = 1): Promise<void> {
  await act(() => Dimensions.set({ window: { width, height, fontScale, scale: 1 } }));
}
