const PRESET = "module:@react-native/babel-preset";

module.exports = {
  presets: [PRESET],
  // The FormatJS polyfills use static class blocks, which the preset does not transform.
  plugins: ["@babel/plugin-transform-class-static-block", "react-native-worklets/plugin"],
  // Metro does not tree-shake; this plugin imports only the Paper components that are used.
  env: { production: { plugins: ["react-native-paper/babel"] } },
  overrides: [
    {
      // Like Metro's inline requires, this makes Jest load only the library modules that are used.
      test: (filePath) => filePath?.includes("node_modules"),
      env: { test: { presets: [[PRESET, { lazyImportExportTransform: () => true }]] } },
    },
  ],
};
