import { readFileSync } from "node:fs";
import path from "node:path";

import { codegenConfig } from "../../package.json";
import { IOS_DIRECTORY } from "./ios-files";

const MODULE_DIRECTORY = path.join(IOS_DIRECTORY, "Lullwing/Modules");

/** Returns the instance-method signatures in Objective-C source, with normalised whitespace. */
function listSignatures(source: string): string[] {
  return (source.match(/^- \([^;{]+/gm) ?? []).map((text) => text.replace(/\s+/g, " ").trim());
}

/** Returns the selectors that a Swift source file names with `@objc(selector:)`. */
function listSwiftSelectors(source: string): string[] {
  return source.match(/(?<=@objc\()[\w:]+:(?=\))/g) ?? [];
}

function checkModule(header: string, moduleName: string, className: string): string[] {
  const protocol = header.match(new RegExp(`@protocol Native${moduleName}Spec\\b[^@]+@end`));
  if (!protocol) {
    return [`The generated header has no protocol Native${moduleName}Spec`];
  }

  const file = path.join(MODULE_DIRECTORY, `${className}.mm`);
  const source = readFileSync(file, "utf8");
  const implementedSignatures = listSignatures(source);
  const swiftSource = readFileSync(
    path.join(MODULE_DIRECTORY, `${moduleName}Module.swift`),
    "utf8",
  );
  const createCallPattern = (selector: string): RegExp =>
    new RegExp(`\\[${moduleName}Module[.\\w]* ${selector.replaceAll(":", ":[^:]*?")}\\];`);

  return [
    ...listSignatures(protocol[0])
      .filter((signature) => !implementedSignatures.includes(signature))
      .map((signature) => `${file}: missing method ${signature}`),
    ...listSwiftSelectors(swiftSource)
      .filter((selector) => !createCallPattern(selector).test(source))
      .map((selector) => `${file}: no call to the Swift selector ${selector}`),
  ];
}

/** `codegenDirectory` is the `--outputPath` of `react-native codegen`. */
export function checkModules(codegenDirectory: string): string[] {
  const { name, ios } = codegenConfig;
  const header = readFileSync(
    path.join(codegenDirectory, "build/generated/ios/ReactCodegen", name, `${name}.h`),
    "utf8",
  );
  return Object.entries(ios.modulesProvider).flatMap(([moduleName, className]) =>
    checkModule(header, moduleName, className),
  );
}
