import { NavigationContainer } from "@react-navigation/native";
import { useAtom, useAtomValue } from "jotai";
import styled, { useTheme } from "styled-components/native";

import { createNavigationTheme } from "../app/theme/appTheme";
import { AppThemeProvider } from "../app/theme/AppThemeProvider";
import { useServices } from "../atoms/serviceAtoms";
import { type DeviceRole, deviceRoleAtom, useSession } from "../atoms/tabletAtoms";
import { parentGateAtom, type ParentGateState } from "../core/pin/ParentGate";
import { hasPinAtom } from "../core/pin/PinGuard";
import { WarningOverlay } from "../features/child-home";
import { InviteAcceptScreen, pendingInviteAtom, useInviteLinks } from "../features/family";
import { PurchaseRecovery } from "../features/membership";
import { PinGate } from "../features/pin";
import { ChildNavigator } from "./ChildNavigator";
import { ParentNavigator } from "./ParentNavigator";
import { SetupNavigator } from "./SetupNavigator";

/** A bright keypad would light up the room at bedtime. */
function ThemedPinGate() {
  const isBedtime = useSession().lock?.kind === "bedtime";
  const { dark } = useTheme();

  return (
    <AppThemeProvider isDark={dark || isBedtime}>
      <PinGate />
    </AppThemeProvider>
  );
}

const AREA_COMPONENTS = {
  setup: SetupNavigator,
  parent: ParentNavigator,
  pinEntry: ThemedPinGate,
  child: ChildNavigator,
};

type Area = keyof typeof AREA_COMPONENTS;

const TABLET_AREAS: Record<ParentGateState["status"], Area> = {
  closed: "child",
  pinEntry: "pinEntry",
  open: "parent",
};

const Container = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

function selectArea(role: DeviceRole, gate: ParentGateState): Area {
  if (role === "childTablet") {
    return TABLET_AREAS[gate.status];
  }
  return role === "parentPhone" ? "parent" : "setup";
}

/** Mounts one area at a time, so that no navigation leads from the child's to the parent's. */
export function AppNavigator() {
  const theme = useTheme();
  const { parentGate } = useServices();
  const role = useAtomValue(deviceRoleAtom);
  const gate = useAtomValue(parentGateAtom);
  const hasPin = useAtomValue(hasPinAtom);
  const area = selectArea(role, gate);
  const AreaComponent = AREA_COMPONENTS[area];
  const [invite, setInvite] = useAtom(pendingInviteAtom);
  const isUnlocked = area === "parent" || (area === "setup" && (!hasPin || gate.status === "open"));
  useInviteLinks();

  function observeTouch(): boolean {
    parentGate.recordInteraction();
    return false;
  }

  return (
    <Container onStartShouldSetResponderCapture={observeTouch}>
      {isUnlocked && invite ? (
        <InviteAcceptScreen
          key={invite.token}
          token={invite.token}
          onClose={() => setInvite(null)}
        />
      ) : (
        <NavigationContainer
          key={area}
          theme={createNavigationTheme(theme)}
          // A screen reader or a keyboard navigates without touch events.
          onStateChange={() => parentGate.recordInteraction()}
        >
          <AreaComponent />
        </NavigationContainer>
      )}
      <PurchaseRecovery />
      {role === "childTablet" && <WarningOverlay />}
    </Container>
  );
}
