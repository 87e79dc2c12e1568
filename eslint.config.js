const { readdirSync } = require("node:fs");

const reactNativeConfig = require("@react-native/eslint-config/flat");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

const restrictedPackageImports = [
  {
    name: "react-native",
    importNames: ["StyleSheet"],
    message: "Use styled-components/native with the shared theme.",
  },
  { name: "styled-components", message: "Import styled-components/native." },
  { name: "date-fns", message: "Import by subpath; the root import adds 580 kB to the bundle." },
  { name: "react-dom", message: "src/ must not depend on the DOM." },
  { name: "react-native-web", message: "src/ must not depend on the DOM." },
];
const domGlobals = [
  "window",
  "document",
  "localStorage",
  "sessionStorage",
  "navigator",
  "location",
];
const clockMessage = "Read the time from the injected Clock.";

/** Maps each directory of src/ to the sibling directories that it must not import. */
const forbiddenLayers = {
  features: ["app", "navigation"],
  components: ["app", "navigation", "features"],
  atoms: ["app", "navigation", "features", "components"],
  core: ["app", "navigation", "features", "components", "atoms"],
  models: ["app", "navigation", "features", "components", "atoms", "core"],
};

function restrictImports(files, patterns) {
  const toolingPattern = {
    regex: "^(\\.\\./)+(dev|test|scripts|bench)/",
    message: "src/ must not import development or test code.",
  };
  return {
    files: [files],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { paths: restrictedPackageImports, patterns: [toolingPattern, ...patterns] },
      ],
    },
  };
}

function createLayerPattern(layer) {
  return {
    regex: `^(\\.\\./)+(${forbiddenLayers[layer].join("|")})(/|$)`,
    allowTypeImports: true,
    message: "Imports point from app and navigation to features, components, atoms, core, models.",
  };
}

const featureNames = readdirSync(`${__dirname}/src`, { recursive: true })
  .map((path) => /^features[\\/]([\w-]+)$/.exec(path)?.[1])
  .filter(Boolean);
const featureInternalsPattern = {
  regex: `^(\\.\\./)+(features/)?(${featureNames.join("|")})/`,
  message: "Import another feature through its index.ts.",
};

module.exports = [
  { ignores: ["android/", "build/", "coverage/", "ios/", "server/", "src/core/api/schema.d.ts"] },
  ...reactNativeConfig,
  {
    plugins: { "simple-import-sort": simpleImportSort },
    rules: {
      "@typescript-eslint/no-shadow": "off",
      "ft-flow/define-flow-type": "off",
      "ft-flow/use-flow-type": "off",
      "no-shadow": "off",
      "no-void": "off",
      "react/no-unstable-nested-components": ["error", { allowAsProps: true }],
      "simple-import-sort/exports": "error",
      "simple-import-sort/imports": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Hand a stand-in in from dev/ instead of branching." },
        ...domGlobals.map((name) => ({ name, message: "src/ must not depend on the DOM." })),
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: clockMessage },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: clockMessage,
        },
      ],
    },
  },
  {
    files: ["src/core/platform/native/nativeClock.ts"],
    rules: { "no-restricted-properties": "off" },
  },
  restrictImports("src/**/*.{ts,tsx}", []),
  ...Object.keys(forbiddenLayers).map((layer) =>
    restrictImports(`src/${layer}/**/*.{ts,tsx}`, [
      createLayerPattern(layer),
      ...(layer === "features" ? [featureInternalsPattern] : []),
    ]),
  ),
];
