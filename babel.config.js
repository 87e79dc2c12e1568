module.exports = {
  presets: ["module:@react-native/babel-preset"],
  // The FormatJS polyfills use static class blocks, which the preset does not transform.
  plugins: ["@babel/plugin-transform-class-static-block", "react-native-worklets/plugin"],
  // Metro does not tree-shake; this plugin imports only the Paper components that are used.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
