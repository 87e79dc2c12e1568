import { screen } from "@testing-library/react-native";

import { CONNECTION_TIMEOUT_MS } from "../../../src/core/overview/connectionCheck";
import { runAndRender } from "../../support/renderOnDevice";
import { openPhoneRemote } from "../child-overview/overviewScreens";
import { publishChange } from "../child-overview/parentScreens";
import { acknowledgeLatest, startConnectionTest } from "./remoteActions";

it("reports connected once the ping is delivered", async () => {
  const device = await openPhoneRemote();
  await startConnectionTest();

  await acknowledgeLatest(device, { status: "delivered" });

  expect(screen.getByRole("button", { name: /Connected, checked 4:00 PM/ })).toBeEnabled();
});

it("keeps not reachable when the phone learns of the delivery too late", async () => {
  const device = await openPhoneRemote();
  await startConnectionTest();
  const { commandQueue } = device.server;
  await commandQueue.acknowledge([{ id: commandQueue.commands[0]!.id, status: "applied" }]);

  await runAndRender(() => device.advance(CONNECTION_TIMEOUT_MS));
  await publishChange(device);

  expect(screen.getByRole("button", { name: /Not reachable/ })).toBeEnabled();
});

it("says so when it is the phone that is offline", async () => {
  const device = await openPhoneRemote();
  await runAndRender(() => device.setOnline(false));

  await startConnectionTest();

  expect(screen.getByRole("button", { name: /Server not reachable/ })).toBeEnabled();
});
