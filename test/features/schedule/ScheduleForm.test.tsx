import { fireEvent, screen } from "@testing-library/react-native";

import { Page } from "../../../src/components/Page";
import { ApiError } from "../../../src/core/api/ApiError";
import type { ChildSchedule } from "../../../src/core/api/types";
import { ScheduleForm } from "../../../src/features/schedule";
import { setWindowSize } from "../../components/renderThemed";
import { buildBedtimes, buildChildSchedule, CHILD_ID } from "../../support/builders";
import { renderOnDevice } from "../../support/renderOnDevice";
import { fillField, pressControl } from "../../support/setupActions";
import { startNewDevice } from "../../support/TestDevice";

type Options = { schedule?: Partial<ChildSchedule>; age?: number; uses24HourClock?: boolean };

async function renderForm({ schedule, age = 6, uses24HourClock = false }: Options = {}) {
  const device = await startNewDevice();
  Object.assign(device.dependencies, { uses24HourClock });
  const onSubmit = jest.fn();
  await renderOnDevice(
    device,
    <ScheduleForm
      childId={CHILD_ID}
      savedSchedule={buildChildSchedule(schedule)}
      age={age}
      submitLabel="Start"
      onSubmit={onSubmit}
      renderPage={(pageProps) => <Page {...pageProps} />}
    />,
  );
  return onSubmit;
}

