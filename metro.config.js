const path = require("node:path");

const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

// Metro's progress reporter calls this method, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const ignoredDirectories = ["build", "coverage", "server"];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, "\\$&")}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ignoredDirectories.map(createDirectoryPattern) },
});
