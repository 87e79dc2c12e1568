import {
  activeWarningAtom,
  isReturnPromptVisibleAtom,
} from "../../../src/core/tablet/ChildPrompts";
import { recentEventsAtom } from "../../../src/core/tablet/EventLog";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { MINUTE_MS, parseTestTime, SECOND_MS } from "../../support/builders";
import { flushAsyncWork, startChildTablet } from "../../support/TestDevice";

describe("the break cycle on a tablet", () => {
  it("shows the heads-up when it is due", async () => {
    const device = await startChildTablet();

    await device.advance(25 * MINUTE_MS);

    expect(device.read(activeWarningAtom)).toMatchObject({ remainingMinutes: 5 });
  });

  it("dismisses a warning after 8 seconds", async () => {
    const device = await startChildTablet();
    await device.advance(25 * MINUTE_MS);

    await device.advance(8 * SECOND_MS);

    expect(device.read(activeWarningAtom)).toBeNull();
  });

  it("leaves a warning to native code while another app is in front", async () => {
    const device = await startChildTablet();
    device.dependencies.lifecycle.setInForeground(false);

    await device.advance(25 * MINUTE_MS);

    expect(device.read(activeWarningAtom)).toBeNull();
  });

  it("leaves a warning to native code while another app in split screen has the focus", async () => {
    const device = await startChildTablet();
    device.dependencies.lifecycle.hasWindowFocus = false;

    await device.advance(25 * MINUTE_MS);

    expect(device.read(activeWarningAtom)).toBeNull();
  });

  it("starts the break with the server unreachable", async () => {
    const device = await startChildTablet();
    await device.setOnline(false);

    await device.advance(30 * MINUTE_MS);

    expect(device.read(sessionAtom)?.state).toBe("onBreak");
  });

  it("resumes with the server unreachable", async () => {
    const device = await startChildTablet();
    await device.setOnline(false);
    await device.advance(40 * MINUTE_MS);

    await device.services.tablet.runCommand("resume");

    expect(device.read(sessionAtom)).toMatchObject({
      state: "playing",
      stateEndsAt: parseTestTime("17:10:00"),
    });
  });

  it("offers the way back to the game after a break is resumed", async () => {
    const device = await startChildTablet();
    await device.advance(40 * MINUTE_MS);

    await device.services.tablet.runCommand("resume");

    expect(device.read(isReturnPromptVisibleAtom)).toBe(true);
  });

  it("returns to the previous app from the prompt", async () => {
    const device = await startChildTablet();
    await device.advance(40 * MINUTE_MS);
    await device.services.tablet.runCommand("resume");

    await device.services.tablet.returnToGame();

    expect(device.dependencies.screenTime.returnCount).toBe(1);
  });

  it("does not show a change that could not be saved", async () => {
    const device = await startChildTablet();
    device.dependencies.storage.writeError = new Error("disk full");

    await expect(
      device.services.tablet.runCommand("addTime", { target: "play" }),
    ).rejects.toThrow();

    expect(device.read(sessionAtom)?.stateEndsAt).toBe(parseTestTime("16:30:00"));
  });

  it("logs each step for the parent's timeline", async () => {
    const device = await startChildTablet();

    await device.advance(35 * MINUTE_MS);

    const kinds = device.read(recentEventsAtom).entries.map(({ kind }) => kind);
    expect(kinds).toEqual(["screenOn", "warning", "warning", "breakStart", "breakEnd"]);
  });

  it("wakes into a full interval after sleeping all afternoon", async () => {
    const device = await startChildTablet({ startTime: "13:00:00" });
    await device.advance(5 * MINUTE_MS);
    device.dependencies.screenTime.setScreenOn(false);
    await device.advance(235 * MINUTE_MS);

    device.dependencies.screenTime.setScreenOn(true);
    await flushAsyncWork();

    expect(device.read(sessionAtom)).toMatchObject({
      state: "playing",
      stateEndsAt: parseTestTime("17:30:00"),
    });
  });

  it("keeps counting a break while the tablet sleeps", async () => {
    const device = await startChildTablet();
    await device.advance(31 * MINUTE_MS);
    device.dependencies.screenTime.setScreenOn(false);
    await device.advance(5 * MINUTE_MS);

    device.dependencies.screenTime.setScreenOn(true);
    await flushAsyncWork();

    expect(device.read(sessionAtom)?.state).toBe("breakOver");
  });

  it("resumes play time when the screen is on but its event was lost", async () => {
    const device = await startChildTablet();
    device.dependencies.screenTime.setScreenOn(false);
    await flushAsyncWork();
    device.dependencies.screenTime.isScreenOn = true;

    await device.restart();

    expect(device.read(sessionAtom)?.isScreenOn).toBe(true);
  });
});
