import { runScript } from "./runScript";
import { defineBackendServices, getPreviewEnvironment, prepareBackend } from "./services/backend";
import { dropDatabase } from "./services/database";
import { runServices } from "./services/runServices";
import { getE2eSettings, loadEnvironment } from "./services/settings";

runScript(async () => {
  const settings = getE2eSettings(loadEnvironment());
  await dropDatabase(settings.databaseUrl);
  await prepareBackend(settings);
  // Celery beat is left out: its tasks would run at arbitrary points of a test.
  const { api, worker, inbox } = defineBackendServices(settings, false);
  const preview = {
    name: "preview",
    port: settings.ports.preview,
    command: `vite preview --port ${settings.ports.preview} --logLevel warn`,
    env: getPreviewEnvironment(settings),
  };
  await runServices([api, worker, inbox, preview], "The end-to-end services are ready.");
});
