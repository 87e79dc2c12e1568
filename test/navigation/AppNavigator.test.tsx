import { fireEvent, screen } from "@testing-library/react-native";

import { IDLE_TIMEOUT_MS, parentGateAtom } from "../../src/core/pin/ParentGate";
import { renderParentArea, stubAccount } from "../features/family/familyStub";
import { runAndRender } from "../support/renderOnDevice";
import { startChildTablet } from "../support/TestDevice";

it("restarts the idle timeout when a screen reader opens a screen", async () => {
  const tablet = await startChildTablet();
  stubAccount(tablet);
  await renderParentArea(tablet);
  await runAndRender(() => tablet.advance(IDLE_TIMEOUT_MS - 1));

  await fireEvent.press(screen.getByRole("button", { name: "Settings" }));
  await runAndRender(() => tablet.advance(IDLE_TIMEOUT_MS - 1));

  expect(tablet.read(parentGateAtom).status).toBe("open");
});
