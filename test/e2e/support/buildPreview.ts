import { execSync } from "node:child_process";

/** Builds on every run, so that reused services never serve stale app code. */
export default function buildPreview(): void {
  execSync("npx vite build --logLevel error", { stdio: "inherit" });
}
