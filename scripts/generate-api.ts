import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { runScript } from "./runScript";
import { ROOT_DIRECTORY } from "./services/settings";

const OPENAPI_PATH = "server/openapi.yaml";
const TYPES_PATH = "src/core/api/schema.d.ts";
const CHECK_DIRECTORY = path.join(ROOT_DIRECTORY, "build/api-check");

function generateFiles(outputDirectory: string): void {
  const openApiPath = path.join(outputDirectory, OPENAPI_PATH);
  mkdirSync(path.dirname(openApiPath), { recursive: true });
  const options = { cwd: ROOT_DIRECTORY, stdio: "inherit" } as const;
  const managePy = ["-C", "server", "run", "python", "manage.py"];
  const spectacular = ["spectacular", "--settings=dev.settings", "--validate", "--fail-on-warn"];
  execFileSync("poetry", [...managePy, ...spectacular, `--file=${openApiPath}`], options);
  execFileSync(
    "openapi-typescript",
    [openApiPath, "-o", path.join(outputDirectory, TYPES_PATH)],
    options,
  );
}

function isFileStale(relativePath: string): boolean {
  const expectedContent = readFileSync(path.join(CHECK_DIRECTORY, relativePath));
  return !expectedContent.equals(readFileSync(path.join(ROOT_DIRECTORY, relativePath)));
}

runScript(async () => {
  if (!process.argv.includes("--check")) {
    generateFiles(ROOT_DIRECTORY);
    return;
  }
  generateFiles(CHECK_DIRECTORY);
  const stalePaths = [OPENAPI_PATH, TYPES_PATH].filter(isFileStale);
  if (stalePaths.length > 0) {
    throw new Error(`Out of date: ${stalePaths.join(", ")}. Run "npm run generate:api".`);
  }
});
