import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, readFile, stat } from "node:fs/promises";
import path from "node:path";

import { findDevelopmentSources } from "./findDevelopmentSources";
import { runScript } from "./runScript";
import { ROOT_DIRECTORY } from "./services/settings";

/** The default release flags of React Native's Gradle plugin and Xcode script. */
const HERMESC_FLAGS = { android: ["-O", "-output-source-map"], ios: ["-O"] };
const HERMESC_PATH = path.join(
  path.dirname(require.resolve("hermes-compiler/package.json")),
  "hermesc",
  process.platform === "darwin" ? "osx-bin" : "linux64-bin",
  "hermesc",
);

type IndexSourceMap = { sections: { map: { sources: string[] } }[] };

async function runCommand(command: string, args: string[]): Promise<void> {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: "inherit" });
  const [exitCode] = await once(child, "exit");
  if (exitCode !== 0) {
    throw new Error(`${command} ${args.join(" ")} exited with code ${exitCode}`);
  }
}

async function buildBundle(platform: string, hermescFlags: string[]): Promise<void> {
  const outputDirectory = path.join(ROOT_DIRECTORY, "build", platform);
  const bundlePath = path.join(outputDirectory, "index.bundle");
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, "index.hbc");
  await mkdir(outputDirectory, { recursive: true });

  // As in the Gradle and Xcode builds, Metro starts from an empty cache and does not minify.
  await runCommand("react-native", [
    "bundle",
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    "--reset-cache",
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const sourceMap: IndexSourceMap = JSON.parse(await readFile(sourceMapPath, "utf8"));
  const sources = sourceMap.sections.flatMap((section) => section.map.sources);
  const developmentSources = findDevelopmentSources(sources, ROOT_DIRECTORY);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(", ")}`);
  }

  await runCommand(HERMESC_PATH, [
    ...hermescFlags,
    "-w",
    "-emit-binary",
    "-out",
    bytecodePath,
    bundlePath,
  ]);
  const sizeMb = (await stat(bytecodePath)).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
}

runScript(async () => {
  const selectedPlatforms = process.argv.slice(2);
  for (const [platform, hermescFlags] of Object.entries(HERMESC_FLAGS)) {
    if (selectedPlatforms.length === 0 || selectedPlatforms.includes(platform)) {
      await buildBundle(platform, hermescFlags);
    }
  }
});
