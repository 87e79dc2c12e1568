import { screen } from "@testing-library/react-native";

import { buildBedtimes, EXPIRED_TRIAL } from "../../support/builders";
import { fillField, pressControl } from "../../support/setupActions";
import { startChildTablet } from "../../support/TestDevice";
import { renderScheduleScreen, startPhoneWithSchedule } from "./renderScheduleScreen";

describe("unsaved edits", () => {
  it("survive an unmount", async () => {
    const device = await startChildTablet();
    const { unmount } = await renderScheduleScreen(device);
    await fillField("Play for", "45");

    await unmount();
    await renderScheduleScreen(device);

    expect(screen.getByLabelText("Play for")).toHaveDisplayValue("45");
  });

  it("stay when the discard question is declined", async () => {
    await renderScheduleScreen(await startChildTablet());
    await fillField("Play for", "45");

    await pressControl("Discard");
    await pressControl("Keep editing");

    expect(screen.getByLabelText("Play for")).toHaveDisplayValue("45");
  });

  it("are discarded after confirmation", async () => {
    await renderScheduleScreen(await startChildTablet());
    await fillField("Play for", "45");

    await pressControl("Discard");
    await pressControl("Discard changes");

    expect(screen.getByLabelText("Play for")).toHaveDisplayValue("30");
  });
});

describe("when a change applies", () => {
  it.each([
    ["Play for", "45", /from the next play time/],
    ["Break for", "10", /from the next break/],
  ])("is explained for %s", async (label, text, message) => {
    await renderScheduleScreen(await startChildTablet());

    await fillField(label, text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it.each([
    ["7", /the change starts tomorrow/],
    ["9", /applies as soon as the tablet has it/],
  ])("is explained for a bedtime moved to %s PM at 19:30", async (hour, message) => {
    const schedule = { bedtimes: buildBedtimes("20:00") };
    await renderScheduleScreen(await startChildTablet({ startTime: "19:30:00", schedule }));

    await pressControl(/^Monday bedtime/);
    await fillField("Hour", hour);
    await pressControl("Set");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe("after a lapse", () => {
  it("leads the owner from learning to the membership", async () => {
    const device = await startPhoneWithSchedule({ membership: EXPIRED_TRIAL });
    const { onOpenMembership } = await renderScheduleScreen(device);

    await pressControl("See membership");

    expect(onOpenMembership).toHaveBeenCalledTimes(1);
  });

  it("shows a co-parent the schedule without controls", async () => {
    await renderScheduleScreen(
      await startPhoneWithSchedule({ membership: EXPIRED_TRIAL, role: "coparent" }),
    );

    expect(await screen.findByText("Changes are locked")).toBeOnTheScreen();
    expect(screen.getByLabelText("Monday bedtime, 8:00 PM")).toBeOnTheScreen();
    expect(screen.queryByRole("button")).not.toBeOnTheScreen();
  });
});
