import { screen, userEvent } from "@testing-library/react-native";

import type { CommandAcknowledgement } from "../../../src/core/sync/commandQueue";
import { HOUSEHOLD_ID } from "../../support/builders";
import { runAndRender } from "../../support/renderOnDevice";
import { flushUpdates } from "../../support/setupActions";
import type { TestDevice } from "../../support/TestDevice";
import { publishChange } from "../child-overview/parentScreens";

export async function acknowledgeLatest(
  device: TestDevice,
  outcome: Omit<CommandAcknowledgement, "id">,
) {
  const { commandQueue } = device.server;
  await commandQueue.acknowledge([{ id: commandQueue.commands.at(-1)!.id, ...outcome }]);
  await publishChange(device);
}

/** Sends the outcome on the socket alone, so that the phone does not fetch the dashboard. */
export async function pushLatestAsApplied({ dependencies, server }: TestDevice): Promise<void> {
  const command = server.commandQueue.commands.at(-1)!;
  await runAndRender(() =>
    dependencies.pushChannel.publish({
      type: "changed",
      householdId: HOUSEHOLD_ID,
      childId: command.childId,
      subject: "commands",
      commands: [{ ...command, status: "applied" }],
    }),
  );
  await flushUpdates();
}

/** `fireEvent` would await the press handler, whose promise settles only with the result. */
export async function startConnectionTest(): Promise<void> {
  await userEvent.press(screen.getByRole("button", { name: /Test connection/ }));
  await flushUpdates();
}
