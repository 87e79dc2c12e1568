import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useSelectedChild } from "../atoms/useSelectedChild";
import type { AppBarAction } from "../components/AppBar";
import { signedInParentAtom } from "../core/account/ParentAccount";
import { DashboardScreen, NoChildScreen } from "../features/dashboard";
import { FamilyScreen } from "../features/family";
import { RemoteScreen } from "../features/remote";
import { ScheduleScreen, useHasScheduleDraft } from "../features/schedule";
import type { ParentStackRoutes, ParentTabRoutes } from "./parentRoutes";
import { ParentTabBar } from "./ParentTabBar";

type Props = NativeStackScreenProps<ParentStackRoutes, "Tabs">;

const Tabs = createBottomTabNavigator<ParentTabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <ParentTabBar {...props} />;
}

export function ParentTabs({ navigation }: Props) {
  const { t } = useTranslation();
  const { child, household } = useSelectedChild();
  const isSignedIn = useAtomValue(signedInParentAtom) !== null;
  const hasScheduleDraft = useHasScheduleDraft(child?.id ?? "");
  const actions: AppBarAction[] = [
    {
      icon: "cog-outline",
      label: t("actions.settings"),
      onPress: () => navigation.navigate("Settings"),
    },
  ];
  const onAddChild = () => navigation.navigate(household ? "AddChild" : "NewHousehold");
  const onPairTablet = () => navigation.navigate("PairTablet");
  const onOpenMembership = () => navigation.navigate("Membership");

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tabs.Screen name="Today">
        {({ navigation: tabs }) =>
          child ? (
            <DashboardScreen
              child={child}
              actions={actions}
              onAddChild={onAddChild}
              onPairTablet={onPairTablet}
              onOpenMembership={onOpenMembership}
              onOpenProtection={() => navigation.navigate("Protection")}
              onOpenWeek={() => navigation.navigate("Week")}
              onOpenRemote={() => tabs.navigate("Remote")}
              onInvite={() => tabs.navigate("Family")}
            />
          ) : (
            <NoChildScreen actions={actions} onAddChild={onAddChild} />
          )
        }
      </Tabs.Screen>
      {child && (
        <Tabs.Screen name="Remote">
          {() => (
            <RemoteScreen
              childId={child.id}
              actions={actions}
              onPairTablet={onPairTablet}
              onOpenMembership={onOpenMembership}
            />
          )}
        </Tabs.Screen>
      )}
      {child && (
        <Tabs.Screen
          name="Schedule"
          options={{ popToTopOnBlur: true, tabBarBadge: hasScheduleDraft ? "" : undefined }}
        >
          {({ navigation: tabs }) => (
            <ScheduleScreen
              key={child.id}
              child={child}
              actions={actions}
              onSaved={() => tabs.navigate("Today")}
              onOpenMembership={onOpenMembership}
            />
          )}
        </Tabs.Screen>
      )}
      {isSignedIn && (
        <Tabs.Screen name="Family">
          {() => (
            <FamilyScreen
              actions={actions}
              onAddChild={onAddChild}
              onCreateHousehold={() => navigation.navigate("NewHousehold")}
              onEditChild={(childId) => navigation.navigate("EditChild", { childId })}
              onRemoveMember={({ id, email }) =>
                navigation.navigate("RemoveMember", { memberId: id, email })
              }
              onOpenMembership={onOpenMembership}
            />
          )}
        </Tabs.Screen>
      )}
    </Tabs.Navigator>
  );
}
