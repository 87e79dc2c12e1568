module.exports = {
  presets: ["module:@react-native/babel-preset"],
  // The FormatJS polyfills use static class blocks, which the preset does not transform.
  plugins: ["@babel/plugin-transform-class-static-block", "react-native-worklets/plugin"],
};
