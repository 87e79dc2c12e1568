import { screen, within } from "@testing-library/react-native";

import { advanceMinutes, startChildScreens } from "../features/child-shell/childScreens";
import { openGate } from "../features/pin/pinGateActions";
import { renderScheduleForm } from "../features/schedule/renderScheduleForm";

/** The names of the controls in tree order, which screen readers and keyboards follow. */
function listControlNames(role: string): string[] {
  return screen
    .getAllByRole(role)
    .map(
      (control) =>
        control.props["aria-label"] ??
        control.props.accessibilityLabel ??
        within(control).getAllByText(/\w/)[0]!.props.children,
    );
}

it("reaches the main action of a break before the other two", async () => {
  await advanceMinutes(await startChildScreens(), 30);

  expect(listControlNames("button")).toEqual([
    "Grown-ups",
    "Say it again",
    "Learn something",
    "Breathe",
    "Ideas",
  ]);
});

it("reaches the PIN keys row by row", async () => {
  await openGate();

  const digits = listControlNames("button").filter((name) => /^\d$/.test(name));

  expect(digits.join("")).toBe("1234567890");
});

it("reaches the schedule's steppers field by field", async () => {
  await renderScheduleForm();

  const stepperNames = listControlNames("button").filter((name) => /crease/.test(name));

  expect(stepperNames.slice(0, 6)).toEqual([
    "Decrease Play for",
    "Increase Play for",
    "Decrease Heads-up",
    "Increase Heads-up",
    "Decrease Break for",
    "Increase Break for",
  ]);
});
