import type { ReactNode } from "react";
import { StatusBar } from "react-native";
import { PaperProvider } from "react-native-paper";
import { ThemeProvider } from "styled-components/native";

import { Icon, type IconName } from "../../components/Icon";
import { DARK_APP_THEME, LIGHT_APP_THEME } from "./appTheme";

type Props = { isDark: boolean; children: ReactNode };

function renderPaperIcon({ name, size, color }: { name: string; size: number; color?: string }) {
  return <Icon name={name as IconName} size={size} color={color} />;
}

const PAPER_SETTINGS = { icon: renderPaperIcon };

/** Gives Paper and styled-components the same theme object. */
export function AppThemeProvider({ isDark, children }: Props) {
  const theme = isDark ? DARK_APP_THEME : LIGHT_APP_THEME;

  // ThemeProvider is outermost so that content rendered through Paper's Portal receives the theme.
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeProvider>
  );
}
