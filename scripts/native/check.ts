// Checks android/ and ios/ without their SDKs. Needs kotlinc, java and ktlint on PATH.
import { execFileSync } from "node:child_process";
import { rmSync } from "node:fs";

const CODEGEN_DIRECTORY = "build/codegen";

rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
execFileSync(
  "npx",
  ["react-native", "codegen", "--platform", "all", "--outputPath", CODEGEN_DIRECTORY],
  { stdio: ["ignore", "ignore", "inherit"] },
);

for (const script of ["android-check.ts", "ios-check.ts"]) {
  execFileSync("npx", ["tsx", `scripts/native/${script}`, CODEGEN_DIRECTORY], { stdio: "inherit" });
}
