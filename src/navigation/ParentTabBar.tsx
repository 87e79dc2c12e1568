import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { BottomNavigation } from "react-native-paper";
import styled, { useTheme } from "styled-components/native";

import { useServices } from "../atoms/serviceAtoms";
import { useSelectedChild } from "../atoms/useSelectedChild";
import { Button } from "../components/Button";
import { useHardwareBack } from "../components/hooks/useHardwareBack";
import { Icon, type IconName } from "../components/Icon";
import type { ParentTabRoutes } from "./parentRoutes";

type TabName = keyof ParentTabRoutes;

const TAB_ICONS: Record<TabName, IconName> = {
  Today: "view-dashboard",
  Remote: "remote",
  Schedule: "calendar-clock",
  Family: "account-multiple",
};

const Container = styled.View`
  background-color: ${({ theme }) => theme.colors.surfaceVariant};
`;

const ExitArea = styled.View`
  width: 100%;
  max-width: 420px;
  align-self: center;
  padding: 12px 16px 0;
`;

export function ParentTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation("dashboard");
  const { colors } = useTheme();
  const { parentGate } = useServices();
  const { child, isLocal } = useSelectedChild();
  const closeParentArea = useCallback(() => parentGate.close(), [parentGate]);
  const isOnFirstTab = useIsFocused() && state.index === 0;
  useHardwareBack(isLocal && isOnFirstTab ? closeParentArea : undefined);

  function handleTabPress(route: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <Container>
      {isLocal && (
        <ExitArea>
          <Button
            variant="secondary"
            icon="lock-outline"
            label={t("returnToChild", { name: child?.nickname })}
            onPress={closeParentArea}
          />
        </ExitArea>
      )}
      <BottomNavigation.Bar
        navigationState={state}
        safeAreaInsets={insets}
        compact
        keyboardHidesNavigationBar={false}
        labelMaxFontSizeMultiplier={1.3}
        style={{ backgroundColor: colors.surfaceVariant }}
        activeIndicatorStyle={{ backgroundColor: colors.primaryContainer }}
        getLabelText={({ route }) => t(`tabs.${route.name as TabName}`)}
        getAccessibilityLabel={({ route }) => t(`tabs.${route.name as TabName}`)}
        getBadge={({ route }) => descriptors[route.key]?.options.tabBarBadge !== undefined}
        renderIcon={({ route, color }) => (
          <Icon name={TAB_ICONS[route.name as TabName]} color={color} />
        )}
        onTabPress={({ route }) => handleTabPress(route)}
      />
    </Container>
  );
}
