import "../device.css";

import { AppRegistry } from "react-native";

import { App } from "../../../src/app/App";
import { getServices } from "../../../src/core/services/createServices";
import { createDevice } from "./createDevice";

const parameters = new URLSearchParams(location.search);
const device = await createDevice(
  parameters.get("name") === "phone" ? "phone" : "tablet",
  parameters.get("platform") === "ios" ? "ios" : "android",
);

function RootComponent() {
  return <App dependencies={device.dependencies} />;
}

AppRegistry.registerComponent("Lullwing", () => RootComponent);
AppRegistry.runApplication("Lullwing", {
  initialProps: {},
  rootTag: document.getElementById("root") as never,
});

// The app shows its own error screen when the start fails.
await Promise.allSettled([getServices(device.dependencies).start()]);
window.device = device;
