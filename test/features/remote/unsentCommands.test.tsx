import { screen } from "@testing-library/react-native";

import { unsentCommandsAtom } from "../../../src/atoms/unsentCommandsAtom";
import { CHILD_ID } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { pressControl } from "../../support/setupActions";
import { StubError } from "../../support/StubServer";
import { openPhoneRemote } from "../child-overview/overviewScreens";
import { COMMAND_ROUTE, publishChange, restartScreens } from "../child-overview/parentScreens";

it("failure case 18: repeats the id when an unsent command is retried", async () => {
  const device = await openPhoneRemote();
  device.server.refuse(COMMAND_ROUTE, 503, "serviceUnavailable");
  await pressControl("Add 5 minutes of play");

  await pressControl("Send again");

  const [first, second] = device.server.listRequests(COMMAND_ROUTE);
  expect(second?.body).toEqual(first?.body);
});

it("withdraws the alert when a command whose response was lost turns out to be stored", async () => {
  const device = await openPhoneRemote();
  device.server.handle(COMMAND_ROUTE, async ({ body }) => {
    await device.server.commandQueue.create(CHILD_ID, body);
    throw new StubError(502, "serverError");
  });
  await pressControl("Add 5 minutes of play");
  expect(screen.getByText("Not sent: 5 more minutes")).toBeOnTheScreen();

  await publishChange(device);

  expect(screen.queryByText("Not sent: 5 more minutes")).toBeNull();
});

it("discards an unsent command on request", async () => {
  const device = await openPhoneRemote();
  await runAndRender(() => device.setOnline(false));
  await pressControl(/Start break/);

  await pressControl("Discard");

  expect(screen.queryByText(/Not sent/)).toBeNull();
});

it("keeps an unsent command, with its time, through a restart", async () => {
  const device = await openPhoneRemote();
  device.server.refuse(COMMAND_ROUTE, 503, "serviceUnavailable");
  await pressControl("Add 5 minutes of play");

  await restartScreens(device);

  expect(screen.getByText("Not sent: 5 more minutes")).toBeOnTheScreen();
  expect(screen.getByText(/You tried at 4:00 PM/)).toBeOnTheScreen();
});

it("reports a command that was being sent when the app was killed", async () => {
  const device = await openPhoneRemote();
  device.server.handle(COMMAND_ROUTE, () => new Promise(() => undefined));
  await pressControl("Add 5 minutes of play");

  await restartScreens(device);

  expect(screen.getByText(/closed before the server answered/)).toBeOnTheScreen();
});

it("does not report a stored command again after it has left the recent list", async () => {
  const device = await openPhoneRemote();
  device.server.handle(COMMAND_ROUTE, async ({ body }) => {
    await device.server.commandQueue.create(CHILD_ID, body);
    throw new StubError(502, "serverError");
  });
  await pressControl("Add 5 minutes of play");
  await publishChange(device);

  device.server.commandQueue.commands.length = 0;
  await publishChange(device);

  expect(screen.queryByText(/Not sent/)).toBeNull();
});

it("discards unsent commands when the parent signs out", async () => {
  const device = await openPhoneRemote();
  device.server.refuse(COMMAND_ROUTE, 503, "serviceUnavailable");
  await pressControl("Add 5 minutes of play");

  await runAndRender(() => device.services.account.signOut());

  expect(device.read(unsentCommandsAtom)).toEqual([]);
});
