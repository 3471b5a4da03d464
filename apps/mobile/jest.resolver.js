const resolveReactNative = require("@react-native/jest-preset/jest/resolver");
const resolveReanimated = require("react-native-reanimated/jest/resolver");

// Selects the entry point Metro uses. The worklets Babel plugin does not detect gesture callbacks in the CommonJS build.
const selectMetroEntry = manifest => ({
  ...manifest,
  main: manifest["react-native"] ?? manifest.main
});

// Jest accepts one resolver, so this chains the two official resolvers.
module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    packageFilter: request.startsWith("react-native-gesture-handler")
      ? selectMetroEntry
      : options.packageFilter,
    defaultResolver: (path, reanimatedOptions) =>
      resolveReactNative(path, {
        ...reanimatedOptions,
        defaultResolver: options.defaultResolver
      })
  });
