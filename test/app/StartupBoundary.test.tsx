import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { StartupBoundary } from "../../src/app/StartupBoundary";
import { pressButton } from "../features/child-shell/childScreens";
import { renderOnDevice } from "../support/renderOnDevice";
import { TestDevice } from "../support/TestDevice";

async function renderWithUnreadableStorage() {
  jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(console, "warn").mockImplementation();
  const device = new TestDevice();
  const getItem = jest
    .spyOn(device.dependencies.storage, "getItem")
    .mockRejectedValue(new Error("getItem failed"));
  await renderOnDevice(
    device,
    <StartupBoundary>
      <Text>Welcome</Text>
    </StartupBoundary>,
  );
  return getItem;
}

describe("storage that cannot be read", () => {
  it("shows the start-up error", async () => {
    await renderWithUnreadableStorage();

    expect(await screen.findByText(/could not read its saved data/)).toBeOnTheScreen();
  });

  it("opens the app when a retry succeeds", async () => {
    const getItem = await renderWithUnreadableStorage();
    await screen.findByRole("button", { name: "Try again" });
    getItem.mockRestore();

    await pressButton("Try again");

    expect(screen.getByText("Welcome")).toBeOnTheScreen();
  });
});
