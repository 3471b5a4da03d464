// SWC is many times faster than Babel, so Babel compiles only the modules that need it.
// Both load an imported module on its first use, as Metro's inline requires do.
const swcJest = require("@swc/jest");
const babelJest = require("babel-jest");

// `jest.spyOn` cannot replace the read-only exports that SWC emits.
const SPIED_MODULE = /[\\/](AppRegistryImpl|TurboModuleRegistry)\.js$/;
const FLOW_PACKAGE = /node_modules[\\/]@?react-native[\\/]/;
// Their own worklets need no transform without a UI thread, and there are hundreds.
const WORKLET_RUNTIME_PACKAGE =
  /node_modules[\\/]react-native-(reanimated|worklets)[\\/]/;
const WORKLET_SOURCE =
  /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)/;

function createSwcTransformer(parser) {
  return swcJest.createTransformer({
    jsc: {
      target: "es2022",
      parser,
      transform: {
        react: { runtime: "automatic" },
        // In Flow, a class field without an initializer is only a type.
        useDefineForClassFields: parser.syntax !== "flow"
      }
    },
    module: { lazy: { patterns: [".*"] } }
  });
}

const typeScriptTransformer = createSwcTransformer({
  syntax: "typescript",
  tsx: true
});
const flowTransformer = createSwcTransformer({
  syntax: "flow",
  all: true,
  components: true,
  enums: true,
  jsx: true,
  patternMatching: true
});
const babelTransformer = babelJest.createTransformer({
  configFile: require.resolve("./babel.config.js"),
  presets: [
    [
      "module:@react-native/babel-preset",
      { lazyImportExportTransform: () => true }
    ]
  ]
});

function selectTransformer(source, filePath) {
  if (SPIED_MODULE.test(filePath)) return babelTransformer;
  if (FLOW_PACKAGE.test(filePath)) return flowTransformer;
  if (WORKLET_SOURCE.test(source) && !WORKLET_RUNTIME_PACKAGE.test(filePath))
    return babelTransformer;
  return typeScriptTransformer;
}

module.exports = {
  getCacheKey: (source, filePath, options) =>
    selectTransformer(source, filePath).getCacheKey(source, filePath, options),
  process: (source, filePath, options) =>
    selectTransformer(source, filePath).process(source, filePath, options)
};
