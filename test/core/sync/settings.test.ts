import { tabletNoticesAtom } from "../../../src/core/tablet/notices";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { tabletSettingsAtom } from "../../../src/core/tablet/SettingsStore";
import {
  buildBedtimes,
  buildChildSchedule,
  parseTestTime,
  SECOND_MS,
} from "../../support/builders";
import { flushAsyncWork, startChildTablet } from "../../support/TestDevice";

async function saveScheduleOffline() {
  const device = await startChildTablet();
  await device.setOnline(false);
  await device.services.tablet.saveSchedule(
    buildChildSchedule({ bedtimes: buildBedtimes("19:00") }),
  );
  return device;
}

describe("a schedule saved on an offline tablet", () => {
  it("applies at once", async () => {
    const device = await saveScheduleOffline();

    expect(device.read(sessionAtom)?.bedtimeAt).toBe(parseTestTime("19:00:00"));
  });

  it("is uploaded on reconnect, after a restart too", async () => {
    const device = await saveScheduleOffline();
    await device.restart();

    await device.setOnline(true);

    expect(device.server.config.schedule.bedtimes.monday).toBe("19:00");
  });

  it("gives way to a newer revision from the phone", async () => {
    const device = await saveScheduleOffline();
    const schedule = buildChildSchedule({ revision: 2, bedtimes: buildBedtimes("21:00") });
    device.server.updateConfig({ schedule });

    await device.setOnline(true);

    expect(device.read(sessionAtom)?.bedtimeAt).toBe(parseTestTime("21:00:00"));
  });

  it("raises a notice when it is rejected", async () => {
    const device = await saveScheduleOffline();
    device.server.updateConfig({ schedule: buildChildSchedule({ revision: 2 }) });

    await device.setOnline(true);

    expect(device.read(tabletNoticesAtom)).toEqual(["scheduleRejected"]);
  });
});

describe("a schedule saved on the phone", () => {
  const schedule = buildChildSchedule({ revision: 2, playMinutes: 45 });

  it("reaches a tablet that was offline", async () => {
    const device = await startChildTablet();
    await device.setOnline(false);
    device.server.updateConfig({ schedule });

    await device.setOnline(true);

    expect(device.read(tabletSettingsAtom)?.schedule.playMinutes).toBe(45);
  });

  it("reaches the tablet by polling", async () => {
    const device = await startChildTablet();
    device.server.updateConfig({ schedule });

    await device.advance(12 * SECOND_MS);

    expect(device.read(tabletSettingsAtom)?.schedule.playMinutes).toBe(45);
  });

  it("reaches the tablet with a keepalive when its push message was lost", async () => {
    const device = await startChildTablet();
    device.server.updateConfig({ schedule });

    device.dependencies.pushChannel.publish({ type: "keepalive", configVersion: 2 });
    await flushAsyncWork();

    expect(device.read(tabletSettingsAtom)?.schedule.playMinutes).toBe(45);
  });
});
