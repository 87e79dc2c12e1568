import type { ReactNode } from "react";

import { useLiveUpdates } from "../../../src/atoms/queries/liveUpdates";
import { useSelectedChild } from "../../../src/atoms/useSelectedChild";
import type { ApiSchemas } from "../../../src/core/api/types";
import { DashboardScreen } from "../../../src/features/dashboard";
import { RemoteScreen } from "../../../src/features/remote";
import { renderOnDevice } from "../../support/renderOnDevice";
import { flushUpdates } from "../../support/setupActions";
import { startChildTablet, type TabletOptions, type TestDevice } from "../../support/TestDevice";
import { type PhoneOptions, preparePhone } from "./parentScreens";

type RenderScreen = (child: ApiSchemas["ChildProfile"]) => ReactNode;

const SHARED_PROPS = { actions: [], onPairTablet: jest.fn(), onOpenMembership: jest.fn() };

function SelectedChildScreen({ renderScreen }: { renderScreen: RenderScreen }) {
  const { child } = useSelectedChild();
  useLiveUpdates();

  return child && renderScreen(child);
}

/** Renders one screen without the navigators. `renderParentScreens` includes them. */
async function renderForChild(device: TestDevice, renderScreen: RenderScreen): Promise<TestDevice> {
  await renderOnDevice(device, <SelectedChildScreen renderScreen={renderScreen} />);
  await flushUpdates();
  return device;
}

export function renderDashboard(device: TestDevice): Promise<TestDevice> {
  return renderForChild(device, (child) => (
    <DashboardScreen
      {...SHARED_PROPS}
      child={child}
      onAddChild={jest.fn()}
      onInvite={jest.fn()}
      onOpenProtection={jest.fn()}
      onOpenRemote={jest.fn()}
      onOpenWeek={jest.fn()}
    />
  ));
}

function renderRemote(device: TestDevice): Promise<TestDevice> {
  return renderForChild(device, ({ id }) => <RemoteScreen {...SHARED_PROPS} childId={id} />);
}

export async function openPhoneDashboard(options?: PhoneOptions): Promise<TestDevice> {
  return renderDashboard(await preparePhone(options));
}

export async function openTabletDashboard(options?: TabletOptions): Promise<TestDevice> {
  return renderDashboard(await startChildTablet(options));
}

export async function openPhoneRemote(options?: PhoneOptions): Promise<TestDevice> {
  return renderRemote(await preparePhone(options));
}

export async function openTabletRemote(options?: TabletOptions): Promise<TestDevice> {
  return renderRemote(await startChildTablet(options));
}
