import { AppRegistry } from "react-native";

import { name as appName } from "../../app.json";
import { logError } from "../core/async/logError";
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
  // React Native does not finish a rejected task, which would hold the wake lock until its timeout.
  AppRegistry.registerHeadlessTask(
    BACKGROUND_TASK_NAME,
    () => () => runBackgroundTask().catch(logError),
  );
}
