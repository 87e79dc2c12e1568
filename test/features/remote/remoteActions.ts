import { screen, userEvent } from "@testing-library/react-native";

import type { CommandAcknowledgement } from "../../../src/core/sync/commandQueue";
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

/** `fireEvent` would await the press handler, whose promise settles only with the result. */
export async function startConnectionTest(): Promise<void> {
  await userEvent.press(screen.getByRole("button", { name: /Test connection/ }));
  await flushUpdates();
}
