import type { ReactNode } from "react";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { ThemeProvider, useTheme } from "styled-components/native";

type Props = { children: ReactNode };

/** Applies the light theme, so that a colour always means the same state to a child. */
export function ChildThemeScope({ children }: Props) {
  const outerTheme = useTheme();
  const theme = outerTheme.lightVariant ?? outerTheme;

  return (
    <ThemeProvider theme={theme}>
      <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>
    </ThemeProvider>
  );
}
