import { fireEvent, screen } from "@testing-library/react-native";

import { PARENT } from "./builders";
import { runAndRender } from "./renderOnDevice";
import { StubError } from "./StubServer";
import type { TestDevice } from "./TestDevice";

export const SIGN_IN_CODE = "123456";
export const ISSUED_TOKEN = "issued-token";

/** TanStack Query notifies its observers from a zero timeout, which can start further work. */
export async function flushUpdates(): Promise<void> {
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
    await runAndRender(() => new Promise<void>((resolve) => setTimeout(resolve, 0)));
  }
}

export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) {
    await fireEvent.press(await screen.findByRole("button", { name: digit }));
  }
  await flushUpdates();
}

export async function enterNewPin(pin: string): Promise<void> {
  await enterPin(pin);
  await enterPin(pin);
}

export function stubSignIn({ server }: TestDevice): void {
  server.handle("POST /auth/codes", () => undefined);
  server.handle("POST /auth/tokens", ({ body }) => {
    if (body.code !== SIGN_IN_CODE) {
      throw new StubError(400, "codeInvalid");
    }
    return { token: ISSUED_TOKEN, user: { ...PARENT, email: body.email } };
  });
}

export async function submitEmail(email = PARENT.email): Promise<void> {
  await fillField("E-mail address", email);
  await pressControl("Send code");
}

export async function signIn(email?: string): Promise<void> {
  await submitEmail(email);
  await fillField("6-digit code", SIGN_IN_CODE);
}
