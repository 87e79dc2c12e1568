import { screen } from "@testing-library/react-native";

import { StatusDisc } from "../../../src/features/child-shell";
import { renderThemed } from "../../components/renderThemed";

const LABEL = "Time to play";

function renderDisc(size: number) {
  return renderThemed(<StatusDisc size={size} tone="play" icon="play" label={LABEL} />);
}

it.each([
  [104, 0],
  [140, 1],
])("at a size of %d shows %d labels", async (size, expectedCount) => {
  await renderDisc(size);

  expect(screen.queryAllByText(LABEL)).toHaveLength(expectedCount);
});

it("keeps its accessible name when the label does not fit", async () => {
  await renderDisc(104);

  expect(screen.getByRole("img", { name: LABEL })).toBeOnTheScreen();
});
