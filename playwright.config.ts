import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { getE2eSettings, getLocalUrl, loadEnvironment } from "./scripts/services/settings";

const environment = loadEnvironment();
const previewUrl = getLocalUrl(getE2eSettings(environment).ports.preview);

function findChromium(): string {
  // The headless shell comes first because it opens a page in less time.
  const command = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"]
    .map((name) => `command -v ${name}`)
    .join(" || ");
  try {
    return execSync(command, { encoding: "utf8" }).trim();
  } catch {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.");
  }
}

// Without a GPU the robot's endless motion takes most of a core.
const withoutMotion = { contextOptions: { reducedMotion: "reduce" } } as const;

export default defineConfig({
  testDir: "test/e2e",
  testMatch: "*.spec.ts",
  outputDir: "build/playwright",
  globalSetup: "./test/e2e/support/buildPreview.ts",
  // The server has one clock offset, which every test resets.
  workers: 1,
  forbidOnly: Boolean(environment.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl,
    actionTimeout: 15_000,
    locale: "en-GB",
    timezoneId: "Europe/London",
    // Otherwise `vite preview` compresses 5 MB of scripts again for every page.
    extraHTTPHeaders: { "Accept-Encoding": "identity" },
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: environment.CHROMIUM_PATH || findChromium(),
      // Chromium's sandbox cannot start as root.
      chromiumSandbox: process.getuid?.() !== 0,
    },
  },
  projects: [
    { name: "e2e", testIgnore: "screenshots/**", use: withoutMotion },
    { name: "screenshots", testDir: "test/e2e/screenshots", timeout: 600_000, use: withoutMotion },
    { name: "bench", testDir: "bench/preview", timeout: 600_000 },
  ],
  webServer: {
    command: "npm run --silent serve:e2e",
    url: `${previewUrl}/api/dev/clock`,
    reuseExistingServer: !environment.CI,
    timeout: 180_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
  },
});
