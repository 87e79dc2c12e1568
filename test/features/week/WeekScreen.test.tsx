import { screen } from "@testing-library/react-native";

import { findLesson } from "../../../src/core/lessons";
import { parentGateAtom } from "../../../src/core/pin/ParentGate";
import { WeekScreen } from "../../../src/features/week";
import { MAX_WEEKS_AGO } from "../../../src/features/week/logic/weekRange";
import { setWindowSize } from "../../components/renderThemed";
import { buildChild, buildChildSchedule, CHILD_ID } from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { flushUpdates, pressControl } from "../../support/setupActions";
import { startChildTablet, startParentPhone, type TestDevice } from "../../support/TestDevice";
import { buildActivity, buildEntry, buildLearningEvent } from "./activityBuilders";

const GET_ACTIVITY = `GET /children/${CHILD_ID}/activity`;
const GET_DASHBOARD = `GET /children/${CHILD_ID}/dashboard`;
const TOPIC = findLesson("stars")!.topic;

const ACTIVITY = buildActivity({
  entries: [
    buildEntry("screenOn", "02-26T18:25"),
    buildEntry("breakStart", "02-26T18:55"),
    buildEntry("resume", "02-26T19:00"),
    buildEntry("bedtime", "02-26T20:00"),
    buildEntry("resume", "02-27T09:00"),
    buildEntry("screenOff", "02-27T09:30"),
  ],
  learningEvents: [buildLearningEvent("stars", "02-26T18:58")],
});

async function renderWeek(device: TestDevice, activity = ACTIVITY): Promise<void> {
  device.server.handle(GET_ACTIVITY, () => activity);
  await renderOnDevice(device, <WeekScreen child={buildChild()} onBack={jest.fn()} />);
  await flushUpdates();
}

beforeEach(() => setWindowSize(360, 640));

it("labels each day of the chart with its text equivalent", async () => {
  await renderWeek(await startChildTablet());

  const name = "Friday 26 February: 1 h 30 min of play, 1 break, bedtime at 8:00 PM, 1 topic";
  expect(screen.getByRole("radio", { name })).toBeOnTheScreen();
});

it("draws one bar for each day with play, in proportion", async () => {
  await renderWeek(await startChildTablet());

  const bars = screen.getAllByTestId("play-bar");

  expect(bars).toHaveLength(2);
  expect(bars[0]).toHaveStyle({ width: "100.0%" });
  expect(bars[1]).toHaveStyle({ width: "33.3%" });
});

it("makes each day a touch target of 48 points", async () => {
  await renderWeek(await startChildTablet());

  expect(screen.getByLabelText(/^Friday 26 February/)).toHaveStyle({ minHeight: 48 });
});

it("marks the selected day for a screen reader", async () => {
  await renderWeek(await startChildTablet());

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(/^Saturday/);
});

it("leaves only the bars in the chart at 200% text", async () => {
  await setWindowSize(360, 640, 2);

  await renderWeek(await startChildTablet());

  expect(screen.getByLabelText(/^Friday 26 February/)).toHaveTextContent("Fri1 h 30 min");
});

it("opens on the latest day with activity", async () => {
  await renderWeek(await startChildTablet());

  expect(screen.getByRole("heading", { name: "Saturday 27 February" })).toBeOnTheScreen();
});

it("shows the details of a tapped day", async () => {
  await renderWeek(await startChildTablet());

  await pressControl(/^Friday 26 February/, "radio");

  expect(screen.getByLabelText("Play time: 1 h 30 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bedtime: 8:00 PM")).toBeOnTheScreen();
  expect(screen.getByText(TOPIC)).toBeOnTheScreen();
});

it("steps to the earlier day's details", async () => {
  await renderWeek(await startChildTablet());

  await pressControl("Earlier day");

  expect(screen.getByRole("heading", { name: "Friday 26 February" })).toBeOnTheScreen();
});

