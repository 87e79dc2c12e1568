import path from "node:path";

const DEVELOPMENT_PATH_PATTERN = /^(bench|dev|scripts|test)\//;

/** Returns the source-map `sources` that must not ship, relative to `rootDirectory`. */
export function findDevelopmentSources(sources: string[], rootDirectory: string): string[] {
  return sources
    .map((source) => path.relative(rootDirectory, path.resolve(rootDirectory, source)))
    .filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
}
