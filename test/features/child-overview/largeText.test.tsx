import { screen } from "@testing-library/react-native";

import { setWindowSize } from "../../components/renderThemed";
import { pressControl } from "../../support/setupActions";
import { openPhoneDashboard, openPhoneRemote } from "./overviewScreens";
import { getCommandList } from "./parentScreens";

beforeEach(() => setWindowSize(360, 640, 2));

it("gives each control tile the full width", async () => {
  await openPhoneRemote();

  expect(screen.getByRole("button", { name: /Start break/ })).toHaveStyle({ flexBasis: "100%" });
});

it("puts a command's status below its title", async () => {
  await openPhoneRemote();

  await pressControl("Add 5 minutes of play");

  const titleColumn = getCommandList().getByText("5 more minutes").parent!;
  expect(titleColumn).toContainElement(getCommandList().getByText("Sent"));
});

it("moves the status text below the countdown", async () => {
  await openPhoneDashboard();

  expect(screen.getByRole("heading", { name: "Playing" }).parent).toHaveStyle({ flexBasis: 300 });
});
