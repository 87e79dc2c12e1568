import { defineConfig } from "@playwright/test";

/** Playwright is only the runner here: the app's services run in Node, without a browser. */
export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../../build/outages",
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 60_000 },
});
