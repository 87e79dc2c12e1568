const esModulePackages = [
  "(jest-)?react-native(-.*)?",
  "@react-native(-.*)?",
  "@react-navigation",
  "@formatjs",
  "color(-.*)?",
  "crypto-es",
  "jotai",
  "uuid",
];

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-reanimated/jest/resolver",
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/scripts", "<rootDir>/test"],
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  transform: { "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer" },
  transformIgnorePatterns: [
    `node_modules/(?!(${esModulePackages.join("|")})/)`,
    // These builds are already CommonJS.
    "node_modules/.+/lib/commonjs/",
  ],
  // A global is many times slower to read in Jest's sandbox than a local variable.
  sandboxInjectedGlobals: ["Array", "Error", "Math", "Object"],
  // The default leaves one core idle, which halves the speed of a two-core machine.
  maxWorkers: "100%",
  testTimeout: 60_000,
  collectCoverageFrom: ["src/**/*.{ts,tsx}", "!**/*.d.ts"],
  coverageReporters: ["text-summary", "html"],
  coverageThreshold: { global: { lines: 90 } },
};