describe("the break rhythm", () => {
  it("describes the values as they change", async () => {
    await renderForm();

    await pressControl("Increase Play for");

    expect(
      screen.getByText("Heads-up at 30 min, last warning at 34, break at 35."),
    ).toBeOnTheScreen();
  });

  it("accepts Arabic-Indic digits", async () => {
    const onSubmit = await renderForm();

    await fillField("Play for", " ٤٥ ");
    await pressControl("Start");

    expect(onSubmit).toHaveBeenCalledWith(buildChildSchedule({ playMinutes: 45 }));
  });

  it.each([
    ["Heads-up", "1", "Choose between 2 and 15 minutes."],
    ["Play for", "121", "Choose between 10 and 120 minutes."],
    ["Play for", "4", "Choose between 10 and 120 minutes."],
    ["Break for", "", "Choose between 3 and 30 minutes."],
    ["Break for", "4.5", "Choose between 3 and 30 minutes."],
  ])("rejects %s of %j and names only that field", async (label, text, message) => {
    const onSubmit = await renderForm();

    await fillField(label, text);
    await pressControl("Start");

    expect(screen.getByRole("alert", { name: message })).toBeOnTheScreen();
    expect(screen.getByText(`Nothing was saved. Please check “${label}”.`)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it("rejects a heads-up as long as the play time", async () => {
    const onSubmit = await renderForm({ schedule: { headsUpMinutes: 10 } });

    await fillField("Play for", "10");
    await pressControl("Start");

    expect(screen.getByText("The heads-up must be shorter than the play time.")).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });
});

describe("bedtime", () => {
  it("applies a typed time to the chosen days", async () => {
    const onSubmit = await renderForm();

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
    await renderForm({ uses24HourClock: true });

    await pressControl("Monday bedtime, 20:00");
    await pressControl("Earlier");
    await pressControl("All days", "checkbox");
    await pressControl("Set");

    expect(screen.getAllByRole("button", { name: /bedtime, 19:45$/ })).toHaveLength(7);
  });

  it("removes a day's bedtime even while the typed time is invalid", async () => {
    await renderForm();

    await pressControl(/^Sunday bedtime/);
    await fillField("Hour", "99");
    await pressControl("No bedtime", "radio");
    await pressControl("Set");

    expect(screen.getByRole("button", { name: "Sunday, no bedtime" })).toBeOnTheScreen();
  });

  it("offers the usual time for a day without a bedtime", async () => {
    await renderForm({ schedule: { bedtimes: { ...buildBedtimes("19:30"), monday: null } } });

    await pressControl("Monday, no bedtime");
    await pressControl("At a time", "radio");
    await pressControl("Later");
    await pressControl("Set");

    expect(screen.getByRole("button", { name: "Monday bedtime, 7:45 PM" })).toBeOnTheScreen();
  });

  it("rejects an impossible time", async () => {
    await renderForm();

    await pressControl(/^Monday bedtime/);
    await fillField("Minute", "75");
    await pressControl("Set");

    expect(screen.getByText("Enter an hour and minutes, like 7:30.")).toBeOnTheScreen();
  });

  it("rewrites a 24-hour entry for a 12-hour clock on blur", async () => {
    await renderForm();

    await pressControl(/^Monday bedtime/);
    await fillField("Hour", "21");
    await fireEvent(screen.getByLabelText("Hour"), "blur");

    expect(screen.getByLabelText("Hour")).toHaveDisplayValue("9");
  });

  it("requires a day", async () => {
    await renderForm();

    await pressControl(/^Monday bedtime/);
    await pressControl("Monday", "checkbox");
    await pressControl("Set");

    expect(screen.getByText("Choose at least one day.")).toBeOnTheScreen();
  });

  it.each([
    ["8", /in the morning/],
    ["12", /after midnight/],
  ])("points out a bedtime of %s AM", async (hour, message) => {
    await renderForm();

    await pressControl(/^Monday bedtime/);
    await fillField("Hour", hour);
    await pressControl("AM", "radio");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("changes nothing on cancel", async () => {
    await renderForm();

    await pressControl(/^Monday bedtime/);
    await fillField("Hour", "9");
    await pressControl("Cancel");

    expect(screen.getByRole("button", { name: "Monday bedtime, 8:00 PM" })).toBeOnTheScreen();
  });

  it("labels a time zone other than the device's", async () => {
    await renderForm({ schedule: { timeZone: "America/New_York" } });

    expect(screen.getByText(/Times are in New York time/)).toBeOnTheScreen();
  });
});

describe("learning", () => {
  it("rejects activity types that do not suit the age", async () => {
    const onSubmit = await renderForm({
      age: 4,
      schedule: { activityTypes: ["wordsearch", "quiz"] },
    });

    await pressControl("Quiz", "checkbox");
    await pressControl("Start");

    expect(screen.getByText(/None of the chosen activities suits age 4/)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it("requires an activity type", async () => {
    await renderForm({ schedule: { activityTypes: ["quiz"] } });

    await pressControl("Quiz", "checkbox");

    expect(screen.getByText(/Choose at least one activity/)).toBeOnTheScreen();
  });

  it("needs no activity type while learning is off", async () => {
    const onSubmit = await renderForm({ schedule: { activityTypes: [] } });

    await pressControl("Learning during breaks", "switch");
    await pressControl("Start");

    expect(onSubmit).toHaveBeenCalledWith(
      buildChildSchedule({ activityTypes: [], learningOn: false }),
    );
  });
});

describe("a rejected submission", () => {
  it("shows the server's field error beside its field", async () => {
    const onSubmit = await renderForm();
    onSubmit.mockRejectedValue(
      new ApiError("validationFailed", "invalid", 400, { headsUpMinutes: "notShorterThanPlay" }),
    );

    await pressControl("Start");

    expect(screen.getByLabelText("Heads-up")).toHaveProp(
      "accessibilityHint",
      "The heads-up must be shorter than the play time.",
    );
  });

  it("shows any other error and keeps the values", async () => {
    const onSubmit = await renderForm();
    onSubmit.mockRejectedValue(new ApiError("networkError", "offline"));

    await fillField("Play for", "45");
    await pressControl("Start");

    expect(screen.getByRole("alert", { name: /cannot reach the server/ })).toBeOnTheScreen();
    expect(screen.getByLabelText("Play for")).toHaveDisplayValue("45");
  });
});

it.each([
  [360, 1, "22%"],
  [390, 1, "12%"],
  [390, 2, "22%"],
] as const)(
  "at width %d and font scale %d gives a bedtime tile %s",
  async (width, fontScale, flexBasis) => {
    await setWindowSize(width, 800, fontScale);

    await renderForm();

    expect(screen.getByRole("button", { name: /^Monday bedtime/ })).toHaveStyle({ flexBasis });
  },
);
