import path from "node:path";
import { transformAsync } from "@babel/core";
import react from "@vitejs/plugin-react";
import { defineConfig, type Plugin } from "vite";

// The .web.* entries select platform files that third-party libraries ship.
const extensions = [
  ".web.mjs",
  ".web.js",
  ".mjs",
  ".js",
  ".ts",
  ".tsx",
  ".json"
];

const rolldownOptions = {
  // react-native-reanimated publishes JSX in .js files.
  moduleTypes: { ".js": "jsx" as const },
  external: [
    // The icon library requires it only where `globalThis.expo` exists.
    "expo-font",
    // The widget library requires it only on Android.
    /\/NativeAndroidWidget$/
  ]
};

/** Applies the worklets Babel plugin, as Metro does, to modules that can declare worklets. */
function createWorkletsPlugin(): Plugin {
  return {
    name: "worklets",
    enforce: "pre",
    transform: {
      filter: {
        id: {
          include: /\.[jt]sx?$/,
          // Reanimated's own modules need no transform in a browser, and there are hundreds.
          exclude: /\/node_modules\/(\.vite|react-native-reanimated)\//
        },
        code: /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)/
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: filename.endsWith(".ts") ? [] : ["jsx"] },
          presets: ["@babel/preset-typescript"],
          plugins: [
            [
              "react-native-worklets/plugin",
              { omitNativeOnlyData: true, disableSourceMaps: true }
            ]
          ]
        });
        return { code: result?.code ?? source, map: result?.map };
      }
    }
  };
}

export default defineConfig({
  plugins: [createWorkletsPlugin(), react()],
  define: { __DEV__: "true", global: "globalThis", "process.env": "{}" },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
    extensions
  },
  optimizeDeps: {
    // Each locates its .wasm file relative to its own module URL.
    exclude: ["@matrix-org/matrix-sdk-crypto-wasm", "@sqlite.org/sqlite-wasm"],
    rolldownOptions: {
      resolve: { extensions },
      ...rolldownOptions,
      plugins: [createWorkletsPlugin()]
    }
  },
  build: {
    rolldownOptions: {
      ...rolldownOptions,
      input: ["index.html", "widgets.html"].map(page =>
        path.join(import.meta.dirname, page)
      )
    }
  },
  server: { host: "127.0.0.1", strictPort: true }
});
