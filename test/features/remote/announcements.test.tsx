import { AccessibilityInfo } from "react-native";

import { pressControl } from "../../support/setupActions";
import type { TestDevice } from "../../support/TestDevice";
import { openTab, startPhoneScreens } from "../child-overview/parentScreens";
import { acknowledgeLatest, startConnectionTest } from "./remoteActions";

/** Today stays mounted behind Remote, and must not announce too. */
async function openRemoteTab(): Promise<TestDevice> {
  const device = await startPhoneScreens();
  await openTab("Remote");
  return device;
}

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

it("announces a command's outcome once", async () => {
  const device = await openRemoteTab();
  await pressControl("Add 5 minutes of play");
  announce.mockClear();

  await acknowledgeLatest(device, { status: "applied" });

  expect(announce.mock.calls).toEqual([["5 more minutes: Applied"]]);
});

it("does not repeat earlier results when the tab opens again", async () => {
  const device = await openRemoteTab();
  await startConnectionTest();
  await acknowledgeLatest(device, { status: "applied" });
  await openTab("Today");
  announce.mockClear();

  await openTab("Remote");

  expect(announce).not.toHaveBeenCalled();
});
