import { screen } from "@testing-library/react-native";

import { OnboardingScreen } from "../../../src/features/onboarding";
import { setWindowSize } from "../../components/renderThemed";
import { renderOnDevice } from "../../support/renderOnDevice";
import { startNewDevice } from "../../support/TestDevice";

it.each([
  [844, 1, 1],
  [640, 1, 0],
  [844, 2, 0],
])(
  "at a height of %d and a font scale of %d shows %d rows of highlights",
  async (height, fontScale, rowCount) => {
    await setWindowSize(390, height, fontScale);

    await renderOnDevice(
      await startNewDevice(),
      <OnboardingScreen onSignIn={jest.fn()} onPair={jest.fn()} />,
    );

    expect(screen.queryAllByText("A heads-up before each stop")).toHaveLength(rowCount);
    expect(screen.getByText(/not a substitute for care/)).toBeOnTheScreen();
  },
);
