const { sandboxInjectedGlobals } = require("./jest.node.config");

const untranspiledPackages = [
  "react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "@gorhom",
  "@litertjs",
  "@shopify/flash-list",
  "lucide-react-native",
  "standard-navigation"
];

/** Tests that run on React Native's Jest preset: the app and the acceptance checks. */
module.exports = {
  displayName: "screens",
  rootDir: __dirname,
  preset: "@react-native/jest-preset",
  testMatch: [
    "<rootDir>/apps/mobile/**/*.test.{ts,tsx}",
    "<rootDir>/test/**/*.test.tsx"
  ],
  sandboxInjectedGlobals,
  resolver: "<rootDir>/apps/mobile/jest.resolver.js",
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "@shopify/flash-list/jestSetup"
  ],
  setupFilesAfterEnv: ["<rootDir>/apps/mobile/jest.setup.js"],
  transform: {
    // These import eagerly: test modules register Jest hooks, and adapters bind native modules.
    "(/(test|src/platform)/.*|\\.test)\\.tsx?$": [
      "@swc/jest",
      {
        jsc: {
          target: "es2022",
          transform: { react: { runtime: "automatic" } }
        }
      }
    ],
    "\\.(m?js|tsx?)$": "<rootDir>/apps/mobile/jest.transformer.js"
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join("|")})/)`
  ]
};
