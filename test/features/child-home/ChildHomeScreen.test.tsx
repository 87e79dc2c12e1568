import { screen } from "@testing-library/react-native";
import { Profiler } from "react";

import { parentGateAtom } from "../../../src/core/pin/ParentGate";
import { sessionAtom } from "../../../src/core/tablet/SessionStore";
import { ChildHomeScreen } from "../../../src/features/child-home";
import { countAnimatedViews } from "../../components/countAnimatedViews";
import { setWindowSize } from "../../components/renderThemed";
import { buildBedtimes, CHILD_ID } from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { startChildTablet } from "../../support/TestDevice";
import {
  advanceMinutes,
  pressButton,
  runCommand,
  startChildScreens,
} from "../child-shell/childScreens";

const HIDDEN = { includeHiddenElements: true };

it("shows the time until the break, today's learning and the privacy sentence", async () => {
  const device = await startChildScreens();

  await advanceMinutes(device, 12);

  expect(screen.getByRole("timer")).toHaveAccessibleName("18 minutes until your break");
  expect(screen.getByText("Nothing learned yet today")).toBeOnTheScreen();
  expect(screen.getByText(/Your grown-ups can see your breaks/)).toBeOnTheScreen();
});

it("counts seconds in the last minute", async () => {
  const device = await startChildScreens();
  await advanceMinutes(device, 29);

  await runAndRender(() => device.advance(1000));

  expect(screen.getByRole("timer")).toHaveAccessibleName("59 seconds until your break");
});

it("after a heads-up, says on request that the break is near", async () => {
  const device = await startChildScreens();
  await advanceMinutes(device, 26);

  await pressButton("Say it again");

  const texts = device.dependencies.speech.listTexts();
  expect(texts.filter((text) => text === "It’s nearly break time.")).toHaveLength(1);
});

it("counts to bedtime when the break is skipped", async () => {
  await startChildScreens({ startTime: "19:25:00" });

  expect(screen.getByRole("timer")).toHaveAccessibleName("35 minutes until bedtime");
  expect(screen.getByRole("img", { name: "Step 1 of 3: Play" })).toBeOnTheScreen();
});

it.each([
  ["before the last minute", 5, 0],
  ["in the last minute", 29.25, 20],
])("in 20 idle seconds %s, commits at most once a second", async (_period, minutes, maxCount) => {
  const onRender = jest.fn();
  const device = await startChildTablet();
  await renderOnDevice(
    device,
    <Profiler id="home" onRender={onRender}>
      <ChildHomeScreen onStartPractice={jest.fn()} />
    </Profiler>,
  );
  await advanceMinutes(device, minutes);
  onRender.mockClear();

  for (let stepIndex = 0; stepIndex < 40; stepIndex += 1) {
    await runAndRender(() => device.advance(500));
  }

  expect(onRender.mock.calls.length).toBeLessThanOrEqual(maxCount);
});

it("asks for the PIN from the Grown-ups button", async () => {
  const device = await startChildScreens();

  await pressButton("Grown-ups");

  expect(device.read(parentGateAtom)).toEqual({ status: "pinEntry", purpose: "parentArea" });
});

it("hides the practice button while a banner covers the top bar", async () => {
  const device = await startChildScreens();

  await runCommand(device, "addTime", { target: "play" });

  expect(screen.getByText("Break in 35 minutes")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Try it together" })).toBeNull();
});

it.each([
  [1, "row"],
  [2, "column"],
] as const)("at a font scale of %d lays the bottom cards out as a %s", async (scale, flow) => {
  await setWindowSize(1180, 820, scale);

  await startChildScreens();

  const stepStrip = screen.getByRole("img", { name: /Step 1/ });
  expect(stepStrip.parent?.parent).toHaveStyle({ flexDirection: flow });
});

describe("comfort settings", () => {
  it("hides the digits", async () => {
    await startChildScreens({ schedule: { digitsHidden: true } });

    expect(screen.getByRole("timer")).not.toHaveTextContent(/30/);
  });

  it("keeps the robot still", async () => {
    await startChildScreens({ schedule: { stillRobotOn: true } });

    expect(countAnimatedViews(screen.getByRole("img", { name: /Pim/ }))).toBe(0);
  });

  it("draws no landscape in the plain scene", async () => {
    await startChildScreens({ schedule: { plainSceneOn: true } });

    expect(screen.queryByTestId(/^scene-/, HIDDEN)).toBeNull();
  });

  it.each([
    [8, null, "full", "Grown-ups"],
    [9, null, "quiet", "Parents"],
    [9, false, "full", "Grown-ups"],
  ])("at age %d with quietLookOn %j uses the %s look", async (age, quietLookOn, detail, name) => {
    const child = { id: CHILD_ID, nickname: "Mia", age };

    await startChildScreens({ config: { child }, schedule: { quietLookOn } });

    expect(screen.getByTestId(`scene-play-${detail}`, HIDDEN)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });
});

describe("asking for more time", () => {
  const ASK_LABEL = "Ask for 5 more minutes";

  async function startAndAsk() {
    const device = await startChildScreens({ schedule: { timeRequestsOn: true } });
    await pressButton(ASK_LABEL);
    return device;
  }

  it("is off by default", async () => {
    await startChildScreens();

    expect(screen.queryByRole("button", { name: ASK_LABEL })).toBeNull();
  });

  it("is possible once in an interval", async () => {
    await startAndAsk();

    expect(screen.getByText(/I asked a grown-up/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: ASK_LABEL })).toBeNull();
  });

  it.each([
    [true, /^Yes!/, "35 minutes until your break"],
    [false, /^No extra time/, "30 minutes until your break"],
  ])("speaks the answer when isApproved is %j", async (isApproved, expectedText, expectedName) => {
    const device = await startAndAsk();
    const requestId = device.read(sessionAtom)!.timeRequest!.id;

    await runCommand(device, "answerTimeRequest", { requestId, isApproved });

    expect(device.dependencies.speech.listTexts()).toContainEqual(
      expect.stringMatching(expectedText),
    );
    expect(screen.getByRole("timer")).toHaveAccessibleName(expectedName);
  });

  it("answers calmly when no reply comes", async () => {
    const device = await startAndAsk();

    await advanceMinutes(device, 4);

    expect(screen.getByText(/No answer came/)).toBeOnTheScreen();
  });

  it("thanks the child when the break opens without extra time", async () => {
    const device = await startAndAsk();

    await advanceMinutes(device, 30);

    expect(screen.getByText(/Thank you for asking for more time/)).toBeOnTheScreen();
  });
});

describe("a day without breaks", () => {
  it("shows no countdown when the night has no bedtime", async () => {
    const device = await startChildScreens({ schedule: { bedtimes: buildBedtimes(null) } });

    await runCommand(device, "pauseBreaks");

    expect(screen.getByText("No breaks today, Mia.")).toBeOnTheScreen();
    expect(screen.queryByRole("timer")).toBeNull();
  });

  it("counts down from the first bedtime warning", async () => {
    const device = await startChildScreens({ startTime: "19:00:00" });
    await runCommand(device, "pauseBreaks");

    await advanceMinutes(device, 45);

    expect(screen.getByRole("timer")).toHaveAccessibleName("15 minutes until bedtime");
  });
});
