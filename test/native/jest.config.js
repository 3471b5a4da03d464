const nodeConfig = require("../../jest.node.config");

/** Checks of native code that need tools besides Node. */
module.exports = {
  ...nodeConfig,
  displayName: "native",
  testMatch: ["<rootDir>/test/native/**/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/"],
  testTimeout: 300_000
};
