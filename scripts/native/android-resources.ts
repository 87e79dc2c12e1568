import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { DOMParser, type Element, onWarningStopParsing } from "@xmldom/xmldom";

import { findFiles, KOTLIN_DIRECTORY, SOURCE_SET_DIRECTORY } from "./android-files";

const MANIFEST_FILE = path.join(SOURCE_SET_DIRECTORY, "AndroidManifest.xml");
const RESOURCE_DIRECTORY = path.join(SOURCE_SET_DIRECTORY, "res");
const COMPONENT_TAGS = ["application", "activity", "service", "receiver"];

/** Throws when `file` is not well-formed XML. */
function parseElements(file: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  try {
    const document = parser.parseFromString(readFileSync(file, "utf8"), "text/xml");
    return [...document.getElementsByTagName("*")];
  } catch (cause) {
    throw new Error(`${file}: malformed XML`, { cause });
  }
}

/** Returns the resources that `file` defines, as `type/name`. */
function listDefinitions(file: string): string[] {
  const [directoryType] = path.basename(path.dirname(file)).split("-");
  const elements = parseElements(file);
  if (directoryType === "values") {
    return elements.map((element) => `${element.tagName}/${element.getAttribute("name")}`);
  }
  const ids = readFileSync(file, "utf8").match(/(?<=@\+)id\/\w+/g) ?? [];
  return [`${directoryType}/${path.basename(file, ".xml")}`, ...ids];
}

/** Returns the app's resources that `file` refers to. AppCompat provides those named `abc_*`. */
function listReferences(file: string): string[] {
  const pattern = file.endsWith(".kt") ? /\bR\.(\w+)\.(\w+)/g : /[">]@(\w+)\/(?!abc_)(\w+)/g;
  return [...readFileSync(file, "utf8").matchAll(pattern)].map(
    ([, type, name]) => `${type}/${name}`,
  );
}

export function checkResourceReferences(): string[] {
  const resourceFiles = findFiles(RESOURCE_DIRECTORY, ".xml");
  const definitions = new Set(resourceFiles.flatMap(listDefinitions));
  return [MANIFEST_FILE, ...resourceFiles, ...findFiles(KOTLIN_DIRECTORY, ".kt")].flatMap((file) =>
    listReferences(file)
      .filter((reference) => !definitions.has(reference))
      .map((reference) => `${file}: undefined resource @${reference}`),
  );
}

export function checkManifestClasses(): string[] {
  return parseElements(MANIFEST_FILE)
    .filter((element) => COMPONENT_TAGS.includes(element.tagName))
    .map((element) => element.getAttribute("android:name") ?? "")
    .filter((name) => !existsSync(`${path.join(KOTLIN_DIRECTORY, ...name.split("."))}.kt`))
    .map((name) => `${MANIFEST_FILE}: no source file for class "${name}"`);
}
