/** Tests that need no React Native: the core, the fakes and the scripts. */
module.exports = {
  displayName: "node",
  rootDir: __dirname,
  testEnvironment: "node",
  testMatch: ["<rootDir>/{packages,test,scripts,bench,dev}/**/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/", "/test/(interop|native)/"],
  transformIgnorePatterns: ["node_modules/(?!@litertjs/)"],
  transform: {
    "\\.m?[jt]s$": [
      "babel-jest",
      {
        babelrc: false,
        configFile: false,
        presets: ["@babel/preset-typescript"],
        plugins: [
          "@babel/plugin-transform-dynamic-import",
          "@babel/plugin-transform-export-namespace-from",
          "@babel/plugin-transform-modules-commonjs"
        ]
      }
    ]
  }
};
