import { screen } from "@testing-library/react-native";

import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { buildChildSchedule } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { fillField, pressControl } from "../../support/setupActions";
import { startChildTablet } from "../../support/TestDevice";
import {
  GET_SCHEDULE,
  PUT_SCHEDULE,
  refetchQueries,
  renderScheduleScreen,
  saveOnOtherDevice,
  startPhoneWithSchedule,
} from "./renderScheduleScreen";

describe("on a phone", () => {
  it("saves the schedule and reports it", async () => {
    const device = await startPhoneWithSchedule();
    const { onSaved } = await renderScheduleScreen(device);

    await fillField("Play for", "45");
    await pressControl("Save");

    expect(device.server.config.schedule).toEqual(
      buildChildSchedule({ playMinutes: 45, revision: 2 }),
    );
    expect(onSaved).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole("button", { name: "Discard" })).not.toBeOnTheScreen();
  });

  it("bases a second save on the new revision", async () => {
    const device = await startPhoneWithSchedule();
    await renderScheduleScreen(device);

    await fillField("Play for", "45");
    await pressControl("Save");
    await fillField("Play for", "50");
    await pressControl("Save");

    expect(device.server.config.schedule).toMatchObject({ playMinutes: 50, revision: 3 });
  });

  it("shows a newer schedule while nothing is edited", async () => {
    const device = await startPhoneWithSchedule();
    await renderScheduleScreen(device);

    saveOnOtherDevice(device, { breakMinutes: 10 });
    await refetchQueries(device);

    expect(screen.getByLabelText("Break for")).toHaveDisplayValue("10");
  });

  it("keeps edits through a refetch", async () => {
    const device = await startPhoneWithSchedule();
    await renderScheduleScreen(device);
    await fillField("Play for", "45");

    saveOnOtherDevice(device, { breakMinutes: 10 });
    await refetchQueries(device);

    expect(screen.getByLabelText("Play for")).toHaveDisplayValue("45");
  });

  it("keeps edits after a failed save", async () => {
    const device = await startPhoneWithSchedule();
    const { onSaved } = await renderScheduleScreen(device);
    await fillField("Play for", "45");
    await runAndRender(() => device.setOnline(false));

    await pressControl("Save");

    expect(screen.getByRole("alert", { name: /cannot reach the server/ })).toBeOnTheScreen();
    expect(screen.getByLabelText("Play for")).toHaveDisplayValue("45");
    expect(onSaved).not.toHaveBeenCalled();
  });

  it("offers a retry when the schedule does not load", async () => {
    const device = await startPhoneWithSchedule();
    device.server.refuse(GET_SCHEDULE, 503, "unavailable");
    await renderScheduleScreen(device);
    device.server.handle(GET_SCHEDULE, () => buildChildSchedule());

    await pressControl("Try again");

    expect(await screen.findByLabelText("Play for")).toHaveDisplayValue("30");
  });

  it("marks a schedule that could not be refreshed", async () => {
    const device = await startPhoneWithSchedule();
    await renderScheduleScreen(device);

    device.server.refuse(GET_SCHEDULE, 503, "unavailable");
    await refetchQueries(device);

    expect(await screen.findByText(/last schedule that this phone received/)).toBeOnTheScreen();
  });
});

describe("a revision conflict", () => {
  async function saveOverNewerRevision() {
    const device = await startPhoneWithSchedule();
    const { onSaved } = await renderScheduleScreen(device);
    await fillField("Play for", "45");
    saveOnOtherDevice(device, { breakMinutes: 10 });
    await pressControl("Save");
    return { device, onSaved };
  }

  it("shows the newer values and says so", async () => {
    const { onSaved } = await saveOverNewerRevision();

    expect(
      await screen.findByRole("alert", { name: /changed on another device/ }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Play for")).toHaveDisplayValue("30");
    expect(screen.getByLabelText("Break for")).toHaveDisplayValue("10");
    expect(onSaved).not.toHaveBeenCalled();
  });

  it("can apply the rejected edits to the newer values", async () => {
    const { device } = await saveOverNewerRevision();

    await pressControl("Put my changes back");
    await pressControl("Save");

    expect(device.server.config.schedule).toMatchObject({ playMinutes: 45, breakMinutes: 10 });
  });

  it("can end with the newer values kept", async () => {
    const { device, onSaved } = await saveOverNewerRevision();

    await pressControl("Keep the newer schedule");

    expect(device.server.listRequests(PUT_SCHEDULE)).toHaveLength(1);
    expect(onSaved).toHaveBeenCalledTimes(1);
  });

  it("does not overwrite a newer schedule that arrived during editing", async () => {
    const device = await startPhoneWithSchedule();
    await renderScheduleScreen(device);
    await fillField("Play for", "45");
    saveOnOtherDevice(device, { breakMinutes: 10 });
    await refetchQueries(device);

    await pressControl("Save");

    expect(device.server.listRequests(PUT_SCHEDULE)).toEqual([]);
    expect(screen.getByLabelText("Break for")).toHaveDisplayValue("10");
  });
});

describe("on the tablet", () => {
  it("applies an offline save at once and shows that it is waiting", async () => {
    const device = await startChildTablet();
    await device.setOnline(false);
    await renderScheduleScreen(device);

    await fillField("Play for", "45");
    await pressControl("Save");

    expect(device.read(sessionAtom)?.schedule.playMinutes).toBe(45);
    expect(screen.getByText("Waiting to be sent")).toBeOnTheScreen();
  });

  it("sees no conflict when its own earlier save is uploaded during editing", async () => {
    const device = await startChildTablet();
    await device.setOnline(false);
    await renderScheduleScreen(device);
    await fillField("Play for", "45");
    await pressControl("Save");
    await fillField("Break for", "10");
    await runAndRender(() => device.setOnline(true));

    await pressControl("Save");

    expect(device.server.config.schedule).toMatchObject({ playMinutes: 45, breakMinutes: 10 });
  });

  it("reports a rejected offline save until it is dismissed", async () => {
    const device = await startChildTablet();
    await device.setOnline(false);
    await renderScheduleScreen(device);
    await fillField("Play for", "45");
    await pressControl("Save");
    saveOnOtherDevice(device, { playMinutes: 20 });
    await runAndRender(() => device.setOnline(true));

    await pressControl("Got it");

    expect(screen.getByLabelText("Play for")).toHaveDisplayValue("20");
    expect(screen.queryByText("A change made here was replaced")).not.toBeOnTheScreen();
  });
});
