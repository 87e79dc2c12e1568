import { screen } from "@testing-library/react-native";

import { buildHousehold, EXPIRED_TRIAL, MINUTE_MS } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { openPhoneDashboard, openTabletDashboard } from "../child-overview/overviewScreens";

it("explains that a lapsed membership has paused it", async () => {
  await openPhoneDashboard({ households: [buildHousehold({ membership: EXPIRED_TRIAL })] });

  expect(screen.getByText(/Learning in breaks needs a membership/)).toBeOnTheScreen();
});

it("explains that it is turned off", async () => {
  await openTabletDashboard({ schedule: { learningOn: false } });

  expect(screen.getByText(/turned off in the schedule/)).toBeOnTheScreen();
});

it("drops yesterday's learning at midnight", async () => {
  const device = await openTabletDashboard({ startTime: "23:50:00" });
  await runAndRender(() => device.services.tablet.recordLearningEvent("sea-turtles", true));
  expect(screen.getByRole("button", { name: /see what was learned/ })).toBeOnTheScreen();

  await runAndRender(() => device.advance(11 * MINUTE_MS));

  expect(screen.getByText("Nothing learned yet today")).toBeOnTheScreen();
});
