import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { NATIVE_LIBRARIES } from "./nativeLibraries";

type Manifest = { name: string; license?: string; dependencies?: Record<string, string> };
type Source = { name: string; licence: string; fileText: string | null; copyright?: string };

export type LicenceList = {
  packages: { name: string; licence: string; copyright: string; textIndex: number }[];
  /** Each distinct licence text once, without its copyright lines. */
  texts: string[];
};

/** Build tools and types that libraries declare as dependencies, but that no bundle contains. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime$)|babel-|@types\/|@?jest|metro-(?!runtime$)|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|(hermes-compiler|commander|yargs|ws|glob|tinyglobby|semver|react-devtools-core|convert-source-map|csstype)$)/;
const FONTS = [
  { name: "Nunito", licence: "OFL-1.1", fileName: "OFL.txt" },
  { name: "Material Design Icons", licence: "Apache-2.0", fileName: "Apache-2.0.txt" },
];
const LICENCE_FILE_PATTERN = /^licen[cs]e(\.|-mit|$)/i;
const COPYRIGHT_PATTERN = /^\s*(\(c\) \d|©|Copyright (?!\[|\{|and |notice|Holder|Statement))/;

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8"));
}

function resolvePackage(name: string, directory: string): string {
  const candidate = path.join(directory, "node_modules", name);
  if (existsSync(candidate)) {
    return candidate;
  }
  if (path.dirname(directory) === directory) {
    throw new Error(`Package ${name} is not installed`);
  }
  return resolvePackage(name, path.dirname(directory));
}

function collectPackages(directory: string, sources: Map<string, Source>): void {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (sources.has(name) || BUILD_TOOL_PATTERN.test(name)) {
      continue;
    }
    const packageDirectory = resolvePackage(name, directory);
    const { license } = readManifest(packageDirectory);
    if (!license) {
      throw new Error(`Package ${name} has no license field`);
    }
    const fileName = readdirSync(packageDirectory)
      .sort()
      .find((entry) => LICENCE_FILE_PATTERN.test(entry));
    const fileText = fileName ? readFileSync(path.join(packageDirectory, fileName), "utf8") : null;
    sources.set(name, { name, licence: license, fileText });
    collectPackages(packageDirectory, sources);
  }
}

/** Separates the copyright lines, and unwraps the paragraphs so that they reflow on a screen. */
function splitLicenceFile(fileText: string): { copyright: string; text: string } {
  const lines = fileText.split(/\r?\n/);
  const isCopyright = (line: string) => COPYRIGHT_PATTERN.test(line);
  const paragraphs = lines
    .filter((line) => !isCopyright(line))
    .join("\n")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim());
  return {
    copyright: lines
      .filter(isCopyright)
      .map((line) => line.trim())
      .join("\n"),
    text: paragraphs.filter(Boolean).join("\n\n"),
  };
}

/** The fonts, the npm production dependencies of `rootDirectory`, then the native libraries. */
export function buildLicenceList(rootDirectory: string): LicenceList {
  const sources = new Map<string, Source>();
  collectPackages(rootDirectory, sources);
  const libraries = [...sources.values()].sort((left, right) => (left.name < right.name ? -1 : 1));
  const fonts = FONTS.map(({ fileName, ...font }): Source => ({
    ...font,
    fileText: readFileSync(path.join(rootDirectory, "assets/fonts", fileName), "utf8"),
  }));
  const nativeLibraries = NATIVE_LIBRARIES.map(({ name, licence, copyright, notice }): Source => ({
    name,
    licence,
    copyright,
    fileText: notice ?? null,
  }));
  const allSources = [...fonts, ...libraries, ...nativeLibraries];
  const texts: string[] = [];

  /** For a package that ships no licence file: the same licence's text from another package. */
  function getStandardText(licence: string): string {
    const fileText = allSources.find(
      (other) => other.licence === licence && other.fileText,
    )?.fileText;
    return fileText ? splitLicenceFile(fileText).text : `https://spdx.org/licenses/${licence}`;
  }

  const packages = allSources.map(({ name, licence, fileText, ...source }) => {
    const { copyright, text } = splitLicenceFile(fileText ?? getStandardText(licence));
    const textIndex = texts.includes(text) ? texts.indexOf(text) : texts.push(text) - 1;
    return { name, licence, copyright: source.copyright ?? copyright, textIndex };
  });
  return { packages, texts };
}
