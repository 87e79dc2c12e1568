import { screen } from "@testing-library/react-native";

import { PairingCodeScreen, PairTabletScreen } from "../../src/features/pairing";
import { SignInScreen } from "../../src/features/sign-in";
import { setWindowSize } from "../components/renderThemed";
import { enterWrongPins, openGate } from "../features/pin/pinGateActions";
import { stubPairingCodes } from "../support/pairingStub";
import { renderOnDevice } from "../support/renderOnDevice";
import { flushUpdates, stubSignIn, submitEmail } from "../support/setupActions";
import { startNewDevice, startParentPhone } from "../support/TestDevice";
import { isScrollable, listClippedTexts } from "./textLayout";

async function openPairingCode(): Promise<void> {
  const device = await startNewDevice();
  stubPairingCodes(device);
  await renderOnDevice(device, <PairingCodeScreen onBack={jest.fn()} onPaired={jest.fn()} />);
  await flushUpdates();
}

beforeEach(() => setWindowSize(360, 640, 2));

describe("the PIN pad at 200% text", () => {
  it("fits each digit in its key and clips no error", async () => {
    await openGate();

    await enterWrongPins(1);

    expect(screen.getByRole("alert")).toBeOnTheScreen();
    expect(listClippedTexts()).toEqual([]);
  });

  it.each([
    [360, 640],
    [640, 360],
  ])("scrolls to its last row and to the reset at %i x %i", async (width, height) => {
    await setWindowSize(width, height, 2);

    await openGate();

    expect(isScrollable(screen.getByRole("button", { name: "0" }))).toBe(true);
    expect(isScrollable(screen.getByRole("button", { name: "Forgot the PIN?" }))).toBe(true);
  });

  it("scrolls the lockout and clips no text", async () => {
    await openGate();

    await enterWrongPins(5);

    expect(isScrollable(screen.getByRole("timer"))).toBe(true);
    expect(listClippedTexts()).toEqual([]);
  });
});

describe("pairing at 200% text", () => {
  it("keeps the code's characters at the size of their tiles", async () => {
    await openPairingCode();

    expect(screen.getByText("C")).toHaveProp("allowFontScaling", false);
  });

  it("scrolls the tablet's code and clips no text", async () => {
    await openPairingCode();

    expect(isScrollable(screen.getByRole("img", { name: /^Pairing code/ }))).toBe(true);
    expect(listClippedTexts()).toEqual([]);
  });

  it("scrolls the phone's form with its button and clips no text", async () => {
    const device = await startParentPhone();

    await renderOnDevice(device, <PairTabletScreen onBack={jest.fn()} onDone={jest.fn()} />);

    expect(isScrollable(await screen.findByRole("button", { name: /^Pair Mia/ }))).toBe(true);
    expect(listClippedTexts()).toEqual([]);
  });
});

it("scrolls the sign-in code's form and clips no text at 200%", async () => {
  const device = await startNewDevice();
  stubSignIn(device);
  await renderOnDevice(device, <SignInScreen onBack={jest.fn()} />);

  await submitEmail();

  expect(isScrollable(screen.getByLabelText("6-digit code"))).toBe(true);
  expect(listClippedTexts()).toEqual([]);
});
