// Checks ios/ without Xcode. Usage: tsx scripts/native/ios-check.ts CODEGEN_DIRECTORY
import { checkModules } from "./ios-modules";
import { checkProject } from "./ios-project";
import { checkResourceSyntax, checkSwiftSyntax } from "./ios-syntax";

const [codegenDirectory] = process.argv.slice(2);
if (!codegenDirectory) {
  throw new Error("Expected CODEGEN_DIRECTORY, the --outputPath of react-native codegen");
}

const errors = [
  ...checkModules(codegenDirectory),
  ...checkSwiftSyntax(),
  ...checkResourceSyntax(),
  ...checkProject(),
];

if (errors.length > 0) {
  console.error(errors.join("\n"));
  process.exitCode = 1;
} else {
  console.log("iOS checks passed");
}
