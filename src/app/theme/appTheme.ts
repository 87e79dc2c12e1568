import type { Theme as NavigationTheme } from "@react-navigation/native";
// Paper's Babel plugin does not map `MD3LightTheme` or `MD3DarkTheme`, so importing either one
// bundles the whole library. `DefaultTheme` is the light one.
import { DefaultTheme, type MD3Theme } from "react-native-paper";

import { DARK_COLORS, LIGHT_COLORS } from "./colors";
import { DARK_TONES, LIGHT_TONES, type Tones } from "./tones";
import { createFont, FONT_FAMILIES, FONTS } from "./typography";

const TOKENS = {
  fontFamilies: FONT_FAMILIES,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  shape: { small: 12, medium: 16, card: 20, childCard: 32, pill: 999 },
  touchTarget: { parent: 48, child: 72 },
  fadeDurationMs: 600,
};

export type AppTheme = MD3Theme &
  typeof TOKENS & {
    tones: Tones;
    /** Set on the dark theme, for child screens, which are always light. */
    lightVariant?: AppTheme;
  };

declare module "styled-components/native" {
  export interface DefaultTheme extends AppTheme {}
}

export const LIGHT_APP_THEME: AppTheme = {
  ...DefaultTheme,
  ...TOKENS,
  fonts: FONTS,
  colors: LIGHT_COLORS,
  tones: LIGHT_TONES,
};

export const DARK_APP_THEME: AppTheme = {
  ...LIGHT_APP_THEME,
  dark: true,
  mode: "adaptive",
  colors: DARK_COLORS,
  tones: DARK_TONES,
  lightVariant: LIGHT_APP_THEME,
};

export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onBackground,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: {
      regular: createFont("regular"),
      medium: createFont("semiBold"),
      bold: createFont("bold"),
      heavy: createFont("extraBold"),
    },
  };
}
