import WebSocket from "ws";

import { AdjustableClock } from "../../../dev/fakes/AdjustableClock";
import { createDevDependencies } from "../../../dev/fakes/createDevDependencies";
import type { PushMessage } from "../../../src/core/platform/types";
import { getServices } from "../../../src/core/services/createServices";
import { MemoryStorage } from "../../fakes/MemoryStorage";

function openSocket(url: string): WebSocket {
  // Node throws an error event that has no listener. The close event follows it.
  return new WebSocket(url).on("error", () => undefined);
}

/** The app's real services, with real requests and a real socket to `apiBaseUrl`. */
export class Device {
  readonly dependencies;
  readonly services;
  readonly receivedMessageTypes: PushMessage["type"][] = [];

  constructor(apiBaseUrl: string) {
    this.dependencies = createDevDependencies({
      apiBaseUrl,
      platform: "android",
      clock: new AdjustableClock("UTC"),
      storage: new MemoryStorage(),
      transport: (request) => fetch(request),
      openSocket,
    });
    this.dependencies.screenTime.grantAllPermissions();
    this.dependencies.pushChannel.onMessage(({ type }) => this.receivedMessageTypes.push(type));
    this.services = getServices(this.dependencies);
  }

  setOnline(isOnline: boolean): void {
    this.dependencies.connectivity.setConnected(isOnline);
  }
}
