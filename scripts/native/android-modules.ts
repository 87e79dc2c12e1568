import { readFileSync } from "node:fs";
import path from "node:path";

import { codegenConfig } from "../../package.json";
import { findFiles, KOTLIN_DIRECTORY } from "./android-files";

const KOTLIN_TYPES: Record<string, string> = { void: "Unit", boolean: "Boolean", double: "Double" };

function toKotlinType(javaType: string): string {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

/** Returns the abstract methods of a generated Java spec as `name(Type, Type): ReturnType`. */
function listSpecSignatures(source: string): string[] {
  return [...source.matchAll(/public abstract (\w+) (\w+)\(([^)]*)\);/g)].map(
    ([, returnType = "", name, parameters = ""]) => {
      const types = (parameters.match(/\w+(?= \w+(?:,|$))/g) ?? []).map(toKotlinType);
      return `${name}(${types.join(", ")}): ${toKotlinType(returnType)}`;
    },
  );
}

/** Returns the overriding functions of a Kotlin class in the same form. */
function listOverrideSignatures(source: string): string[] {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)(?:: (\w+))?/g)].map(
    ([, name, parameters = "", returnType = "Unit"]) =>
      `${name}(${(parameters.match(/(?<=: )\w+/g) ?? []).join(", ")}): ${returnType}`,
  );
}

function checkModule(codegenDirectory: string, moduleName: string): string[] {
  const specName = `Native${moduleName}Spec`;
  const [specFile] = findFiles(codegenDirectory, `${specName}.java`);
  const [moduleFile] = findFiles(KOTLIN_DIRECTORY, `${moduleName}Module.kt`);
  if (!specFile || !moduleFile) {
    return [`Expected both ${specName}.java and ${moduleName}Module.kt`];
  }

  const source = readFileSync(moduleFile, "utf8");
  const overrideSignatures = listOverrideSignatures(source);
  const errors = listSpecSignatures(readFileSync(specFile, "utf8"))
    .filter((signature) => !overrideSignatures.includes(signature))
    .map((signature) => `${moduleFile}: missing method ${signature}`);

  const qualifiedSpecName = `${codegenConfig.android.javaPackageName}.${specName}`;
  if (!source.includes(`import ${qualifiedSpecName}\n`) || !source.includes(` ${specName}(`)) {
    errors.push(`${moduleFile}: does not extend ${qualifiedSpecName}`);
  }
  const packageFile = path.join(KOTLIN_DIRECTORY, "LullwingPackage.kt");
  if (!readFileSync(packageFile, "utf8").includes(`${specName}.NAME to`)) {
    errors.push(`${packageFile}: does not register ${moduleName}`);
  }
  return errors;
}

/** `codegenDirectory` is the `--outputPath` of `react-native codegen`. */
export function checkModules(codegenDirectory: string): string[] {
  return findFiles(codegenConfig.jsSrcsDir, ".ts").flatMap((file) =>
    checkModule(codegenDirectory, path.basename(file, ".ts").replace(/^Native/, "")),
  );
}
