import { screen } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { FamilyScreen } from "../../src/features/family";
import { DevicesScreen } from "../../src/features/pairing";
import { ProtectionScreen } from "../../src/features/protection";
import { setWindowSize } from "../components/renderThemed";
import { openPhoneDashboard, openPhoneRemote } from "../features/child-overview/overviewScreens";
import { HOUSEHOLD_PATH, NO_MEMBERSHIP } from "../features/family/familyStub";
import { renderMembership, startPhone, TRIAL_TITLE } from "../features/membership/membershipStub";
import { renderScheduleScreen } from "../features/schedule/renderScheduleScreen";
import { openSettings } from "../features/settings/settingsScreens";
import { buildMembership, CHILD_ID, PARENT } from "../support/builders";
import { renderOnDevice } from "../support/renderOnDevice";
import { flushUpdates } from "../support/setupActions";
import { startChildTablet, startParentPhone } from "../support/TestDevice";
import { findCommonAncestor, isScrollable, listClippedTexts, listPinnedTexts } from "./textLayout";

const FAMILY = {
  members: [{ id: "owner", userId: PARENT.id, email: PARENT.email, role: "owner" }],
  invites: [
    { id: "jo", email: "jo@example.com", status: "pending", expiresAt: "2027-03-08T12:00:00.000Z" },
  ],
  maxMemberCount: 4,
};

async function openFamily(): Promise<void> {
  const device = await startParentPhone();
  device.server.handle(`GET ${HOUSEHOLD_PATH}/family`, () => FAMILY);
  await renderOnDevice(
    device,
    <FamilyScreen
      actions={[]}
      onAddChild={jest.fn()}
      onCreateHousehold={jest.fn()}
      onEditChild={jest.fn()}
      onRemoveMember={jest.fn()}
      onOpenMembership={jest.fn()}
    />,
  );
  await flushUpdates();
}

async function openOnTablet(element: ReactNode): Promise<void> {
  await renderOnDevice(await startChildTablet(), element);
  await flushUpdates();
}

beforeEach(() => setWindowSize(360, 640, 2));

it.each([
  { title: "Mia’s day", content: "Playing", openScreen: () => openPhoneDashboard() },
  { title: "Remote", content: /Start break/, openScreen: () => openPhoneRemote() },
  { title: "Family", content: "jo@example.com", openScreen: openFamily },
  {
    title: "Mia’s schedule",
    content: "Break rhythm",
    openScreen: async () => renderScheduleScreen(await startChildTablet()),
  },
  {
    title: "Settings",
    content: "Parent PIN",
    openScreen: async () => openSettings(await startChildTablet()),
  },
  {
    title: "Devices",
    content: /this tablet/i,
    openScreen: () =>
      openOnTablet(
        <DevicesScreen
          childId={CHILD_ID}
          onBack={jest.fn()}
          onShowCode={jest.fn()}
          onEnterCode={jest.fn()}
        />,
      ),
  },
  {
    title: "Protection",
    content: "Everything is working",
    openScreen: () => openOnTablet(<ProtectionScreen onBack={jest.fn()} />),
  },
])(
  "pins only the title of $title and clips no text at 200%",
  async ({ title, content, openScreen }) => {
    await openScreen();

    expect(screen.getAllByText(content)[0]).toBeOnTheScreen();
    expect(listPinnedTexts()).toEqual([title]);
    expect(listClippedTexts()).toEqual([]);
  },
);

it.each([
  { name: "offer", membership: NO_MEMBERSHIP, content: /£3.99/ },
  { name: "trial", membership: buildMembership(), content: TRIAL_TITLE },
])(
  "scrolls all of the membership $name and clips no text at 200%",
  async ({ membership, content }) => {
    await renderMembership(await startPhone("trial", { membership }));

    expect(screen.getByText(content)).toBeOnTheScreen();
    expect(listPinnedTexts()).toEqual([]);
    expect(listClippedTexts()).toEqual([]);
  },
);

it.each([
  [1, false],
  [2, true],
])("at a font scale of %d the purchase button has isScrollable %j", async (fontScale, expected) => {
  await setWindowSize(360, 640, fontScale);

  await renderMembership(await startPhone());

  expect(isScrollable(screen.getByRole("button", { name: "Start free trial" }))).toBe(expected);
});

it.each([
  [1, "row"],
  [2, "column"],
] as const)(
  "at a font scale of %d a tablet shows Family's children and parents in a %s",
  async (fontScale, flexDirection) => {
    await setWindowSize(1180, 820, fontScale);

    await openFamily();

    const columns = findCommonAncestor(screen.getByText("Mia"), screen.getByText("jo@example.com"));
    expect(columns).toHaveStyle({ flexDirection });
  },
);
