import { execFileSync } from "node:child_process";
import path from "node:path";

export const IOS_DIRECTORY = path.resolve("ios");

/** Returns the absolute paths of the files in ios/ that git does not ignore, by extension. */
export function listIosFiles(extensions: string[]): string[] {
  return execFileSync("git", ["ls-files", "-z", "--cached", "--others", "--exclude-standard"], {
    cwd: IOS_DIRECTORY,
    encoding: "utf8",
  })
    .split("\0")
    .filter((file) => extensions.includes(path.extname(file)))
    .map((file) => path.join(IOS_DIRECTORY, file));
}
