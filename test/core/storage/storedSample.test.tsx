import { screen } from "@testing-library/react-native";
import { useAtomValue } from "jotai";
import { Text } from "react-native";

import { themePreferenceAtom } from "../../../src/atoms/preferenceAtoms";
import { useAccountQuery } from "../../../src/atoms/queries/account";
import { useSelectedChild } from "../../../src/atoms/useSelectedChild";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { tabletSettingsAtom } from "../../../src/core/tablet/SettingsStore";
import { lessonHistoryAtom } from "../../../src/features/learning/lessonHistoryAtom";
import { useNextActivity } from "../../../src/features/next-activity";
import { useTabletSteps } from "../../../src/features/onboarding/hooks/useTabletSteps";
import { pendingPairingAtom } from "../../../src/features/pairing";
import { weatherCacheAtom } from "../../../src/features/weather/weatherAtoms";
import { HOUR_MS, PARENT, TEST_PIN } from "../../support/builders";
import { renderOnDevice } from "../../support/renderOnDevice";
import { TestDevice } from "../../support/TestDevice";
// Written by the first release on an offline tablet during a break. Never edit it: add another.
import sample from "./samples/version1.json";

const RECORD_KEY_PATTERN = /^lullwing\.(.+)\.backup$/;

/** An offline device with the sample's storage, not yet started, at the time of the sample. */
function createSampleDevice(): TestDevice {
  const device = new TestDevice({ startTime: "16:36:00" });
  device.clock.advance(48 * HOUR_MS);
  device.clock.reboot();
  const { connectivity, screenTime, storage } = device.dependencies;
  Object.entries(sample).forEach(([key, text]) => storage.items.set(key, text));
  connectivity.setConnected(false);
  screenTime.grantAllPermissions();
  return device;
}

async function startSampleDevice(): Promise<TestDevice> {
  const device = createSampleDevice();
  await device.start();
  return device;
}

/** Reads the records that only screens load. */
function ScreenRecordReader() {
  useAtomValue(lessonHistoryAtom);
  useAtomValue(pendingPairingAtom);
  useAtomValue(themePreferenceAtom);
  useAtomValue(weatherCacheAtom);
  useNextActivity();
  useSelectedChild();
  useTabletSteps();
  return null;
}

function AccountEmail() {
  return <Text>{useAccountQuery().data?.email}</Text>;
}

describe("storage of version 1", () => {
  afterEach(() => jest.restoreAllMocks());

  it("has no record that the app fails to load", async () => {
    const expectedKeys = Object.keys(sample).flatMap(
      (key) => key.match(RECORD_KEY_PATTERN)?.[1] ?? [],
    );
    const device = createSampleDevice();
    const read = jest.spyOn(device.services.records, "read");

    await device.start();
    await renderOnDevice(device, <ScreenRecordReader />);

    const results = await Promise.all(read.mock.results.map(({ value }) => value));
    const loadedKeys = read.mock.calls
      .filter((_call, index) => results[index].value !== null)
      .map(([{ key }]) => key);
    expect(loadedKeys).toEqual(expect.arrayContaining(expectedKeys));
    expect(results.filter(({ isCorrupt }) => isCorrupt)).toEqual([]);
  });

  it("keeps the break and its lock", async () => {
    const device = await startSampleDevice();

    expect(device.read(sessionAtom)?.state).toBe("onBreak");
    expect(device.dependencies.screenTime.getActiveLock()).toBeTruthy();
  });

  it("keeps the PIN", async () => {
    const { services } = await startSampleDevice();

    expect(await services.tablet.pinGuard.verifyPin(TEST_PIN)).toEqual({ outcome: "accepted" });
  });

  it("keeps the schedule that was saved offline", async () => {
    const device = await startSampleDevice();

    expect(device.read(tabletSettingsAtom)?.schedule.playMinutes).toBe(45);
  });

  it("shows the cached account while offline", async () => {
    // The cache expires by the system's date.
    jest.spyOn(Date, "now").mockReturnValue(JSON.parse(sample["lullwing.queryCache"]).timestamp);

    await renderOnDevice(await startSampleDevice(), <AccountEmail />);

    expect(screen.getByText(PARENT.email)).toBeOnTheScreen();
  });

  it("uploads the outbox", async () => {
    const device = await startSampleDevice();

    await device.setOnline(true);

    expect(device.server.listRequests("POST /tablet/report")[0]?.body).toMatchObject({
      entries: expect.arrayContaining([expect.objectContaining({ kind: "breakStart" })]),
      learningEvents: [{ lessonId: "moon-phases" }],
    });
  });
});
