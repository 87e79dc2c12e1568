import { AppRegistry } from "react-native";

import { name as appName } from "../../app.json";
import { getServices } from "../core/services/createServices";
import type { AppDependencies } from "../core/services/types";
import { App } from "./App";

/** The name under which Android's service starts the background task. */
const BACKGROUND_TASK_NAME = "SessionSync";

export function registerApp(dependencies: AppDependencies): void {
  function RootComponent() {
    return <App dependencies={dependencies} />;
  }

  async function runBackgroundTask(): Promise<void> {
    const services = getServices(dependencies);
    await services.start();
    await services.tablet.runDueWork();
  }

  AppRegistry.registerComponent(appName, () => RootComponent);
  AppRegistry.registerHeadlessTask(BACKGROUND_TASK_NAME, () => runBackgroundTask);
}
