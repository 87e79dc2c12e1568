import { screen } from "@testing-library/react-native";

import { ApiError } from "../../../src/core/api/ApiError";
import { buildChildSchedule } from "../../support/builders";
import { fillField, pressControl } from "../../support/setupActions";
import { renderScheduleForm } from "./renderScheduleForm";

describe("the break rhythm", () => {
  it("describes the values as they change", async () => {
    await renderScheduleForm();

    await pressControl("Increase Play for");

    expect(
      screen.getByText("Heads-up at 30 min, last warning at 34, break at 35."),
    ).toBeOnTheScreen();
  });

  it("accepts Arabic-Indic digits", async () => {
    const onSubmit = await renderScheduleForm();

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
    const onSubmit = await renderScheduleForm();

    await fillField(label, text);
    await pressControl("Start");

    expect(screen.getByRole("alert", { name: message })).toBeOnTheScreen();
    expect(screen.getByText(`Nothing was saved. Please check “${label}”.`)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it("rejects a heads-up as long as the play time", async () => {
    const onSubmit = await renderScheduleForm({ schedule: { headsUpMinutes: 10 } });

    await fillField("Play for", "10");
    await pressControl("Start");

    expect(screen.getByText("The heads-up must be shorter than the play time.")).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });
});

describe("learning", () => {
  it("rejects activity types that do not suit the age", async () => {
    const onSubmit = await renderScheduleForm({
      age: 4,
      schedule: { activityTypes: ["wordsearch", "quiz"] },
    });

    await pressControl("Quiz", "checkbox");
    await pressControl("Start");

    expect(screen.getByText(/None of the chosen activities suits age 4/)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it("requires an activity type", async () => {
    await renderScheduleForm({ schedule: { activityTypes: ["quiz"] } });

    await pressControl("Quiz", "checkbox");

    expect(screen.getByText(/Choose at least one activity/)).toBeOnTheScreen();
  });

  it("needs no activity type while learning is off", async () => {
    const onSubmit = await renderScheduleForm({ schedule: { activityTypes: [] } });

    await pressControl("Learning during breaks", "switch");
    await pressControl("Start");

    expect(onSubmit).toHaveBeenCalledWith(
      buildChildSchedule({ activityTypes: [], learningOn: false }),
    );
  });
});

describe("a rejected submission", () => {
  it("shows the server's field error beside its field", async () => {
    const onSubmit = await renderScheduleForm();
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
    const onSubmit = await renderScheduleForm();
    onSubmit.mockRejectedValue(new ApiError("networkError", "offline"));

    await fillField("Play for", "45");
    await pressControl("Start");

    expect(screen.getByRole("alert", { name: /cannot reach the server/ })).toBeOnTheScreen();
    expect(screen.getByLabelText("Play for")).toHaveDisplayValue("45");
  });
});

it("saves the robot's voice as off", async () => {
  const onSubmit = await renderScheduleForm();

  await pressControl(/Pim speaks aloud/, "switch");
  await pressControl("Start");

  expect(onSubmit).toHaveBeenCalledWith(buildChildSchedule({ voiceOn: false }));
});
