/** Tests that need no React Native: the core, the fakes and the scripts. */
module.exports = {
  displayName: "node",
  rootDir: __dirname,
  testEnvironment: "node",
  testMatch: ["<rootDir>/{packages,test,scripts,bench,dev}/**/*.test.ts"],
  testPathIgnorePatterns: [
    "/node_modules/",
    "/test/(faults/long|integration|interop|native)/"
  ],
  transformIgnorePatterns: ["node_modules/(?!@litertjs/)"],
  transform: { "\\.m?[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  // Reading a global is slow in Jest's sandbox, so Jest passes these to each module as parameters.
  sandboxInjectedGlobals: ["Array", "Error", "JSON", "Math", "Object"]
};