it("shares a text summary", async () => {
  const device = await startChildTablet();
  await renderWeek(device);

  await pressControl("Share a summary");

  expect(device.dependencies.shareSheet.sharedTexts).toEqual([
    `Mia’s week, 23 Feb – 1 Mar 2027

Play time: 2 h
Average: 1 h a day over 2 days of use
Breaks: 1
Topics: ${TOPIC}

Tuesday 23 February: nothing recorded
Wednesday 24 February: nothing recorded
Thursday 25 February: nothing recorded
Friday 26 February: 1 h 30 min of play, 1 break, bedtime at 8:00 PM, 1 topic
Saturday 27 February: 30 min of play, 0 breaks
Sunday 28 February: nothing recorded
Monday 1 March: nothing recorded

Days and times are in Berlin time.
Recorded by Lullwing on the tablet. This is a record of use, not an assessment or medical advice.`,
  ]);
});

it("keeps the parent gate open while the share sheet covers the app", async () => {
  const device = await startChildTablet();
  const { lifecycle, shareSheet } = device.dependencies;
  shareSheet.shareText = async () => lifecycle.setInForeground(false);
  device.services.parentGate.open();
  await renderWeek(device);

  await pressControl("Share a summary");

  expect(device.read(parentGateAtom).status).toBe("open");
});

it("reports a share sheet that fails", async () => {
  const device = await startChildTablet();
  device.dependencies.shareSheet.shareText = () => Promise.reject(new Error("No activity found"));
  await renderWeek(device);

  await pressControl("Share a summary");

  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
});

it("labels an iPad's play time as elapsed, on screen and in the summary", async () => {
  const device = await startChildTablet({ platform: "ios" });
  await renderWeek(device);

  await pressControl("Share a summary");

  expect(screen.getByLabelText("Elapsed time: 2 h")).toBeOnTheScreen();
  expect(device.dependencies.shareSheet.sharedTexts[0]).toContain("1 h 30 min elapsed");
});

it("requests an earlier week with the tablet's token", async () => {
  const device = await startChildTablet();
  await renderWeek(device);

  await pressControl("Earlier week");

  const { url, token } = device.server.listRequests(GET_ACTIVITY).at(-1)!;
  expect([url.searchParams.get("from"), token]).toEqual([
    "2027-02-15T23:00:00.000Z",
    "device-token",
  ]);
});

it("returns to the current week and goes no later", async () => {
  await renderWeek(await startChildTablet());
  await pressControl("Earlier week");

  await pressControl("Later week");

  expect(screen.getByRole("button", { name: "Later week" })).toBeDisabled();
});

it("goes no earlier than the retention period", async () => {
  await renderWeek(await startChildTablet(), buildActivity());

  for (let weeksAgo = 0; weeksAgo < MAX_WEEKS_AGO; weeksAgo += 1) {
    await pressControl("Earlier week");
  }

  expect(screen.getByRole("button", { name: "Earlier week" })).toBeDisabled();
  expect(screen.getByText(/kept for 90 days/)).toBeOnTheScreen();
});

it("explains an empty week", async () => {
  await renderWeek(await startChildTablet(), buildActivity());

  expect(screen.getByText(/appear here once Mia has used the tablet/)).toBeOnTheScreen();
});

it("marks a week that could not be refreshed", async () => {
  const device = await startChildTablet();
  await renderWeek(device);
  await pressControl("Earlier week");
  await runAndRender(() => device.setOnline(false));

  await pressControl("Later week");

  expect(await screen.findByText(/could not be refreshed/)).toBeOnTheScreen();
});

describe("on a phone", () => {
  it("uses and labels the schedule's time zone", async () => {
    const device = await startParentPhone();
    device.server.handle(GET_DASHBOARD, () => ({
      child: buildChild(),
      schedule: buildChildSchedule({ timeZone: "America/New_York" }),
      session: null,
      commands: [],
    }));

    await renderWeek(device);

    expect(await screen.findByRole("radio", { name: /bedtime at 2:00 PM/ })).toBeOnTheScreen();
    expect(screen.getByText(/Times are shown in New York time/)).toBeOnTheScreen();
  });

  it("offers a retry while offline", async () => {
    const device = await startParentPhone();
    await device.setOnline(false);

    await renderWeek(device);

    expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});
