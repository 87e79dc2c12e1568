import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { RenderErrorBoundary } from "../../src/app/RenderErrorBoundary";
import { parentGateAtom } from "../../src/core/pin/ParentGate";
import { pressButton } from "../features/child-shell/childScreens";
import { renderOnDevice } from "../support/renderOnDevice";
import { startChildTablet } from "../support/TestDevice";

async function renderFailingParentScreen() {
  jest.spyOn(console, "error").mockImplementation();
  const Screen = jest.fn((): React.ReactNode => {
    throw new Error("render failed");
  });
  const device = await startChildTablet();
  device.services.parentGate.open();
  await renderOnDevice(
    device,
    <RenderErrorBoundary>
      <Screen />
    </RenderErrorBoundary>,
  );
  return { device, Screen };
}

describe("a render error", () => {
  it("offers a retry", async () => {
    const { Screen } = await renderFailingParentScreen();
    Screen.mockReturnValue(<Text>Dashboard</Text>);

    await pressButton("Try again");

    expect(screen.getByText("Dashboard")).toBeOnTheScreen();
  });

  it("relocks the parent's screens", async () => {
    const { device } = await renderFailingParentScreen();

    expect(device.read(parentGateAtom).status).toBe("closed");
  });
});
