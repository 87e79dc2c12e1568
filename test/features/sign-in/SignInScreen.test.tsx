import { screen } from "@testing-library/react-native";

import { signedInParentAtom } from "../../../src/core/account/ParentAccount";
import { SignInScreen } from "../../../src/features/sign-in";
import { PARENT } from "../../support/builders";
import { renderOnDevice } from "../../support/renderOnDevice";
import {
  fillField,
  pressControl,
  SIGN_IN_CODE,
  signIn,
  stubSignIn,
  submitEmail,
} from "../../support/setupActions";
import { startNewDevice } from "../../support/TestDevice";

async function renderSignIn() {
  const device = await startNewDevice();
  stubSignIn(device);
  await renderOnDevice(device, <SignInScreen onBack={jest.fn()} />);
  return device;
}

test("signs in with an address typed in capitals and with spaces", async () => {
  const device = await renderSignIn();

  await signIn(" Parent@Example.COM ");

  expect(device.read(signedInParentAtom)?.email).toBe(PARENT.email);
});

test("links to the privacy notice before an address is given", async () => {
  const device = await renderSignIn();

  await pressControl("Privacy notice");

  expect(device.dependencies.deepLinks.openedUrls).toEqual(["http://localhost/privacy"]);
});

test.each(["١٢٣٤٥٦", "１２３４５６", " 123 456 ", "123-456"])(
  "failure case 15: accepts the code written as %p",
  async (code) => {
    const device = await renderSignIn();
    await submitEmail();

    await fillField("6-digit code", code);

    expect(device.read(signedInParentAtom)).not.toBeNull();
  },
);

test("sends no code to a malformed address", async () => {
  const device = await renderSignIn();

  await submitEmail("parent@");

  expect(screen.getByRole("alert")).toHaveTextContent(/e-mail address/);
  expect(device.server.listRequests("POST /auth/codes")).toEqual([]);
});

test("offers a retry when the server is unreachable", async () => {
  const device = await renderSignIn();
  await device.setOnline(false);

  await submitEmail();

  expect(screen.getByRole("alert")).toHaveTextContent(/reach the server/);
  expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
});

test("shows an error and stores nothing for a wrong code", async () => {
  const device = await renderSignIn();
  await submitEmail();

  await fillField("6-digit code", "000000");

  expect(screen.getByRole("alert")).toBeOnTheScreen();
  expect(device.read(signedInParentAtom)).toBeNull();
  expect(device.server.listRequests("POST /auth/tokens")).toHaveLength(1);
});

test("submits a code that is pasted over a wrong one", async () => {
  const device = await renderSignIn();
  await submitEmail();
  await fillField("6-digit code", "000000");

  await fillField("6-digit code", SIGN_IN_CODE);

  expect(device.read(signedInParentAtom)).not.toBeNull();
});

test("clears the refused code when a new one is sent", async () => {
  await renderSignIn();
  await submitEmail();
  await fillField("6-digit code", "000000");

  await pressControl("Send a new code");

  expect(screen.getByText(/We sent a new code/)).toBeOnTheScreen();
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("keeps the address for correction", async () => {
  await renderSignIn();
  await submitEmail("parnet@example.com");

  await pressControl("Use a different e-mail");

  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue("parnet@example.com");
});

test("signs in with a code from an earlier attempt without requesting another", async () => {
  const device = await renderSignIn();
  await fillField("E-mail address", " Parent@Example.COM ");

  await pressControl("I already have a code");
  await fillField("6-digit code", SIGN_IN_CODE);

  expect(device.read(signedInParentAtom)?.email).toBe(PARENT.email);
  expect(device.server.listRequests("POST /auth/codes")).toEqual([]);
});

test("needs an address before it takes an earlier code", async () => {
  await renderSignIn();

  await pressControl("I already have a code");

  expect(screen.getByRole("alert")).toHaveTextContent("Please fill this in.");
});
