import { runScript } from "./runScript";
import { defineBackendServices, getPreviewEnvironment, prepareBackend } from "./services/backend";
import { runServices } from "./services/runServices";
import { getDevSettings, getLocalUrl, HOST, loadEnvironment } from "./services/settings";

runScript(async () => {
  const settings = getDevSettings(loadEnvironment());
  const { ports } = settings;
  await prepareBackend(settings);
  await runServices(
    [
      ...Object.values(defineBackendServices(settings, true)),
      {
        name: "metro",
        port: ports.metro,
        command: `react-native start --host ${HOST} --port ${ports.metro} --no-interactive`,
      },
      {
        name: "preview",
        port: ports.preview,
        command: `vite --port ${ports.preview} --logLevel warn --clearScreen false`,
        env: getPreviewEnvironment(settings),
      },
    ],
    [
      "",
      `  Preview  ${getLocalUrl(ports.preview)}`,
      `  API      ${getLocalUrl(ports.api)}/api/v1`,
      `  Inbox    ${getLocalUrl(ports.inbox)}`,
      "",
      "  Press Ctrl-C to stop.",
      "",
    ].join("\n"),
  );
});
