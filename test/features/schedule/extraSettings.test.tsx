import { screen } from "@testing-library/react-native";

import { CHILD_ID } from "../../support/builders";
import { pressControl } from "../../support/setupActions";
import { startChildTablet } from "../../support/TestDevice";
import { renderScheduleScreen } from "./renderScheduleScreen";

const NINE_YEAR_OLD = { id: CHILD_ID, nickname: "Mia", age: 9 };

describe("What comes next", () => {
  it("saves the cards, and the bedtime steps in the order chosen", async () => {
    const device = await startChildTablet();
    await renderScheduleScreen(device);

    await pressControl(/What comes next/);
    await pressControl("Snack", "checkbox");
    await pressControl("Pyjamas", "checkbox");
    await pressControl("Teeth", "checkbox");
    await pressControl("Save");

    expect(device.server.config.schedule).toMatchObject({
      nextActivityCards: ["snack"],
      bedtimeSteps: ["pyjamas", "teeth"],
    });
  });

  it("refuses a fifth bedtime step", async () => {
    await renderScheduleScreen(
      await startChildTablet({ schedule: { bedtimeSteps: ["bath", "toilet", "teeth", "song"] } }),
    );

    await pressControl(/What comes next/);
    await pressControl("Pyjamas", "checkbox");

    expect(screen.getByRole("alert", { name: /up to 4/ })).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Pyjamas" })).not.toBeChecked();
  });

  it("summarises unsaved choices on the schedule page", async () => {
    await renderScheduleScreen(
      await startChildTablet({
        schedule: { nextActivityCards: ["ball"], bedtimeSteps: ["bath", "teeth", "song"] },
      }),
    );

    await pressControl(/What comes next/);
    await pressControl("1. Bath", "checkbox");
    await pressControl("Back");

    expect(screen.getByText("1 break card · 2 bedtime steps")).toBeOnTheScreen();
  });
});

describe("Comfort", () => {
  it.each([
    ["Still robot", "stillRobotOn"],
    ["Plain scene", "plainSceneOn"],
    ["Hide the numbers", "digitsHidden"],
    ["Slower speech", "slowSpeechOn"],
    ["Quieter look", "quietLookOn"],
  ])("saves %s as %s", async (label, fieldName) => {
    const device = await startChildTablet();
    await renderScheduleScreen(device);

    await pressControl(/Comfort/);
    await pressControl(label, "switch");
    await pressControl("Save");

    expect(device.server.config.schedule).toHaveProperty(fieldName, true);
  });

  it("previews a setting before it is saved", async () => {
    await renderScheduleScreen(await startChildTablet());
    await pressControl(/Comfort/);

    await pressControl("Hide the numbers", "switch");

    expect(screen.getByRole("img", { name: "Preview of Mia’s screen" })).not.toHaveTextContent(
      /18/,
    );
  });

  it("returns the quieter look to its default for age 9", async () => {
    await renderScheduleScreen(
      await startChildTablet({
        schedule: { quietLookOn: false },
        config: { child: NINE_YEAR_OLD },
      }),
    );
    await pressControl(/Comfort/);

    await pressControl("Go by age again");

    expect(screen.getByRole("switch", { name: "Quieter look" })).toBeChecked();
  });
});

it("saves Ask for more time", async () => {
  const device = await startChildTablet();
  await renderScheduleScreen(device);

  await pressControl("Ask for more time", "switch");
  await pressControl("Save");

  expect(device.server.config.schedule.timeRequestsOn).toBe(true);
});
