import { screen } from "@testing-library/react-native";

import { CHILD_ID } from "../../support/builders";
import { advanceMinutes, pressButton, startChildScreens } from "./childScreens";

function startAtAgeTen(startTime = "15:00:00") {
  const child = { id: CHILD_ID, nickname: "Noor", age: 10 };
  return startChildScreens({ startTime, config: { child }, schedule: { timeRequestsOn: true } });
}

it.each([
  ["Child Home", "15:00:00", 0],
  ["the wait after a break", "15:00:00", 35],
  ["the morning after bedtime", "19:40:00", 11 * 60],
])("%s does not say grown-up to a ten-year-old", async (_screenName, startTime, minutes) => {
  const device = await startAtAgeTen(startTime);

  await advanceMinutes(device, minutes);

  expect(screen.queryAllByText(/grown-up/i)).toEqual([]);
});

it("tells a ten-year-old that a parent was asked for more time", async () => {
  await startAtAgeTen();

  await pressButton("Ask for 5 more minutes");

  expect(screen.getByText(/I asked a parent/)).toBeOnTheScreen();
});

it("tells a ten-year-old in the practice run that a parent resumes", async () => {
  await startAtAgeTen();
  await pressButton("Try it together");

  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) {
    await pressButton("Next");
  }

  expect(screen.getByText(/^A parent resumes/)).toBeOnTheScreen();
});

it("names parents in a ten-year-old's service notification", async () => {
  const device = await startAtAgeTen();

  expect(device.dependencies.screenTime.plan?.serviceNotification.body).toMatch(/Your parents/);
});
