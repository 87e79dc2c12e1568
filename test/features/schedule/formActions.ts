import { fireEvent, screen } from "@testing-library/react-native";

import { runAndRender } from "../../support/renderOnDevice";

export async function pressControl(
  role: "button" | "checkbox" | "radio" | "switch",
  name: string | RegExp,
): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await runAndRender(() => undefined);
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await runAndRender(() => undefined);
}
