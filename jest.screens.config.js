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
  resolver: "<rootDir>/apps/mobile/jest.resolver.js",
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "@shopify/flash-list/jestSetup"
  ],
  setupFilesAfterEnv: ["<rootDir>/apps/mobile/jest.setup.js"],
  transform: {
    "\\.(m?js|tsx?)$": [
      "babel-jest",
      {
        configFile: require.resolve("./apps/mobile/babel.config.js"),
        plugins: ["@babel/plugin-transform-dynamic-import"]
      }
    ]
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join("|")})/)`
  ]
};
