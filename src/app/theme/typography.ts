import type { MD3Theme } from "react-native-paper";

/** PostScript names of the files in assets/fonts. */
export const FONT_FAMILIES = {
  regular: "Nunito-Regular",
  semiBold: "Nunito-SemiBold",
  bold: "Nunito-Bold",
  extraBold: "Nunito-ExtraBold",
  black: "Nunito-Black",
};

/** Each weight is its own family, so any `fontWeight` but 400 would add synthetic bold. */
export function createFont(weight: keyof typeof FONT_FAMILIES) {
  return { fontFamily: FONT_FAMILIES[weight], fontWeight: "400" } as const;
}

function createVariant(weight: keyof typeof FONT_FAMILIES, fontSize: number, lineHeight: number) {
  return { ...createFont(weight), fontSize, lineHeight, letterSpacing: 0 };
}

export const FONTS: MD3Theme["fonts"] = {
  default: { ...createFont("regular"), letterSpacing: 0 },
  displayLarge: createVariant("black", 56, 68),
  displayMedium: createVariant("black", 44, 56),
  displaySmall: createVariant("black", 36, 46),
  headlineLarge: createVariant("extraBold", 32, 40),
  headlineMedium: createVariant("extraBold", 28, 36),
  headlineSmall: createVariant("extraBold", 24, 32),
  titleLarge: createVariant("extraBold", 20, 28),
  titleMedium: createVariant("extraBold", 17, 24),
  titleSmall: createVariant("bold", 16, 22),
  labelLarge: createVariant("extraBold", 15, 20),
  labelMedium: createVariant("bold", 13, 18),
  labelSmall: createVariant("bold", 12, 16),
  bodyLarge: createVariant("semiBold", 16, 24),
  bodyMedium: createVariant("semiBold", 14, 20),
  bodySmall: createVariant("regular", 13, 18),
};
