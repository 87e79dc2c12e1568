import { existsSync, readdirSync, readFileSync } from "node:fs";

import manifest from "../../package.json";
import { NATIVE_LIBRARIES } from "../../scripts/nativeLibraries";

const REACT_NATIVE_DIRECTORY = "node_modules/react-native";
/** React Native itself, which is listed as an npm package. */
const REACT_NATIVE_PATTERN = /^(com\.facebook\.react:react-|ReactNativeDependencies$)/;

function listMatches(filePath: string, pattern: RegExp): string[] {
  return [...readFileSync(filePath, "utf8").matchAll(pattern)].map((match) => match[1]!);
}

function listGradleCoordinates(): string[] {
  return Object.keys(manifest.dependencies)
    .map((name) => `node_modules/${name}/android/build.gradle`)
    .flatMap((filePath) => [filePath, `${filePath}.kts`])
    .concat("android/app/build.gradle")
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) =>
      listMatches(filePath, /^\s*"?(?:api|implementation)"?[ (]["']([\w.-]+:[\w.-]+)/gm),
    );
}

function listReactNativeCoordinates(): string[] {
  const buildFilePath = `${REACT_NATIVE_DIRECTORY}/ReactAndroid/build.gradle.kts`;
  return listMatches(buildFilePath, /^\s*(?:api|implementation)\(libs\.([\w.]+)\)/gm).flatMap(
    (alias) =>
      listMatches(
        `${REACT_NATIVE_DIRECTORY}/gradle/libs.versions.toml`,
        new RegExp(`^${alias.replaceAll(".", "-")} = \\{ ?module = "(.+?)"`, "gm"),
      ),
  );
}

function listReactNativePods(): string[] {
  return readdirSync(`${REACT_NATIVE_DIRECTORY}/third-party-podspecs`)
    .filter((fileName) => fileName.endsWith(".podspec"))
    .map((fileName) => fileName.replace(".podspec", ""));
}

it.each([
  ["the Gradle dependencies of the app and its packages", listGradleCoordinates],
  ["the Gradle dependencies of React Native", listReactNativeCoordinates],
  ["the third-party pods of React Native", listReactNativePods],
])("covers %s", (_description, listDependencies) => {
  const identifiers = NATIVE_LIBRARIES.flatMap((library) => library.identifiers);
  const dependencies = listDependencies().filter((name) => !REACT_NATIVE_PATTERN.test(name));

  const unlistedDependencies = dependencies.filter(
    (name) => !identifiers.some((identifier) => name.startsWith(identifier)),
  );

  expect(dependencies).not.toEqual([]);
  expect(unlistedDependencies).toEqual([]);
});
