import { readdirSync } from "node:fs";
import path from "node:path";

export const ANDROID_DIRECTORY = path.resolve("android");
export const SOURCE_SET_DIRECTORY = path.join(ANDROID_DIRECTORY, "app/src/main");
export const KOTLIN_DIRECTORY = path.join(SOURCE_SET_DIRECTORY, "java/app/lullwing");

/** Returns the paths of the files under `directory` whose names end with `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(suffix))
    .map((file) => path.join(directory, file));
}
