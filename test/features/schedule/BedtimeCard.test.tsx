import { fireEvent, screen, within } from "@testing-library/react-native";

import { setWindowSize } from "../../components/renderThemed";
import { buildBedtimes, buildChildSchedule } from "../../support/builders";
import { fillField, pressControl } from "../../support/setupActions";
import { renderScheduleForm } from "./renderScheduleForm";

it("applies a typed time to the chosen days", async () => {
  const onSubmit = await renderScheduleForm();

  await pressControl("Friday bedtime, 8:00 PM");
  await fillField("Hour", "9");
  await fillField("Minute", "10");
  await pressControl("Saturday", "checkbox");
  await pressControl("Set");
  await pressControl("Start");

  const bedtimes = { ...buildBedtimes("20:00"), friday: "21:10", saturday: "21:10" };
  expect(onSubmit).toHaveBeenCalledWith(buildChildSchedule({ bedtimes }));
});

it("steps every day's time on a 24-hour clock", async () => {
  await renderScheduleForm({ uses24HourClock: true });

  await pressControl("Monday bedtime, 20:00");
  await pressControl("Earlier");
  await pressControl("All days", "checkbox");
  await pressControl("Set");

  expect(screen.getAllByRole("button", { name: /bedtime, 19:45$/ })).toHaveLength(7);
});

it("removes a day's bedtime even while the typed time is invalid", async () => {
  await renderScheduleForm();

  await pressControl(/^Sunday bedtime/);
  await fillField("Hour", "99");
  await pressControl("No bedtime", "radio");
  await pressControl("Set");

  expect(screen.getByRole("button", { name: "Sunday, no bedtime" })).toBeOnTheScreen();
});

it("offers the usual time for a day without a bedtime", async () => {
  await renderScheduleForm({ schedule: { bedtimes: { ...buildBedtimes("19:30"), monday: null } } });

  await pressControl("Monday, no bedtime");
  await pressControl("At a time", "radio");
  await pressControl("Later");
  await pressControl("Set");

  expect(screen.getByRole("button", { name: "Monday bedtime, 7:45 PM" })).toBeOnTheScreen();
});

it("rejects an impossible time", async () => {
  await renderScheduleForm();

  await pressControl(/^Monday bedtime/);
  await fillField("Minute", "75");
  await pressControl("Set");

  expect(screen.getByText("Enter an hour and minutes, like 7:30.")).toBeOnTheScreen();
});

it("rewrites a 24-hour entry for a 12-hour clock on blur", async () => {
  await renderScheduleForm();

  await pressControl(/^Monday bedtime/);
  await fillField("Hour", "21");
  await fireEvent(screen.getByLabelText("Hour"), "blur");

  expect(screen.getByLabelText("Hour")).toHaveDisplayValue("9");
});

it("requires a day", async () => {
  await renderScheduleForm();

  await pressControl(/^Monday bedtime/);
  await pressControl("Monday", "checkbox");
  await pressControl("Set");

  expect(screen.getByText("Choose at least one day.")).toBeOnTheScreen();
});

it.each([
  ["8", /in the morning/],
  ["12", /after midnight/],
])("points out a bedtime of %s AM", async (hour, message) => {
  await renderScheduleForm();

  await pressControl(/^Monday bedtime/);
  await fillField("Hour", hour);
  await pressControl("AM", "radio");

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it("changes nothing on cancel", async () => {
  await renderScheduleForm();

  await pressControl(/^Monday bedtime/);
  await fillField("Hour", "9");
  await pressControl("Cancel");

  expect(screen.getByRole("button", { name: "Monday bedtime, 8:00 PM" })).toBeOnTheScreen();
});

it("labels a time zone other than the device's", async () => {
  await renderScheduleForm({ schedule: { timeZone: "America/New_York" } });

  expect(screen.getByText(/Times are shown in New York time/)).toBeOnTheScreen();
});

it("labels the other time zone in the dialog, which covers the card", async () => {
  await renderScheduleForm({ schedule: { timeZone: "America/New_York" } });

  await pressControl(/^Monday bedtime/);

  const dialog = within(screen.getByTestId("dialog-area"));
  expect(dialog.getByText(/Times are shown in New York time/)).toBeOnTheScreen();
});

it("names the weekday of a time zone that is on another day", async () => {
  await renderScheduleForm({ schedule: { timeZone: "Pacific/Kiritimati" } });

  expect(screen.getByText(/It is 5:00 AM on Tuesday there/)).toBeOnTheScreen();
});

it("does not label another name for the device's time zone", async () => {
  await renderScheduleForm({ schedule: { timeZone: "Europe/Paris" } });

  expect(screen.queryByText(/Paris time/)).toBeNull();
});

it.each([
  [360, 1, "22%"],
  [390, 1, "12%"],
  [390, 2, "22%"],
] as const)(
  "at width %d and font scale %d gives a bedtime tile %s",
  async (width, fontScale, flexBasis) => {
    await setWindowSize(width, 800, fontScale);

    await renderScheduleForm();

    expect(screen.getByRole("button", { name: /^Monday bedtime/ })).toHaveStyle({ flexBasis });
  },
);
