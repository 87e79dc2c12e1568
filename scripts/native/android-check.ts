// Checks android/ without the SDK. Usage: tsx scripts/native/android-check.ts CODEGEN_DIRECTORY
import { execFileSync } from "node:child_process";
import path from "node:path";

import { ANDROID_DIRECTORY, KOTLIN_DIRECTORY } from "./android-files";
import { checkModules } from "./android-modules";
import { checkManifestClasses, checkResourceReferences } from "./android-resources";

const PLAN_TESTS_JAR = path.resolve("build/plan-tests.jar");

function runTool(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: ANDROID_DIRECTORY, stdio: "inherit" });
}

const [codegenDirectory] = process.argv.slice(2);
if (!codegenDirectory) {
  throw new Error("Expected CODEGEN_DIRECTORY, the --outputPath of react-native codegen");
}

const errors = [
  ...checkModules(codegenDirectory),
  ...checkManifestClasses(),
  ...checkResourceReferences(),
];
if (errors.length > 0) {
  throw new Error(`Android checks failed:\n${errors.join("\n")}`);
}

runTool("ktlint", ["--relative", "app/src/**/*.kt", "plan-tests/*.kt"]);
const planSources = [path.join(KOTLIN_DIRECTORY, "plan"), "plan-tests"];
runTool("kotlinc", [...planSources, "-Werror", "-include-runtime", "-d", PLAN_TESTS_JAR]);
runTool("java", ["-jar", PLAN_TESTS_JAR]);
console.log("Android checks passed");
